import { recordTrack, waitForIdle } from '../../dev/seeding/seedData';
import { HOUR_MS } from '../../src/domain/time';
import { retryFailedItems } from '../../src/services/editQueue';
import { sendNow } from '../../src/services/sendNow';
import { handleBackgroundTask } from '../../src/services/triggers';
import { createTestApp } from '../support/createTestApp';

test.each([400, 500])(
  'the queue drains after the server is replaced by one that answers gzip with %i',
  async (status) => {
    const app = await createTestApp();
    await recordTrack(app, 1);
    app.server.reply({ status: 204, headers: { 'accept-encoding': 'gzip' } });
    await sendNow(app.context);
    app.server.reply(({ headers }) => (headers['content-encoding'] ? status : 204));
    await recordTrack(app, 1);
    await sendNow(app.context);

    await retryFailedItems(app.context);
    await waitForIdle(app);
    app.device.clock.jump(HOUR_MS);
    await handleBackgroundTask(app.context);

    expect((await app.loadStatus()).counts.positions).toMatchObject({ sent: 2 });
  },
);
