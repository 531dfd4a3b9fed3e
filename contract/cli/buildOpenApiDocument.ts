import { z } from 'zod';

import {
  MAX_PHOTO_FILE_BYTES,
  MAX_POSITIONS_BODY_BYTES,
  MAX_WORKOUT_BODY_BYTES,
  photoMetaSchema,
  positionsBodySchema,
  ROUTE_PATHS,
  workoutBodySchema,
} from '../src/index.ts';

export const OPENAPI_FILE_URL = new URL('../openapi.json', import.meta.url);

const RESPONSES = {
  '204': {
    description: 'Stored durably, or the body was empty. The app accepts any 2xx that is not HTML.',
    headers: {
      'Accept-Encoding': {
        description: 'With gzip, the app may compress later JSON bodies (RFC 7694).',
        schema: { type: 'string' },
      },
    },
  },
  '400': { description: 'The body is invalid, and nothing of it was stored.' },
  '401': { description: 'The token is refused. The app treats 403 the same way.' },
  '413': { description: 'The body is too large. The app halves a batch of positions.' },
  '415': { description: 'The content encoding or the file type is not supported.' },
  '429': { description: 'The app retries later, and respects Retry-After.' },
  '5XX': { description: 'The app retries later with the same ids.' },
};

function convertToJsonSchema(schema: z.ZodType) {
  // `input` leaves additional properties allowed, so that the app can gain fields.
  const { $schema: _dialect, ...jsonSchema } = z.toJSONSchema(schema, { io: 'input' });
  return jsonSchema;
}

function buildPathItem(operationId: string, description: string, content: object) {
  const requestBody = {
    description: 'A zero-length body, with any Content-Type, is the connection test.',
    required: false,
    content,
  };
  return { post: { operationId, description, requestBody, responses: RESPONSES } };
}

export function buildOpenApiDocument() {
  return {
    openapi: '3.1.0',
    info: { title: 'Trip Recorder server contract', version: '1.0.0' },
    security: [{ bearerToken: [] }],
    components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    paths: {
      [ROUTE_PATHS.positions]: buildPathItem(
        'storePositions',
        `Stores all positions or none. A repeated id is accepted and stored once. At most ${MAX_POSITIONS_BODY_BYTES} bytes.`,
        { 'application/json': { schema: convertToJsonSchema(positionsBodySchema) } },
      ),
      [ROUTE_PATHS.workouts]: buildPathItem(
        'storeWorkout',
        `Stores one workout. A repeated id or sourceId replaces the stored workout, but an empty array never replaces stored samples. At most ${MAX_WORKOUT_BODY_BYTES} bytes.`,
        { 'application/json': { schema: convertToJsonSchema(workoutBodySchema) } },
      ),
      [ROUTE_PATHS.photos]: buildPathItem(
        'storePhoto',
        `Stores one photo. A repeated id is accepted and stored once. The file has at most ${MAX_PHOTO_FILE_BYTES} bytes.`,
        {
          'multipart/form-data': {
            schema: {
              type: 'object',
              required: ['meta', 'file'],
              properties: {
                meta: convertToJsonSchema(photoMetaSchema),
                file: { contentMediaType: 'image/jpeg' },
              },
            },
            encoding: {
              meta: { contentType: 'application/json' },
              file: { contentType: 'image/jpeg' },
            },
          },
        },
      ),
    },
  };
}
