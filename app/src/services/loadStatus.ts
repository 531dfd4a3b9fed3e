import { deriveIssues, isRecording, type StatusFacts } from '../domain/deriveIssues';
import type { ValidFix } from '../domain/fix';
import type { Issue } from '../domain/issues';
import type { HealthAccess } from '../domain/permissions';
import { isWorkoutImportEnabled } from '../domain/settings';
import type { Workout } from '../domain/workout';
import { findZoneAt, type Zone } from '../domain/zone';
import { hasAnyDeduplicationKey } from '../storage/deduplicationRepository';
import { readQueueCounts } from '../storage/queueRepository';
import { readRecordingState } from '../storage/recordingStateRepository';
import { readRouteStates } from '../storage/routeStateRepository';
import { readSettings } from '../storage/settingsRepository';
import { listWorkoutsByRouteAvailability } from '../storage/workoutRepository';
import { listZones } from '../storage/zoneRepository';
import type { ServiceContext } from './context';
import { readSavedServer } from './serverConfig';

export type Status = StatusFacts & {
  issues: Issue[];
  lastFix: ValidFix | null;
  zones: Zone[];
  /** The private zone that the phone is in. */
  currentZone: Zone | null;
  /** `no_workouts` can mean a denial, which HealthKit does not reveal. */
  healthHint: 'no_workouts' | 'read_failed' | null;
  workoutsNeedingRouteConsent: Workout[];
};

/** A failing health store must not hide the state of recording and sending. */
async function readHealthAccess({ health, logError }: ServiceContext): Promise<HealthAccess> {
  try {
    return await health.getAccess();
  } catch (error) {
    logError('health.getAccess failed', error);
    return 'unavailable';
  }
}

async function loadStatusFacts(context: ServiceContext): Promise<StatusFacts> {
  const { database } = context;
  const settings = await readSettings(database);
  const [server, isOnline, locationAccess, healthAccess, photoAccess, freeByteCount] =
    await Promise.all([
      readSavedServer(context, settings.serverUrl),
      context.network.isConnected(),
      context.location.getAccess(),
      readHealthAccess(context),
      context.photoSource.getAccess(),
      context.photoFiles.getFreeByteCount(),
    ]);
  const { hasLocationStartFailed, hasRecordingWriteFailed, hasSendWriteFailed } =
    context.runtime.getState();
  return {
    settings,
    counts: await readQueueCounts(database),
    routes: await readRouteStates(database),
    credentialState: server.state,
    isOnline,
    locationAccess,
    healthAccess,
    photoAccess,
    freeByteCount,
    hasLocationStartFailed,
    hasRecordingWriteFailed,
    hasSendWriteFailed,
  };
}

async function loadHealthHint(
  { database, runtime }: ServiceContext,
  { settings, healthAccess }: StatusFacts,
): Promise<Status['healthHint']> {
  const { lastHealthRead } = runtime.getState();
  if (!isWorkoutImportEnabled(settings) || healthAccess === 'denied' || lastHealthRead === 'none') {
    return null;
  }
  if (lastHealthRead === 'failed') {
    return 'read_failed';
  }
  return (await hasAnyDeduplicationKey(database, 'workouts')) ? null : 'no_workouts';
}

export async function loadStatus(context: ServiceContext): Promise<Status> {
  const { database } = context;
  const facts = await loadStatusFacts(context);
  const { lastFix } = await readRecordingState(database);
  const zones = await listZones(database);
  return {
    ...facts,
    issues: deriveIssues(facts),
    lastFix,
    zones,
    currentZone: lastFix !== null && isRecording(facts) ? findZoneAt(lastFix, zones) : null,
    healthHint: await loadHealthHint(context, facts),
    workoutsNeedingRouteConsent: await listWorkoutsByRouteAvailability(database, 'needs_consent'),
  };
}
