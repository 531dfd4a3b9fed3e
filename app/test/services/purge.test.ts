import { addWorkout, recordTrack } from '../../dev/seeding/seedData';
import { DAY_MS } from '../../src/domain/time';
import { sendNow } from '../../src/services/sendNow';
import { handleBackgroundTask } from '../../src/services/triggers';
import { createTestApp } from '../support/createTestApp';
import { readRows } from '../support/queueState';

async function createAppWithSentItems() {
  const app = await createTestApp({ mode: 'manual' });
  await recordTrack(app, 3);
  await addWorkout(app);
  await sendNow(app.context);
  return app;
}

test('keeps a sent item for 24 hours', async () => {
  const app = await createAppWithSentItems();

  app.device.clock.jump(DAY_MS - 1);
  await handleBackgroundTask(app.context);

  expect(await readRows(app)).toHaveLength(3);
});

test('removes sent items, with their samples, after 24 hours', async () => {
  const app = await createAppWithSentItems();

  app.device.clock.jump(DAY_MS);
  await handleBackgroundTask(app.context);

  const remainingRows = await app.context.database.queryRows(
    `SELECT id FROM positions UNION ALL SELECT id FROM workouts
     UNION ALL SELECT workout_id FROM workout_samples`,
  );
  expect(remainingRows).toEqual([]);
});

test('never removes a waiting item', async () => {
  const app = await createTestApp({ isPaired: false });
  await recordTrack(app, 3);

  app.device.clock.jump(400 * DAY_MS);
  await handleBackgroundTask(app.context);

  expect(await readRows(app)).toHaveLength(3);
});
