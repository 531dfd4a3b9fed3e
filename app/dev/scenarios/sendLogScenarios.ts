import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { sendNow } from '../../src/services/sendNow';
import { testConnection } from '../../src/services/testConnection';
import type { FakeReply } from '../fakes/fakeHttpClient';
import {
  addPhotos,
  addWorkout,
  DEV_TOKEN,
  EXAMPLE_SERVER_URL,
  pairServer,
  recordTrack,
  runInPast,
} from '../seeding/seedData';
import type { Scenario, ScenarioApp } from './scenario';
import { press, waitForText } from './steps';

const LOGIN_REDIRECT = { status: 302, headers: { location: 'https://login.example.org' } };

const OPEN_SEND_LOG_STEP = press(/Send log/);

function sendInPast(
  app: ScenarioApp,
  elapsedMs: number,
  addItems: () => Promise<unknown>,
  reply: FakeReply = 204,
): Promise<void> {
  return runInPast(app, elapsedMs, async () => {
    await addItems();
    app.server.replyOnce(reply);
    await sendNow(app.context);
  });
}

async function seedHistory(app: ScenarioApp): Promise<void> {
  await pairServer(app);
  await sendInPast(app, 15.5 * HOUR_MS, () => recordTrack(app, 240));
  await sendInPast(app, 14.5 * HOUR_MS, () => addPhotos(app, 1), 413);
  await sendInPast(app, 66 * MINUTE_MS, () => recordTrack(app, 41), new Error('Connection reset'));
  await sendInPast(app, 65 * MINUTE_MS, () => recordTrack(app, 4), LOGIN_REDIRECT);
  await sendInPast(app, 60 * MINUTE_MS, () => addWorkout(app));
  await sendInPast(app, 12 * MINUTE_MS, () => recordTrack(app, 20));
}

export const SEND_LOG_SCENARIOS: Scenario[] = [
  {
    name: 'send-log',
    hasNarrowScreenshot: true,
    seed: seedHistory,
    steps: [OPEN_SEND_LOG_STEP, waitForText('Share as text')],
  },
  {
    name: 'send-log-retry',
    async seed(app) {
      await seedHistory(app);
      await recordTrack(app, 23);
      app.server.reply({ status: 429, headers: { 'retry-after': '300' } });
    },
    steps: [OPEN_SEND_LOG_STEP, waitForText(/^Next attempt in/)],
  },
  {
    name: 'send-log-token-refused',
    async seed(app) {
      await pairServer(app);
      const config = { serverUrl: EXAMPLE_SERVER_URL, token: DEV_TOKEN, extraHeaders: [] };
      await runInPast(app, 20 * HOUR_MS, () => testConnection(app.context, config));
      await recordTrack(app, 23);
      app.server.reply(401);
    },
    steps: [OPEN_SEND_LOG_STEP, waitForText('Sending has stopped')],
  },
  {
    name: 'send-log-empty',
    seed: pairServer,
    steps: [OPEN_SEND_LOG_STEP, waitForText('No requests yet')],
  },
  {
    name: 'send-log-error',
    expectedError: /no such table/,
    async seed(app) {
      await pairServer(app);
      await app.context.database.execute('DROP TABLE send_log');
    },
    steps: [OPEN_SEND_LOG_STEP, waitForText('Could not load the send log')],
  },
];
