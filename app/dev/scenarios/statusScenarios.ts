import { MINUTE_MS } from '../../src/domain/time';
import { sendNow } from '../../src/services/sendNow';
import {
  addPhotos,
  addWorkout,
  pairServer,
  recordTrack,
  runInPast,
  setMode,
} from '../seeding/seedData';
import type { Scenario } from './scenario';

export const STATUS_SCENARIOS: Scenario[] = [
  {
    name: 'status-manual',
    hasNarrowScreenshot: true,
    async seed(app) {
      await setMode(app, 'manual');
      await pairServer(app);
      await runInPast(app, 12 * MINUTE_MS, async () => {
        await recordTrack(app, 126);
        await sendNow(app.context);
      });
      await recordTrack(app, 42, { seed: 2 });
      await addWorkout(app);
      await addPhotos(app, 3);
    },
  },
];
