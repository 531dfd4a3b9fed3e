import Fastify, { type FastifyInstance } from 'fastify';

import { checkDatabase, openDatabase } from './database/database.ts';
import { RequestError, sendError } from './http/errors.ts';
import { buildLoggingOptions, type LogStream } from './http/logging.ts';
import { requireToken } from './http/requireToken.ts';
import { addContractRoutes } from './routes/contractRoutes.ts';
import { addExportRoutes } from './routes/exportRoutes.ts';
import { addPhotoRoute } from './routes/photoRoute.ts';

const MAX_CONNECTION_COUNT = 10;
export const MAX_CONCURRENT_EXPORT_COUNT = 4;
const REQUEST_UPLOAD_TIMEOUT_MS = 5 * 60_000;
const SOCKET_IDLE_TIMEOUT_MS = 2 * 60_000;

export type ServerOptions = {
  databaseUrl: string;
  apiToken: string;
  /** Without it, nothing is logged. */
  logStream?: LogStream;
  /** Called before the routes are added, so the plugins' hooks run before authentication. */
  registerPlugins?: (server: FastifyInstance) => PromiseLike<unknown>;
};

export async function buildServer(options: ServerOptions): Promise<FastifyInstance> {
  const server = Fastify({
    ...buildLoggingOptions(options.logStream),
    requestTimeout: REQUEST_UPLOAD_TIMEOUT_MS,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
  });
  const database = openDatabase(options.databaseUrl, MAX_CONNECTION_COUNT);
  // An export holds a connection while its client reads, so it must not take one from uploads.
  const exportDatabase = openDatabase(options.databaseUrl, MAX_CONCURRENT_EXPORT_COUNT);
  server.addHook('onClose', async () => {
    await Promise.all([database.close(), exportDatabase.close()]);
  });
  server.addHook('onResponse', async () => {
    // During shutdown, a keep-alive connection would otherwise delay the exit until it times out.
    if (!server.server.listening) {
      server.server.closeIdleConnections();
    }
  });

  await options.registerPlugins?.(server);
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('accept-encoding', 'gzip');
  });
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(() => {
    throw new RequestError(404, 'No such route');
  });

  server.get('/health', async () => {
    await checkDatabase(database);
    return { status: 'ok' };
  });
  await server.register(async (scope) => {
    await requireToken(scope, options.apiToken);
    addContractRoutes(scope, database);
    addPhotoRoute(scope, database);
    addExportRoutes(scope, exportDatabase);
  });
  return server;
}
