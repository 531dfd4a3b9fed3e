import { NewerDatabaseError, SCHEMA_VERSION } from '../../src/storage/migrateDatabase';
import { pairServer, recordTrack } from '../seeding/seedData';
import type { Scenario } from './scenario';
import { waitForText } from './steps';

export const START_SCENARIOS: Scenario[] = [
  {
    name: 'start-splash',
    ports: { openConnection: () => new Promise(() => {}) },
    staysOnSplashScreen: true,
  },
  {
    name: 'start-database-error',
    expectedError: /unable to open database file/,
    hasNarrowScreenshot: true,
    ports: { openConnection: () => Promise.reject(new Error('unable to open database file')) },
  },
  {
    name: 'start-newer-database',
    expectedError: /NewerDatabaseError/,
    ports: { openConnection: () => Promise.reject(new NewerDatabaseError(SCHEMA_VERSION + 1)) },
  },
  {
    name: 'start-render-error',
    expectedError: /The map view failed to render/,
    async seed(app) {
      await pairServer(app);
      await recordTrack(app, 5);
    },
    uiPorts: {
      TrackMap() {
        throw new Error('The map view failed to render');
      },
    },
    steps: [waitForText('This screen stopped working')],
  },
];
