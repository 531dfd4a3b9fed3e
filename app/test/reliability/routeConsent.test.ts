import { createGate } from '../../dev/fakes/gate';
import { addWorkout } from '../../dev/seeding/seedData';
import { deleteItem } from '../../src/services/editQueue';
import { addWorkoutRoute } from '../../src/services/routeConsent';
import { sendNow } from '../../src/services/sendNow';
import { SLICE_LENGTH } from '../../src/services/slices';
import { createTestApp } from '../support/createTestApp';
import { waitUntil } from '../support/waitUntil';

test('consenting to a route does not make a workout deletable while its body is built', async () => {
  const app = await createTestApp({ mode: 'manual' });
  const { clock, health } = app.device;
  const source = await addWorkout(app, {
    isRouteConsentRequired: true,
    sampleCount: SLICE_LENGTH + 1,
  });
  health.updateWorkout(source.sourceId, { route: source.route.slice(0, 2) });
  const [workout] = (await app.loadStatus()).workoutsNeedingRouteConsent;
  const { yieldToEventLoop } = clock;
  const bodyGate = createGate();
  clock.yieldToEventLoop = bodyGate.pass;
  bodyGate.close();
  const sending = sendNow(app.context);
  await waitUntil(() => bodyGate.countBlockedCalls() === 1);
  const consenting = addWorkoutRoute(app.context, workout);
  await yieldToEventLoop();

  const isDeleted = await deleteItem(app.context, 'workouts', workout.id);

  bodyGate.open();
  await Promise.all([sending, consenting]);
  expect(isDeleted).toBe(false);
});
