import dayjs from 'dayjs';

import type { TrackPoint } from '../domain/geo';
import type { ItemState } from '../domain/queue';
import { ALL_TIME, type TimeRange } from '../domain/time';
import { EMPTY_TRACK, extendTrack, type Track } from '../domain/track';
import type { SqlExecutor } from '../storage/database';
import {
  findTripBefore,
  hasPositionInState,
  listTrackPoints,
  type PositionFilter,
} from '../storage/positionRepository';
import type { ServiceContext } from './context';
import { SLICE_LENGTH } from './slices';

const TRIPS_PER_LATER_PAGE = 10;

/** Consecutive waiting positions without a trip gap. Trips are derived and never stored. */
export type Trip = TimeRange & { track: Track; state: ItemState };

/** Newest first. `nextCursor` loads the older trips, and is null when there are none. */
export type TripPage = { items: Trip[]; nextCursor: number | null };

/** Reads in pages, so that a long track does not block the event loop. */
async function loadTrack(database: SqlExecutor, filter: PositionFilter): Promise<Track> {
  let track = EMPTY_TRACK;
  let points: TrackPoint[] = [];
  do {
    const page = { after: points.at(-1) ?? null, limit: SLICE_LENGTH };
    points = await listTrackPoints(database, filter, page);
    track = extendTrack(track, points);
  } while (points.length === SLICE_LENGTH);
  return track;
}

/** Today's positions, sent ones included. */
export function loadTodayTrack({ clock, database }: ServiceContext): Promise<Track> {
  const today = dayjs(clock.getNowMs());
  return loadTrack(database, {
    startMs: today.startOf('day').valueOf(),
    endMs: today.endOf('day').valueOf(),
    isWaitingOnly: false,
  });
}

async function readTripState(database: SqlExecutor, range: TimeRange): Promise<ItemState> {
  for (const state of ['sending', 'failed', 'pending'] as const) {
    if (await hasPositionInState(database, state, range)) {
      return state;
    }
  }
  return 'sent';
}

/** The track is empty once all positions of `range` are sent or deleted. */
export async function loadTrip({ database }: ServiceContext, range: TimeRange): Promise<Trip> {
  const { startMs, endMs } = range;
  const track = await loadTrack(database, { startMs, endMs, isWaitingOnly: true });
  return { startMs, endMs, track, state: await readTripState(database, range) };
}

/** The first page, with `cursor` null, is only the newest day, so that the list appears at once. */
export async function loadTripPage(
  context: ServiceContext,
  cursor: number | null,
): Promise<TripPage> {
  const trips: Trip[] = [];
  let range = await findTripBefore(context.database, cursor ?? ALL_TIME.endMs + 1);
  const newestDayStartMs = dayjs(range?.startMs).startOf('day').valueOf();
  const isOnPage = ({ startMs }: TimeRange) =>
    cursor === null ? startMs >= newestDayStartMs : trips.length < TRIPS_PER_LATER_PAGE;
  while (range !== null && isOnPage(range)) {
    trips.push(await loadTrip(context, range));
    range = await findTripBefore(context.database, range.startMs);
  }
  return { items: trips, nextCursor: range === null ? null : range.endMs + 1 };
}
