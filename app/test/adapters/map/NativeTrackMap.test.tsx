import { render, screen } from '@testing-library/react-native';

import { NativeTrackMap } from '../../../src/adapters/map/NativeTrackMap';
import type { TrackMapProps } from '../../../src/ports/trackMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

const SEGMENTS = [1, 3].map((lat) => [lat, lat + 1].map((lat) => ({ lat, lon: 16, timeMs: 0 })));

function renderMap(props: Partial<TrackMapProps> = {}) {
  render(
    <NativeTrackMap
      segments={SEGMENTS}
      colors={{ track: '#1F5FE0', circle: '#0A7355', outline: '#FFFFFF' }}
      isDark={false}
      accessibilityLabel="Map of today"
      {...props}
    />,
  );
  return listProps('MapView')[0];
}

function listProps(type: string) {
  return screen.UNSAFE_queryAllByType(type).map(({ props }) => props);
}

test("uses a muted map without the user's location, traffic or the Google Maps toolbar", () => {
  expect(renderMap()).toMatchObject({
    mapType: 'mutedStandard',
    showsUserLocation: false,
    showsTraffic: false,
    toolbarEnabled: false,
  });
});

test('follows the dark theme', () => {
  expect(renderMap({ isDark: true }).userInterfaceStyle).toBe('dark');
});

test('draws each segment as a separate line', () => {
  renderMap();

  const lines = listProps('Polyline').filter(({ strokeColor }) => strokeColor === '#1F5FE0');

  expect(lines.map(({ coordinates }) => coordinates.map(({ latitude }) => latitude))).toEqual([
    [1, 2],
    [3, 4],
  ]);
});

test('marks the start and end of each segment, and the marker', () => {
  renderMap({ marker: { lat: 5, lon: 16 } });

  expect(listProps('Marker').map(({ coordinate }) => coordinate.latitude)).toEqual([1, 2, 3, 4, 5]);
});

test('draws a circle with its radius in metres', () => {
  renderMap({ circles: [{ lat: 1, lon: 16, radiusM: 300 }] });

  expect(listProps('Circle')).toMatchObject([{ center: { latitude: 1 }, radius: 300 }]);
});

test('keeps a static map fitted to the track', () => {
  expect(renderMap()).toMatchObject({ region: { latitude: 2.5 }, scrollEnabled: false });
});

test('fits an interactive map only initially', () => {
  expect(renderMap({ isInteractive: true })).toMatchObject({
    initialRegion: { latitude: 2.5 },
    region: undefined,
    scrollEnabled: true,
  });
});

test('is one labelled image for screen readers', () => {
  renderMap();

  expect(screen.getByRole('img', { name: 'Map of today' })).toBeTruthy();
});
