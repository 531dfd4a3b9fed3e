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

/** Consecutive waiting positions without a trip gap. Trips are derived and never stored. */
export type Trip = TimeRange & { track: Track; state: ItemState };

/** The trips that started on one local day, newest first. */
export type TripDay = {
  dayStartMs: number;
  trips: Trip[];
  /** The argument for loading the next older day, or null when there is none. */
  nextBeforeMs: number | null;
};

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

async function getTripState(database: SqlExecutor, range: TimeRange): Promise<ItemState> {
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
  return { startMs, endMs, track, state: await getTripState(database, range) };
}

/** Loads the newest day with a trip before `beforeMs`; resolves to null when there is none. */
export async function loadTripDay(
  context: ServiceContext,
  beforeMs = ALL_TIME.endMs + 1,
): Promise<TripDay | null> {
  let range = await findTripBefore(context.database, beforeMs);
  if (range === null) {
    return null;
  }
  const dayStartMs = dayjs(range.startMs).startOf('day').valueOf();
  const trips: Trip[] = [];
  while (range !== null && range.startMs >= dayStartMs) {
    trips.push(await loadTrip(context, range));
    range = await findTripBefore(context.database, range.startMs);
  }
  return { dayStartMs, trips, nextBeforeMs: range === null ? null : range.endMs + 1 };
}
