import { DEFAULT_SCENARIO_NAME } from '../preview/previewLocation';
import { addWorkout, pairServer, recordTrack } from '../seeding/seedData';
import type { Scenario } from './scenario';

// `npm run dev` sets the variable.
const DEV_SERVER_URL = process.env.EXPO_PUBLIC_DEV_SERVER_URL || 'http://127.0.0.1:8787';

export const LIVE_SCENARIOS: Scenario[] = [
  {
    name: DEFAULT_SCENARIO_NAME,
    isLive: true,
    async seed(app) {
      await pairServer(app, DEV_SERVER_URL);
      await recordTrack(app, 60);
      await addWorkout(app, { sourceId: 'sample-ride' });
      app.ride.start();
    },
  },
  { name: 'first-launch', isLive: true, seed: ({ device }) => device.resetPermissions() },
];
