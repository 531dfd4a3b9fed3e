import { DETAIL_SCENARIOS } from './detailScenarios';
import { LIVE_SCENARIOS } from './liveScenarios';
import { PAIRING_SCENARIOS } from './pairingScenarios';
import { PHOTOS_SCENARIOS } from './photosScenarios';
import { QUEUE_SCENARIOS } from './queueScenarios';
import type { Scenario } from './scenario';
import { SEND_LOG_SCENARIOS } from './sendLogScenarios';
import { SETUP_SCENARIOS } from './setupScenarios';
import { START_SCENARIOS } from './startScenarios';
import { STATUS_SCENARIOS } from './statusScenarios';
import { TRIP_SCENARIOS } from './tripScenarios';
import { ZONE_SCENARIOS } from './zoneScenarios';

export const SCENARIOS: Scenario[] = [
  ...LIVE_SCENARIOS,
  ...STATUS_SCENARIOS,
  ...SEND_LOG_SCENARIOS,
  ...QUEUE_SCENARIOS,
  ...TRIP_SCENARIOS,
  ...DETAIL_SCENARIOS,
  ...PHOTOS_SCENARIOS,
  ...SETUP_SCENARIOS,
  ...ZONE_SCENARIOS,
  ...PAIRING_SCENARIOS,
  ...START_SCENARIOS,
];
