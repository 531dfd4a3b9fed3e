import { buildItemsFailedIssue, buildRouteIssue, type Issue, ISSUES } from './issues';
import type { HealthAccess, LocationAccess, PhotoAccess } from './permissions';
import { countAllInState, ITEM_KINDS, type QueueCounts } from './queue';
import type { RouteStates } from './schedule';
import { isWorkoutImportEnabled, type Settings } from './settings';

const MIN_FREE_BYTE_COUNT = 200 * 1024 * 1024;

/** Everything that the Issues and the summary line are derived from. */
export type StatusFacts = {
  settings: Settings;
  counts: QueueCounts;
  routes: RouteStates;
  credentialState: 'available' | 'missing' | 'unreadable';
  isOnline: boolean;
  locationAccess: LocationAccess;
  healthAccess: HealthAccess;
  photoAccess: PhotoAccess;
  freeByteCount: number | null;
  hasLocationStartFailed: boolean;
  hasRecordingWriteFailed: boolean;
  hasSendWriteFailed: boolean;
};

export function isStorageLow(freeByteCount: number | null): boolean {
  return freeByteCount !== null && freeByteCount < MIN_FREE_BYTE_COUNT;
}

function findLocationIssues(facts: StatusFacts): Issue[] {
  const { permission, isPrecise, areServicesEnabled } = facts.locationAccess;
  // iOS reports every permission as denied while location services are off.
  if (!areServicesEnabled) {
    return [ISSUES.locationServicesOff];
  }
  if (permission === 'undetermined') {
    return [ISSUES.locationUndetermined];
  }
  if (permission === 'denied') {
    return [ISSUES.locationDenied];
  }
  return [
    facts.hasLocationStartFailed && ISSUES.recordingFailed,
    facts.locationAccess.isBlockedByFutureFix && ISSUES.blockedByFutureFix,
    !isPrecise && ISSUES.locationImprecise,
    permission === 'while_using' && ISSUES.locationNotAlways,
  ].filter((issue) => issue !== false);
}

function findRouteIssues({ routes, isOnline }: StatusFacts): Issue[] {
  const problems = ITEM_KINDS.map((kind) => routes[kind].problem);
  const unreachable = problems.find((problem) => problem?.code === 'server_unreachable');
  const error = problems.find((problem) => problem?.code === 'server_error');
  return [
    // While the phone is offline, the summary line already gives the reason.
    ...(unreachable && isOnline ? [buildRouteIssue(unreachable)] : []),
    ...(error ? [buildRouteIssue(error)] : []),
  ];
}

function findServerIssues(facts: StatusFacts): Issue[] {
  if (facts.settings.serverUrl === null) {
    return [ISSUES.noServer];
  }
  if (facts.credentialState !== 'available') {
    return [facts.credentialState === 'missing' ? ISSUES.tokenMissing : ISSUES.tokenUnreadable];
  }
  return facts.settings.isTokenRefused ? [ISSUES.tokenRefused] : findRouteIssues(facts);
}

function findStorageIssues(facts: StatusFacts): Issue[] {
  if (facts.hasRecordingWriteFailed || facts.hasSendWriteFailed) {
    return [ISSUES.writeFailed];
  }
  return isStorageLow(facts.freeByteCount) ? [ISSUES.storageLow] : [];
}

/** Orders what stops recording before what only delays sending. */
export function deriveIssues(facts: StatusFacts): Issue[] {
  const isPaused = facts.settings.mode === 'paused';
  const readsWorkouts = isWorkoutImportEnabled(facts.settings);
  const failedCount = countAllInState(facts.counts, 'failed');
  return [
    ...(isPaused ? [] : findLocationIssues(facts)),
    ...findStorageIssues(facts),
    ...findServerIssues(facts),
    ...(failedCount > 0 ? [buildItemsFailedIssue(failedCount)] : []),
    ...(readsWorkouts && facts.healthAccess === 'denied' ? [ISSUES.healthDenied] : []),
    ...(facts.photoAccess === 'denied' ? [ISSUES.photosDenied] : []),
  ];
}

/** True only when a fix that arrives now can be stored. */
export function isRecording(facts: StatusFacts): boolean {
  return (
    facts.settings.mode !== 'paused' &&
    !facts.hasRecordingWriteFailed &&
    findLocationIssues(facts).every((issue) => issue.code === 'location_not_always')
  );
}
