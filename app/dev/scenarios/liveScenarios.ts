import { DEFAULT_SCENARIO_NAME } from '../preview/previewLocation';
import { addWorkout, pairServer, recordTrack } from '../seeding/seedData';
import type { Scenario } from './scenario';

export const LIVE_SCENARIOS: Scenario[] = [
  {
    name: DEFAULT_SCENARIO_NAME,
    isLive: true,
    async seed(app) {
      await pairServer(app, app.devServerUrl);
      await recordTrack(app, 60);
      await addWorkout(app, { sourceId: 'sample-ride' });
      app.ride.start();
    },
  },
  { name: 'first-launch', isLive: true, seed: ({ device }) => device.resetPermissions() },
];
