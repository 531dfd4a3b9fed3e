/** The actions that give the phone something to send. */
import { offsetCoordinates } from '../../../dev/generators/offsetCoordinates';
import type { Coordinates, TrackPoint } from '../../../src/domain/geo';
import { DAY_MS, SECOND_MS } from '../../../src/domain/time';
import type { SourceWorkout } from '../../../src/domain/workout';
import { pickAndQueuePhotos } from '../../../src/services/queuePhotos';
import { addWorkoutRoute } from '../../../src/services/routeConsent';
import { listWorkoutsByRouteAvailability } from '../../../src/storage/workoutRepository';
import { buildFix, buildLibraryPhoto, buildWorkout, NOW_MS } from '../../support/builders';
import type { Phone } from './phone';
import { buildGeotaggedJpeg } from './photoBytes';
import { listItems } from './snapshot';

export const DISTANCE_THRESHOLD_M = 50;

const TRACK_STEP_M = 120;

export type Line = { start: Coordinates; bearingDegrees: number; pointCount: number };

export type LateSeries = 'route' | 'heartRate';

/** One point per second, so that a wire timestamp identifies its point. */
function buildTrack({ start, bearingDegrees, pointCount }: Line, startMs: number): TrackPoint[] {
  return Array.from({ length: pointCount }, (_, index) => ({
    ...offsetCoordinates(start, index * TRACK_STEP_M, bearingDegrees),
    timeMs: startMs + index * SECOND_MS,
  }));
}

export function selectByIndex<Item>(items: Item[], index: number): Item | undefined {
  return items[index % items.length];
}

export const DATA_ACTIONS = {
  async deliverFixes({ device, history }: Phone, line: Line) {
    const track = buildTrack(line, NOW_MS + history.generatedFixes.length * SECOND_MS);
    history.generatedFixes.push(...track);
    const { recordingGapCount, snapshot } = history;
    await device.location.deliver(track.map((point) => buildFix(point)));
    if (snapshot.mode === 'paused') {
      history.countSituation('fixes while Paused');
    } else if (history.recordingGapCount === recordingGapCount) {
      history.acceptedFixes.push(...track);
    }
  },

  addWorkout(
    { device, history }: Phone,
    options: { line: Line; lateSeries: LateSeries[]; isRouteConsentRequired: boolean },
  ) {
    const route = buildTrack(options.line, NOW_MS - DAY_MS);
    const workout: SourceWorkout = buildWorkout({
      sourceId: `workout-${history.workouts.length}`,
      sampleCount: 3,
      route,
      isRouteConsentRequired: options.isRouteConsentRequired,
    });
    history.workouts.push(workout);
    const lateSeries = options.lateSeries.filter(
      (series) => series !== 'route' || !workout.isRouteConsentRequired,
    );
    device.health.addWorkouts({
      ...workout,
      ...Object.fromEntries(lateSeries.map((series) => [series, []])),
    });
  },

  releaseLateSeries({ device, history }: Phone, series: LateSeries) {
    for (const workout of history.workouts) {
      device.health.updateWorkout(workout.sourceId, { [series]: workout[series] });
    }
  },

  async consentToRoutes({ loadContext, history }: Phone) {
    const context = await loadContext();
    const workouts = await listWorkoutsByRouteAvailability(context.database, 'needs_consent');
    for (const workout of workouts) {
      await addWorkoutRoute(context, workout);
      history.countSituation('route consent');
    }
  },

  async pickPhoto({ device, history, loadContext }: Phone, coordinates: Coordinates) {
    const photo = buildLibraryPhoto(history.photoCoordinates.size, {
      original: buildGeotaggedJpeg(coordinates),
    });
    history.photoCoordinates.set(photo.assetId, coordinates);
    device.photoSource.selection = [photo];
    const { recordingGapCount } = history;
    const report = await pickAndQueuePhotos(await loadContext());
    const hasFailed = report.unreadable > 0 && history.recordingGapCount === recordingGapCount;
    history.checkInvariant(!hasFailed, 'A readable photo was not queued:', report);
  },

  removePhotoFile({ device, history }: Phone, index: number) {
    const photos = listItems(history.snapshot, (item) => item.kind === 'photos');
    const photo = selectByIndex(photos, index);
    if (photo !== undefined) {
      history.photoIdsWithoutFile.add(photo.id);
      device.photoFiles.files.delete(`${photo.id}.jpg`);
    }
  },
};
