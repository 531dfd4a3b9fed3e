import { idSchema, ROUTE_PATHS } from '@trip-recorder/contract';
import type { FastifyInstance } from 'fastify';

import type { Database } from '../database/database.ts';
import { findPhotoJpeg } from '../database/photoRepository.ts';
import { RequestError } from '../http/errors.ts';
import { parseInput } from '../http/parseInput.ts';

export function addPhotoRoute(scope: FastifyInstance, database: Database): void {
  scope.get<{ Params: { id: string } }>(`${ROUTE_PATHS.photos}/:id`, async (request, reply) => {
    const jpeg = await findPhotoJpeg(database, parseInput(idSchema, request.params.id, 'id'));
    if (jpeg === null) {
      throw new RequestError(404, 'id: no such photo');
    }
    return reply.type('image/jpeg').header('x-content-type-options', 'nosniff').send(jpeg);
  });
}
