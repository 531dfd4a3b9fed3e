import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

import type { FastifyRequest } from 'fastify';

import { createSizeError, RequestError } from './errors.ts';

const gunzipBuffer = promisify(gunzip);

/** Removes the content encoding. The route's body limit also applies to the result. */
export async function decodeBody(request: FastifyRequest, body: Buffer): Promise<Buffer> {
  const encoding = request.headers['content-encoding']?.toLowerCase() || 'identity';
  if (encoding === 'identity' || body.length === 0) {
    return body;
  }
  if (encoding !== 'gzip') {
    throw new RequestError(415, 'Content-Encoding must be gzip or absent');
  }
  const { bodyLimit } = request.routeOptions;
  try {
    return await gunzipBuffer(body, { maxOutputLength: bodyLimit });
  } catch (error) {
    throw error instanceof RangeError
      ? createSizeError('decompressed body', bodyLimit)
      : new RequestError(400, 'body is not valid gzip data');
  }
}
