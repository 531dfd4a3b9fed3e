/** Brings queued items into their states through real send cycles, for scenarios. */
import { notifyChange } from '../../src/services/context';
import { sendNow } from '../../src/services/sendNow';
import type { FakeReply } from '../fakes/fakeHttpClient';
import type { ScenarioApp } from '../scenarios/scenario';
import { pairServer, setMode } from './seedData';
import type { SimulatedApp } from './simulatedApp';

/** Manual mode keeps the items in the queue when the app opens. */
export async function pairInManualMode(app: ScenarioApp): Promise<void> {
  await setMode(app, 'manual');
  await pairServer(app);
}

/** Sends the pending items to a server that answers every request with `reply`. */
export async function sendWithReply(app: ScenarioApp, reply: FakeReply): Promise<void> {
  app.server.reply(reply);
  await sendNow(app.context);
  app.server.reply(204);
}

/** Leaves the next pending item or batch in `sending`. */
export async function startHangingSend({ context, server }: ScenarioApp): Promise<void> {
  const requestCount = server.requests.length;
  server.reply('hang');
  void sendNow(context);
  while (server.requests.length === requestCount) {
    await context.clock.yieldToEventLoop();
  }
}

/** Makes every read of the positions fail, as a damaged database file would. */
export async function hidePositionsTable({ context }: SimulatedApp): Promise<void> {
  await context.database.execute('ALTER TABLE positions RENAME TO hidden_positions');
  notifyChange(context);
}
