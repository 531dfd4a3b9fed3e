import { LIVE_SCENARIOS } from './liveScenarios';
import { PHOTOS_SCENARIOS } from './photosScenarios';
import { QUEUE_SCENARIOS } from './queueScenarios';
import type { Scenario } from './scenario';
import { SETUP_SCENARIOS } from './setupScenarios';
import { START_SCENARIOS } from './startScenarios';
import { STATUS_SCENARIOS } from './statusScenarios';

export const SCENARIOS: Scenario[] = [
  ...LIVE_SCENARIOS,
  ...STATUS_SCENARIOS,
  ...QUEUE_SCENARIOS,
  ...PHOTOS_SCENARIOS,
  ...SETUP_SCENARIOS,
  ...START_SCENARIOS,
];
