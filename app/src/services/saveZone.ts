import type { Coordinates, TrackPoint } from '../domain/geo';
import {
  type Circle,
  getLatitudeRadius,
  isInsideCircle,
  type Zone,
  type ZoneImpact,
} from '../domain/zone';
import type { Clock } from '../ports/clock';
import type { SqlExecutor } from '../storage/database';
import { clearPhotoCoordinates, listWaitingPhotoCoordinates } from '../storage/photoRepository';
import {
  deletePositionsById,
  listWaitingPositionsInBand,
  type RowIdPage,
} from '../storage/positionRepository';
import {
  listWorkoutsByRouteAvailability,
  readSamples,
  saveRoute,
} from '../storage/workoutRepository';
import { upsertZone } from '../storage/zoneRepository';
import { generateId, type ServiceContext } from './context';
import { convertInSlices, SLICE_LENGTH } from './slices';

function selectIdsInside(items: (Coordinates & { id: string })[], circle: Circle): string[] {
  return items.filter((item) => isInsideCircle(item, circle)).map((item) => item.id);
}

async function findPositionIdsInside(database: SqlExecutor, circle: Circle): Promise<string[]> {
  const latitudeRadius = getLatitudeRadius(circle);
  const band = { minLat: circle.lat - latitudeRadius, maxLat: circle.lat + latitudeRadius };
  const ids: string[] = [];
  let afterRowId: number | undefined = 0;
  while (afterRowId !== undefined) {
    const page: RowIdPage = { afterRowId, limit: SLICE_LENGTH };
    const positions = await listWaitingPositionsInBand(database, band, page);
    ids.push(...selectIdsInside(positions, circle));
    afterRowId = positions.at(-1)?.rowId;
  }
  return ids;
}

async function findPhotoIdsInside(database: SqlExecutor, circle: Circle): Promise<string[]> {
  return selectIdsInside(await listWaitingPhotoCoordinates(database), circle);
}

/** Resolves to the route without its points inside `circle`, or null when it has none there. */
async function trimRoute(
  clock: Clock,
  database: SqlExecutor,
  workoutId: string,
  circle: Circle,
): Promise<TrackPoint[] | null> {
  const route = await readSamples(database, workoutId, 'route');
  const trimmedRoute = await convertInSlices(clock, route, (slice) =>
    slice.filter((point) => !isInsideCircle(point, circle)),
  );
  return trimmedRoute.length < route.length ? trimmedRoute : null;
}

/** Counts the waiting items that saving a zone with this circle would change. */
export async function countZoneImpact(
  { clock, database }: ServiceContext,
  circle: Circle,
): Promise<ZoneImpact> {
  let workouts = 0;
  for (const { id, state } of await listWorkoutsByRouteAvailability(database, 'read')) {
    if (state !== 'sent' && (await trimRoute(clock, database, id, circle)) !== null) {
      workouts += 1;
    }
  }
  const positions = (await findPositionIdsInside(database, circle)).length;
  const photos = (await findPhotoIdsInside(database, circle)).length;
  return { positions, workouts, photos };
}

/**
 * Adds a zone, or replaces the one with `input.id`, and removes the coordinates inside it from
 * every item that can still be sent. That includes items in flight, whose request may fail, and
 * sent workouts, which are sent again when their heart rate arrives late.
 */
export function saveZone(
  context: ServiceContext,
  input: Omit<Zone, 'id'> & { id?: string },
): Promise<void> {
  const zone = { ...input, id: input.id ?? generateId(context) };
  return context.mutexes.requestStart.runExclusive(() =>
    context.database.runTransaction(async (transaction) => {
      await upsertZone(transaction, zone);
      await deletePositionsById(transaction, await findPositionIdsInside(transaction, zone));
      await clearPhotoCoordinates(transaction, await findPhotoIdsInside(transaction, zone));
      for (const { id } of await listWorkoutsByRouteAvailability(transaction, 'read')) {
        const trimmedRoute = await trimRoute(context.clock, transaction, id, zone);
        if (trimmedRoute !== null) {
          await saveRoute(transaction, id, trimmedRoute);
        }
      }
    }),
  );
}
