import { parseGpxTrack } from '../../dev/node/parseGpxTrack';

const TIME = '2026-06-16T07:00:00Z';

const buildPoint = ({ lat = '48.2', time = TIME } = {}) =>
  `<trkpt lat="${lat}" lon="16.4"><time>${time}</time></trkpt>`;

const buildTrack = (points: string) => `<trk><trkseg>${points}</trkseg></trk>`;

const buildGpx = (points: string) => `<?xml version="1.0"?><gpx>${buildTrack(points)}</gpx>`;

test('returns the points of every track in file order', () => {
  const tracks = ['2', '1'].map((lat) => buildTrack(buildPoint({ lat })));

  const points = parseGpxTrack(`<gpx>${tracks.join('')}</gpx>`);

  expect(points.map(({ lat }) => lat)).toEqual([2, 1]);
});

test('accepts a byte order mark', () => {
  expect(parseGpxTrack(`\uFEFF${buildGpx(buildPoint())}`)).toHaveLength(1);
});

test.each([`\r\n ${TIME}`, '2026-06-16T07:00:00', '2026-06-16T09:00:00.000+02:00'])(
  'reads the time %j as 07:00 UTC',
  (time) => {
    expect(parseGpxTrack(buildGpx(buildPoint({ time })))[0]?.timeMs).toBe(Date.parse(TIME));
  },
);

test.each([
  [buildGpx(buildPoint() + buildPoint({ lat: '48,2' })), /trkpt 2: lat must be .* received "48,2"/],
  [buildGpx(buildPoint({ lat: '' })), /trkpt 1: lat must be/],
  [buildGpx('<trkpt lat="1" lon="2"/>'), /trkpt 1: time must be .* received nothing/],
  [buildGpx(''), /at least one trkpt/],
  [buildGpx(buildPoint()).slice(0, -10), /invalid XML/],
])('rejects %s and names the cause', (xml, expectedMessage) => {
  expect(() => parseGpxTrack(xml)).toThrow(expectedMessage);
});
