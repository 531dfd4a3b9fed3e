import type { Scenario } from './scenario';

export const START_SCENARIOS: Scenario[] = [
  {
    name: 'start-splash',
    ports: { openConnection: () => new Promise(() => {}) },
    staysOnSplashScreen: true,
  },
  {
    name: 'start-database-error',
    ports: { openConnection: () => Promise.reject(new Error('unable to open database file')) },
  },
];
