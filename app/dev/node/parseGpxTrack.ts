import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { z } from 'zod';

import type { TrackPoint } from '../../src/domain/geo';

export type GpxPoint = TrackPoint & { altitudeM: number | null };

const LIST_ELEMENTS = ['trk', 'trkseg', 'trkpt'];

type GpxDocument = {
  gpx?: { trk?: { trkseg?: { trkpt?: Record<string, unknown>[] }[] }[] };
};

const createDecimalSchema = (expected: string, maxMagnitude: number) =>
  z
    .string(expected)
    .trim()
    .min(1, expected)
    .transform(Number)
    .pipe(z.number(expected).min(-maxMagnitude, expected).max(maxMagnitude, expected));

const TIME_MESSAGE = 'an ISO 8601 time such as 2024-05-02T08:14:03Z';

const pointSchema = z.object({
  lat: createDecimalSchema('a decimal number from -90 to 90', 90),
  lon: createDecimalSchema('a decimal number from -180 to 180', 180),
  ele: z.preprocess(
    (text) => text || null,
    createDecimalSchema('a decimal number', Number.MAX_VALUE).nullable(),
  ),
  // GPX times are UTC, whereas Date.parse reads a time without a zone as local.
  time: z.iso
    .datetime({ offset: true, local: true, error: TIME_MESSAGE })
    .transform((text) => Date.parse(/(Z|[+-]\d\d:\d\d)$/.test(text) ? text : `${text}Z`)),
});

function parsePoint(element: Record<string, unknown>, index: number): GpxPoint {
  const { data, error } = pointSchema.safeParse(element);
  if (error) {
    const problems = error.issues.map(({ path, message }) => {
      const field = String(path[0] ?? 'the element');
      const received = JSON.stringify(element[field]) ?? 'nothing';
      return `${field} must be ${message}, received ${received}`;
    });
    throw new Error(`trkpt ${index + 1}: ${problems.join('; ')}`);
  }
  return { lat: data.lat, lon: data.lon, altitudeM: data.ele, timeMs: data.time };
}

/** Returns the points of every track and segment in file order. */
export function parseGpxTrack(xml: string): GpxPoint[] {
  if (xml.includes('\0')) {
    throw new Error('expected UTF-8 text, but the file is binary or UTF-16');
  }
  const validation = XMLValidator.validate(xml.trimStart());
  if (validation !== true) {
    throw new Error(`invalid XML on line ${validation.err.line}: ${validation.err.msg}`);
  }
  const document: GpxDocument = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    parseTagValue: false,
    isArray: (name) => LIST_ELEMENTS.includes(name),
  }).parse(xml);
  const elements = (document.gpx?.trk ?? [])
    .flatMap((track) => track.trkseg ?? [])
    .flatMap((segment) => segment.trkpt ?? []);
  if (elements.length === 0) {
    throw new Error('expected a GPX file with at least one trkpt element, found none');
  }
  return elements.map((element, index) => parsePoint(element || {}, index));
}
