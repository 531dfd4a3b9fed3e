import Fastify, { LogController, type FastifyInstance } from 'fastify';

import { checkDatabase, openDatabase } from './database/database.ts';
import { RequestError, sendError } from './http/errors.ts';
import { requireToken } from './http/requireToken.ts';
import { addContractRoutes } from './routes/contractRoutes.ts';

const MAX_CONNECTION_COUNT = 10;
const REQUEST_UPLOAD_TIMEOUT_MS = 5 * 60_000;
const SOCKET_IDLE_TIMEOUT_MS = 2 * 60_000;

export type ServerOptions = {
  databaseUrl: string;
  apiToken: string;
  /** Receives JSON lines. Without it, nothing is logged. */
  logStream?: { write(line: string): void };
  /** Called before the routes are added, so the plugins' hooks run before authentication. */
  registerPlugins?: (server: FastifyInstance) => PromiseLike<unknown>;
};

export async function buildServer(options: ServerOptions): Promise<FastifyInstance> {
  const server = Fastify({
    logger: options.logStream && { stream: options.logStream },
    logController: new LogController({ disableRequestLogging: true }),
    requestTimeout: REQUEST_UPLOAD_TIMEOUT_MS,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
  });
  const database = openDatabase(options.databaseUrl, MAX_CONNECTION_COUNT);
  server.addHook('onClose', () => database.close());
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
  });
  return server;
}
