/** The private-zone invariants. They assume no deletion, no rejection and no purge. */
import type { Coordinates } from '../../../src/domain/geo';
import { ROUNDING_MARGIN_M } from './checkDelivery';
import type { History } from './history';
import type { ObservedRequest } from './modelServer';
import type { Phone } from './phone';
import { PHOTO_COPY_BYTES } from './photoBytes';
import { isInsideAnyCircle, measureDistanceM } from './sphere';
import { ZONE_NAME } from './userActions';

/** Allows for the floating-point difference between two distance formulas. */
const FORMULA_MARGIN_M = -0.000001;

/** Searches at any depth, so that a field added to a body later is covered too. */
function findCoordinates(value: unknown): Coordinates[] {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  const nested = Object.values(value).flatMap(findCoordinates);
  return 'lat' in value && value.lat !== null ? [value as Coordinates, ...nested] : nested;
}

function checkRequestIsPublic(history: History, request: ObservedRequest): void {
  const { url, headers, kind, snapshot } = request;
  const { file, ...fields } = request.decodedBody ?? {};
  for (const point of findCoordinates(fields)) {
    const isPrivate = isInsideAnyCircle(point, snapshot.zones, FORMULA_MARGIN_M);
    history.checkInvariant(!isPrivate, 'Sent a coordinate inside a zone:', { kind, point });
  }
  const isCopy = file === undefined || file.bytes.equals(PHOTO_COPY_BYTES);
  history.checkInvariant(isCopy, 'Sent a file other than the copy without metadata');

  const requestText = JSON.stringify([url, headers, fields]);
  const zoneTexts = [ZONE_NAME, 'radius', ...snapshot.zones.map((zone) => zone.id)];
  const sentTexts = zoneTexts.filter((text) => requestText.includes(text));
  history.checkInvariant(sentTexts.length === 0, 'Sent a zone:', sentTexts);
  if (snapshot.zones.length > 0) {
    history.countSituation(`${kind} sent with zones saved`);
  }
}

function listSourceCoordinates(history: History): Map<unknown, Coordinates[]> {
  return new Map<unknown, Coordinates[]>([
    ...history.generatedFixes.map((fix) => [fix.timeMs, [fix]] as const),
    ...history.workouts.map(({ sourceId, route }) => [sourceId, route] as const),
    ...[...history.photoCoordinates].map(([assetId, point]) => [assetId, [point]] as const),
  ]);
}

function checkPublicCoordinatesArrived({ history, server }: Phone): void {
  const zones = [...history.storedZones.values()];
  const sourceCoordinates = listSourceCoordinates(history);
  for (const { id, kind, sourceKey } of history.storedItems.values()) {
    const arrivedPoints = findCoordinates(server.storedItems.get(id));
    for (const point of sourceCoordinates.get(sourceKey)) {
      const hasArrived = arrivedPoints.some(
        (arrived) => measureDistanceM(arrived, point) < ROUNDING_MARGIN_M,
      );
      const mayBeWithheld = hasArrived || isInsideAnyCircle(point, zones, ROUNDING_MARGIN_M);
      history.checkInvariant(mayBeWithheld, 'A public coordinate did not arrive:', { kind, point });
      history.countSituation(`${kind} coordinate ${hasArrived ? 'arrived' : 'withheld'}`);
    }
  }
}

export function checkZones(phone: Phone): void {
  phone.server.requests.forEach((request) => checkRequestIsPublic(phone.history, request));
  checkPublicCoordinatesArrived(phone);
}
