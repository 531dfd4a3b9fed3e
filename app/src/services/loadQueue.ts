import type { Photo, Position, QueueCounts } from '../domain/queue';
import type { Workout } from '../domain/workout';
import { listWaitingPhotos } from '../storage/photoRepository';
import { listNewestWaitingPositions } from '../storage/positionRepository';
import { readQueueCounts } from '../storage/queueRepository';
import { listWaitingWorkouts } from '../storage/workoutRepository';
import type { ServiceContext } from './context';

const ROWS_PER_KIND = 3;

/** The counts cover the whole queue. Each list holds only the newest waiting items. */
export type QueuePage = {
  counts: QueueCounts;
  positions: Position[];
  workouts: Workout[];
  photos: Photo[];
};

/** Reads a bounded number of rows and no samples, so its cost is independent of the queue's size. */
export async function loadQueue({ database }: ServiceContext): Promise<QueuePage> {
  return {
    counts: await readQueueCounts(database),
    positions: await listNewestWaitingPositions(database, ROWS_PER_KIND),
    workouts: await listWaitingWorkouts(database, ROWS_PER_KIND),
    photos: await listWaitingPhotos(database, ROWS_PER_KIND),
  };
}
