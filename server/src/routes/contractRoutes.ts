import {
  MAX_PHOTO_FILE_BYTES,
  MAX_POSITIONS_BODY_BYTES,
  MAX_WORKOUT_BODY_BYTES,
  photoMetaSchema,
  positionsBodySchema,
  ROUTE_PATHS,
  workoutBodySchema,
} from '@trip-recorder/contract';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { checkDatabase, type Database } from '../database/database.ts';
import { insertPhoto } from '../database/photoRepository.ts';
import { insertPositions } from '../database/positionRepository.ts';
import { saveWorkout } from '../database/workoutRepository.ts';
import { decodeBody } from '../http/decodeBody.ts';
import { createSizeError, RequestError } from '../http/errors.ts';
import { parseInput, parseJson } from '../http/parseInput.ts';
import { getPartBytes, parseMultipart } from '../http/parseMultipart.ts';

/** Room for the `meta` part, the boundaries and the part headers. */
const MULTIPART_OVERHEAD_BYTES = 64 * 1024;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

const compiledPositionsSchema = z.compile(positionsBodySchema, { strict: true });

type StoreBody = (database: Database, body: Buffer, contentType?: string) => Promise<void>;

const storePositions: StoreBody = async (database, body) => {
  const { positions } = parseInput(compiledPositionsSchema, parseJson(body, 'body'), 'body');
  await insertPositions(database, positions);
};

const storeWorkout: StoreBody = async (database, body) => {
  const workout = parseInput(workoutBodySchema, parseJson(body, 'body'), 'body');
  if ((await saveWorkout(database, workout)) === 'conflict') {
    throw new RequestError(409, 'id and sourceId belong to two different stored workouts');
  }
};

const storePhoto: StoreBody = async (database, body, contentType) => {
  const parts = await parseMultipart(body, contentType);
  const meta = parseInput(photoMetaSchema, parseJson(getPartBytes(parts, 'meta'), 'meta'), 'meta');
  const file = getPartBytes(parts, 'file');
  if (file.length > MAX_PHOTO_FILE_BYTES) {
    throw createSizeError('file', MAX_PHOTO_FILE_BYTES);
  }
  if (!file.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new RequestError(415, 'file is not a JPEG image');
  }
  await insertPhoto(database, meta, file);
};

const ROUTES = [
  { path: ROUTE_PATHS.positions, bodyLimit: MAX_POSITIONS_BODY_BYTES, storeBody: storePositions },
  { path: ROUTE_PATHS.workouts, bodyLimit: MAX_WORKOUT_BODY_BYTES, storeBody: storeWorkout },
  {
    path: ROUTE_PATHS.photos,
    bodyLimit: MAX_PHOTO_FILE_BYTES + MULTIPART_OVERHEAD_BYTES,
    storeBody: storePhoto,
  },
];

export function addContractRoutes(scope: FastifyInstance, database: Database): void {
  // Fastify's own parsers refuse the zero-length body of the connection test.
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', { parseAs: 'buffer' }, decodeBody);
  scope.addHook('onRequest', async ({ raw }) => {
    // Fastify refuses a malformed Content-Type before it calls any parser.
    if (raw.headers['content-length'] === '0') {
      delete raw.headers['content-type'];
    }
  });

  for (const { path, bodyLimit, storeBody } of ROUTES) {
    scope.post<{ Body: Buffer | undefined }>(path, { bodyLimit }, async (request, reply) => {
      if (request.body === undefined || request.body.length === 0) {
        // The connection test must not pass while nothing could be stored.
        await checkDatabase(database);
      } else {
        await storeBody(database, request.body, request.headers['content-type']);
      }
      return reply.code(204).send();
    });
  }
}
