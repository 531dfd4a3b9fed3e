import { Readable } from 'node:stream';

import type { FastifyInstance } from 'fastify';

import type { Database } from '../database/database.ts';
import { createExportReader, type ExportReader } from '../database/exportReader.ts';
import { generateGeoJson } from '../export/generateGeoJson.ts';
import { generateGpx } from '../export/generateGpx.ts';
import { type TimeRange, timeRangeSchema } from '../export/timeRange.ts';
import { parseInput } from '../http/parseInput.ts';

type GenerateDocument = (reader: ExportReader) => AsyncIterable<string>;

const FORMATS = [
  { extension: 'gpx', contentType: 'application/gpx+xml', generateDocument: generateGpx },
  { extension: 'geojson', contentType: 'application/geo+json', generateDocument: generateGeoJson },
];

/** Reads one snapshot, so uploads during the export cannot make the document inconsistent. */
async function* generateExport(
  database: Database,
  range: TimeRange,
  generateDocument: GenerateDocument,
): AsyncIterable<string> {
  const transaction = await database.beginTransaction('ISOLATION LEVEL REPEATABLE READ');
  try {
    yield* generateDocument(createExportReader(transaction, range));
    await transaction.commit();
  } finally {
    transaction.release();
  }
}

export function addExportRoutes(scope: FastifyInstance, database: Database): void {
  for (const { extension, contentType, generateDocument } of FORMATS) {
    scope.get(`/export.${extension}`, async (request, reply) => {
      const range = parseInput(timeRangeSchema, request.query, 'query');
      // After an error in the stream, Fastify aborts the connection, so the client sees a failure.
      return reply
        .type(contentType)
        .header('content-disposition', `attachment; filename="trips.${extension}"`)
        .send(Readable.from(generateExport(database, range, generateDocument)));
    });
  }
}
