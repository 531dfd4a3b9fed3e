import { errorCodes, type FastifyError, type FastifyReply, type FastifyRequest } from 'fastify';

import { DatabaseUnavailableError } from '../database/database.ts';

/** A refusal whose message is sent to the client. */
export class RequestError extends Error {
  readonly statusCode: number;

  constructor(statusCode: number, message: string) {
    super(message);
    this.statusCode = statusCode;
  }
}

export function createSizeError(subject: string, maxBytes: number): RequestError {
  return new RequestError(413, `${subject} exceeds the limit of ${maxBytes} bytes`);
}

function convertToRequestError(error: FastifyError, request: FastifyRequest): RequestError {
  if (error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE) {
    return createSizeError('body', request.routeOptions.bodyLimit);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new RequestError(error.statusCode, error.message);
  }
  request.log.error({ err: error }, 'request failed');
  return error instanceof DatabaseUnavailableError
    ? new RequestError(503, 'The database is unavailable; retry later')
    : new RequestError(500, 'Internal server error; see the server log');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, message } = convertToRequestError(error, request);
  // Fastify closes the connection after refusing a body. A client that is still uploading would
  // then see a connection reset instead of this response, and retry forever.
  reply.removeHeader('connection');
  reply.removeHeader('content-disposition');
  reply.code(statusCode).type('application/json').send({ message });
}
