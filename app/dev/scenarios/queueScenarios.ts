import { insertPositionBacklog } from '../seeding/insertPositionBacklog';
import { addPhotos, addWorkout, pairServer, recordTrack, setMode } from '../seeding/seedData';
import type { Scenario } from './scenario';
import { openTab } from './steps';

export const QUEUE_SCENARIOS: Scenario[] = [
  {
    name: 'queue-mixed',
    hasNarrowScreenshot: true,
    async seed(app) {
      await setMode(app, 'manual');
      await pairServer(app);
      await recordTrack(app, 42);
      await addWorkout(app);
      await addPhotos(app, 3);
    },
    steps: [openTab('Queue')],
  },
  {
    name: 'queue-200000-positions',
    seed: (app) => insertPositionBacklog(app, 200_000),
    steps: [openTab('Queue')],
  },
];
