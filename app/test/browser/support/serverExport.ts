import type { TestServer } from '../../../dev/node/testServer';

/** The features of one kind in the server's GeoJSON export. */
export async function fetchFeatures(server: TestServer, kind: 'trip' | 'workout' | 'photo') {
  const response = await fetch(`${server.url}/export.geojson`, {
    headers: { authorization: `Bearer ${server.token}` },
  });
  const { features } = await response.json();
  return features.filter(({ properties }) => properties.kind === kind);
}

/** The latitude of every stored position, oldest first. */
export async function fetchLatitudes(server: TestServer): Promise<number[]> {
  const trips = await fetchFeatures(server, 'trip');
  return trips
    .flatMap(({ geometry: { type, coordinates } }) =>
      type === 'Point' ? [coordinates] : coordinates,
    )
    .map(([, lat]) => lat);
}
