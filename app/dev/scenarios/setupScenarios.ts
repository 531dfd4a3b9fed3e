import { pairServer } from '../seeding/seedData';
import type { Scenario } from './scenario';
import { openTab } from './steps';

export const SETUP_SCENARIOS: Scenario[] = [
  { name: 'setup-first-launch', seed: ({ device }) => device.resetPermissions() },
  { name: 'setup-saved', hasNarrowScreenshot: true, seed: pairServer, steps: [openTab('Setup')] },
];
