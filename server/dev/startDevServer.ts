import { type AddressInfo, isIPv6 } from 'node:net';

import cors from '@fastify/cors';

import { buildServer } from '../src/buildServer.ts';
import { migrateDatabase } from '../src/database/migrateDatabase.ts';
import { ensureDatabase } from './localDatabases.ts';

export const DEV_TOKEN = 'dev-token-0123456789abcdef0123456789';

/** Serves `databaseName`, created if missing, with the fixed token and CORS for the preview. */
export async function startDevServer(databaseName: string, defaultPort: number) {
  const databaseUrl = await ensureDatabase(databaseName);
  await migrateDatabase(databaseUrl);
  const server = await buildServer({
    databaseUrl,
    apiToken: DEV_TOKEN,
    // Without `allowedHeaders`, the plugin allows the headers that a preflight request names.
    registerPlugins: (instance) =>
      instance.register(cors, { exposedHeaders: ['Accept-Encoding', 'Retry-After', 'Location'] }),
  });
  const host = process.env.HOST || '127.0.0.1';
  await server.listen({ host, port: Number(process.env.PORT || defaultPort) });
  const { port } = server.server.address() as AddressInfo;
  return { server, databaseUrl, url: `http://${isIPv6(host) ? `[${host}]` : host}:${port}` };
}
