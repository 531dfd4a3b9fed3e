import { DAY_MS } from '../../src/domain/time';
import { handleForeground } from '../../src/services/triggers';
import { buildWorkout, NOW_MS } from '../support/builders';
import { createTestApp } from '../support/createTestApp';

describe('a new workout that cannot be read', () => {
  async function createAppWithUnreadableWorkout() {
    const app = await createTestApp();
    const { health } = app.device;
    health.pageSize = 2;
    health.addWorkouts(
      buildWorkout({ sourceId: 'unreadable', endMs: NOW_MS - 3 * DAY_MS }),
      buildWorkout({ sourceId: 'same page', endMs: NOW_MS - 2 * DAY_MS }),
      buildWorkout({ sourceId: 'next page', endMs: NOW_MS - DAY_MS }),
    );
    health.unreadableSourceIds.add('unreadable');
    await app.open();
    const getSentSourceIds = () => app.server.requests.map(({ body }) => body.sourceId);
    return { app, getSentSourceIds };
  }

  test('does not block the workouts after it', async () => {
    const { getSentSourceIds } = await createAppWithUnreadableWorkout();

    expect(getSentSourceIds()).toEqual(['same page', 'next page']);
  });

  test('shows the read failure on Status', async () => {
    const { app } = await createAppWithUnreadableWorkout();

    expect((await app.loadStatus()).healthHint).toBe('read_failed');
  });

  test('is sent once it can be read', async () => {
    const { app, getSentSourceIds } = await createAppWithUnreadableWorkout();

    app.device.health.unreadableSourceIds.clear();
    await handleForeground(app.context);

    expect(getSentSourceIds()).toContain('unreadable');
  });
});
