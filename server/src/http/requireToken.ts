import { createHash, timingSafeEqual } from 'node:crypto';

import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import { RequestError } from './errors.ts';

export const MAX_AUTHENTICATION_FAILURES_PER_MINUTE = 30;

/** Digests have one length, which `timingSafeEqual` requires and which hides the token's length. */
function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Protects every route of `scope`. The check runs before the request body is read. */
export async function requireToken(scope: FastifyInstance, apiToken: string): Promise<void> {
  await scope.register(rateLimit, { global: false });
  const countFailure = scope.createRateLimit({
    max: MAX_AUTHENTICATION_FAILURES_PER_MINUTE,
    timeWindow: '1 minute',
  });
  const expectedDigest = hashToken(apiToken);

  scope.addHook('onRequest', async (request, reply) => {
    const token = /^Bearer +(.*)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
    // The token is checked before the rate limit, so failures never lock out the right token.
    if (timingSafeEqual(hashToken(token), expectedDigest)) {
      return;
    }
    const failures = await countFailure(request);
    if (!failures.isAllowed && failures.isExceeded) {
      reply.header('retry-after', failures.ttlInSeconds);
      throw new RequestError(429, 'Too many requests with a wrong token');
    }
    reply.header('www-authenticate', 'Bearer');
    throw new RequestError(401, 'Authorization must be "Bearer" followed by the API token');
  });
}
