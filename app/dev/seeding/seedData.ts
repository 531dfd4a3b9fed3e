/** Stores data through the app's own services, for scenarios and tests. */
import type { ExtraHeader } from '../../src/domain/credentials';
import type { ValidFix } from '../../src/domain/fix';
import type { Mode } from '../../src/domain/settings';
import { HOUR_MS, SECOND_MS } from '../../src/domain/time';
import type { SourceWorkout } from '../../src/domain/workout';
import { importWorkouts } from '../../src/services/importWorkouts';
import { pickAndQueuePhotos } from '../../src/services/queuePhotos';
import { recordFixes } from '../../src/services/recordFixes';
import { saveMode, saveServer } from '../../src/services/saveSettings';
import { saveRecordingState } from '../../src/storage/recordingStateRepository';
import { readSettings } from '../../src/storage/settingsRepository';
import { buildLibraryPhotos, type LibraryPhoto } from '../fakes/fakePhotoSource';
import { generateTrack, type TrackOptions } from '../generators/generateTrack';
import { generateWorkout, type WorkoutOptions } from '../generators/generateWorkout';
import type { SimulatedApp } from './simulatedApp';

export const EXAMPLE_SERVER_URL = 'https://trips.example.org';

/** The token of the development server. */
export const DEV_TOKEN = 'dev-token-0123456789abcdef0123456789';

export const EXAMPLE_HEADERS: ExtraHeader[] = [
  { name: 'CF-Access-Client-Id', value: 'example-client-id.access' },
  { name: 'CF-Access-Client-Secret', value: 'example-client-secret' },
];

// Exceeds the location noise of two consecutive generated fixes.
const STEP_MARGIN_M = 6;

/** Resolves when the work that the services started in the background has ended. */
export async function waitForIdle({ context }: SimulatedApp): Promise<void> {
  const mutexes = Object.values(context.mutexes);
  do {
    await Promise.all(mutexes.map((mutex) => mutex.waitForUnlock()));
    await context.clock.yieldToEventLoop();
  } while (mutexes.some((mutex) => mutex.isLocked()));
}

/** In Auto mode, this also sends what is waiting. */
export async function pairServer(
  app: SimulatedApp,
  serverUrl = EXAMPLE_SERVER_URL,
  token = DEV_TOKEN,
  extraHeaders: ExtraHeader[] = [],
): Promise<void> {
  await saveServer(app.context, { serverUrl, token, extraHeaders });
  await waitForIdle(app);
}

export async function setMode(app: SimulatedApp, mode: Mode): Promise<void> {
  await saveMode(app.context, mode);
  await waitForIdle(app);
}

/**
 * Stores exactly `positionCount` positions and triggers no send. By default the track starts at the
 * phone's location and ended 20 seconds ago.
 */
export async function recordTrack(
  { context, device }: SimulatedApp,
  positionCount: number,
  options: Partial<Omit<TrackOptions, 'fixCount'>> = {},
): Promise<ValidFix[]> {
  const { distanceThresholdM } = await readSettings(context.database);
  const start = options.start ?? device.location.coordinates;
  const fixes = generateTrack({
    endMs: device.clock.getNowMs() - 20 * SECOND_MS,
    stepM: distanceThresholdM + STEP_MARGIN_M,
    ...options,
    start,
    fixCount: positionCount + 1,
  }).slice(1);
  await saveRecordingState(context.database, { referencePoint: start, lastFix: null });
  await recordFixes(context, fixes);
  const { lat, lon } = fixes.at(-1) ?? start;
  device.location.coordinates = { lat, lon };
  return fixes;
}

/** Adds a workout to the health store and imports it. By default it is a ride of this morning. */
export async function addWorkout(
  { context, device }: SimulatedApp,
  options: Partial<WorkoutOptions> = {},
): Promise<SourceWorkout> {
  const workout = generateWorkout({ endMs: device.clock.getNowMs() - 1.5 * HOUR_MS, ...options });
  device.health.addWorkouts(workout);
  await context.mutexes.cycle.runExclusive(() => importWorkouts(context));
  return workout;
}

/** Picks and queues the given photos, or that many sample photos that are not on the phone yet. */
export async function addPhotos(
  { context, device }: SimulatedApp,
  photos: number | LibraryPhoto[],
): Promise<void> {
  const { photoFiles, photoSource } = device;
  const previousSelection = photoSource.selection;
  photoSource.selection =
    typeof photos === 'number' ? buildLibraryPhotos(photos, photoFiles.files.size) : photos;
  await pickAndQueuePhotos(context);
  photoSource.selection = previousSelection;
}

/** Runs `action` with the clock set back by `durationMs`. */
export async function runInPast(
  { device: { clock } }: SimulatedApp,
  durationMs: number,
  action: () => Promise<unknown>,
): Promise<void> {
  const nowMs = clock.getNowMs();
  clock.jump(-durationMs);
  await action();
  clock.jumpTo(nowMs);
}
