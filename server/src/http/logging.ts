import { type FastifyServerOptions, LogController } from 'fastify';

/** Receives one JSON line per call. */
export type LogStream = { write(line: string): void };

export function buildLoggingOptions(
  stream: LogStream | undefined,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logger: stream && {
      stream,
      serializers: {
        // The route's pattern replaces the requested URL, into which a client could put a token.
        req: ({ method, routeOptions, ip }) => ({
          method,
          url: routeOptions.url,
          remoteAddress: ip,
        }),
      },
    },
    logController: new LogController({ disableRequestLogging: ({ url }) => url === '/health' }),
  };
}
