import { createFakeUiPorts } from '../../dev/fakes/fakeUiPorts';
import { offsetCoordinates } from '../../dev/generators/offsetCoordinates';
import { layOutLabels } from '../../src/ui/map/labelLayout';
import { buildMapScene } from '../../src/ui/map/mapScene';
import {
  convertToScreen,
  convertToWorld,
  fitViewport,
  panViewport,
  projectSegments,
  simplifyForScale,
  zoomViewport,
} from '../../src/ui/map/projection';
import { buildGraticule, buildScaleBar } from '../../src/ui/map/scaleMarks';

const SIZE = { width: 400, height: 300 };
const PADDING_PX = 50;
const OSLO = { lat: 59.91, lon: 10.75 };
const ANTIMERIDIAN_TRACK = [
  { lat: -16.8, lon: 179.99, timeMs: 0 },
  { lat: -16.8, lon: -179.99, timeMs: 1 },
];
const { locale } = createFakeUiPorts();

function fitTrack(coordinates) {
  const worldPoints = projectSegments([coordinates]).flat();
  const viewport = fitViewport(worldPoints, SIZE, PADDING_PX);
  const screenPoints = worldPoints.map((point) => convertToScreen(point, viewport));
  return { worldPoints, viewport, screenPoints };
}

describe('projection', () => {
  test('draws equal distances north and east equally long at a high latitude', () => {
    const track = [OSLO, offsetCoordinates(OSLO, 1000, 0), offsetCoordinates(OSLO, 1000, 90)];

    const [origin, north, east] = fitTrack(track).screenPoints;

    expect((origin.y - north.y) / (east.x - origin.x)).toBeCloseTo(1, 2);
  });

  test('draws an eastward crossing of the 180th meridian from left to right', () => {
    const [west, east] = fitTrack(ANTIMERIDIAN_TRACK).screenPoints;

    expect([west.x, east.x].map(Math.round)).toEqual([50, 350]);
  });

  test('centres a single point', () => {
    expect(fitTrack([OSLO]).screenPoints).toEqual([{ x: 200, y: 150 }]);
  });

  test('gives a pole finite screen coordinates', () => {
    const [, pole] = fitTrack([OSLO, { lat: 90, lon: 10.75 }]).screenPoints;

    expect(pole.y).toBeCloseTo(PADDING_PX);
  });

  test('keeps the focused location in position while zooming', () => {
    const { viewport } = fitTrack([OSLO]);
    const focusPx = { x: 30, y: 250 };

    const zoomed = zoomViewport(viewport, viewport.scale * 3, focusPx);

    const { x, y } = convertToScreen(convertToWorld(focusPx, viewport), zoomed);
    expect([x, y].map(Math.round)).toEqual([30, 250]);
  });

  test('moves the content with the finger while panning', () => {
    const { viewport, worldPoints } = fitTrack([OSLO]);

    const { x, y } = convertToScreen(worldPoints[0], panViewport(viewport, { x: 40, y: -10 }));

    expect([x, y].map(Math.round)).toEqual([240, 140]);
  });

  test('simplifies a 20,000-point right angle to its three corners', () => {
    const corner = offsetCoordinates(OSLO, 1000, 0);
    const track = Array.from({ length: 20_001 }, (_, index) =>
      index <= 10_000
        ? offsetCoordinates(OSLO, index / 10, 0)
        : offsetCoordinates(corner, (index - 10_000) / 10, 90),
    );
    const { worldPoints, viewport } = fitTrack(track);

    expect(simplifyForScale(worldPoints, viewport.scale)).toHaveLength(3);
  });
});

describe('scene', () => {
  test('puts a marker beyond the 180th meridian next to the track', () => {
    const marker = { lat: -16.8, lon: -179.98 };

    const scene = buildMapScene({ segments: [ANTIMERIDIAN_TRACK], marker });

    expect(scene.marker.x).toBeCloseTo(180.02);
  });

  test('fits the whole circle of a zone', () => {
    const scene = buildMapScene({ segments: [], circles: [{ ...OSLO, radiusM: 500 }] });

    const viewport = fitViewport(scene.extentPoints, SIZE, PADDING_PX);

    expect(scene.circles[0].radius * viewport.scale).toBeCloseTo(100);
  });

  test('skips an empty segment', () => {
    expect(buildMapScene({ segments: [[], ANTIMERIDIAN_TRACK] }).tracks).toHaveLength(1);
  });
});

describe('scale marks', () => {
  test('makes the scale bar as long as its distance', () => {
    const { viewport } = fitTrack([OSLO, offsetCoordinates(OSLO, 6000, 90)]);

    const { label, lengthPx } = buildScaleBar(viewport, locale);

    expect([label, Math.round(lengthPx)]).toEqual(['1\u00A0km', 50]);
  });

  test('measures in miles where the locale does', () => {
    const { viewport } = fitTrack([OSLO, offsetCoordinates(OSLO, 6000, 90)]);

    expect(buildScaleBar(viewport, { ...locale, usesMiles: true }).label).toBe('1\u00A0mi');
  });

  test('labels meridians beyond 180° as western longitudes', () => {
    const { meridians } = buildGraticule(fitTrack(ANTIMERIDIAN_TRACK).viewport, 170, locale);

    expect(meridians.at(-1).label).toBe('179.99°\u00A0W');
  });
});

describe('time labels', () => {
  const anchor = { x: 200, y: 150 };

  test('moves a label to the side that the track leaves free', () => {
    const southwardLine = [anchor, { x: 200, y: 280 }];

    const [box] = layOutLabels(
      [{ anchor, text: '08:12' }],
      { lines: [southwardLine], markers: [] },
      SIZE,
    );

    expect(box.y + box.height).toBeLessThan(anchor.y);
  });

  test('keeps a label off a nearby marker', () => {
    const markers = [{ x: 200, y: 170 }];

    const [box] = layOutLabels([{ anchor, text: '08:12' }], { lines: [], markers }, SIZE);

    expect(box.y + box.height).toBeLessThan(anchor.y);
  });

  test('omits the label of a point outside the map', () => {
    expect(
      layOutLabels(
        [{ anchor: { x: -90, y: 150 }, text: '08:12' }],
        { lines: [], markers: [] },
        SIZE,
      ),
    ).toEqual([]);
  });
});
