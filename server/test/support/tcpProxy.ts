import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { after } from 'node:test';

/** Forwards to the PostgreSQL of `databaseUrl`, so that a test can simulate an outage. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  let isAvailable = true;

  const proxy = createServer((socket) => {
    if (!isAvailable) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  after(() => proxy.close());
  url.host = `127.0.0.1:${proxy.address().port}`;

  return {
    databaseUrl: url.href,
    startOutage() {
      isAvailable = false;
      sockets.forEach((socket) => socket.destroy());
    },
    endOutage() {
      isAvailable = true;
    },
  };
}
