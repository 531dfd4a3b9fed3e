import { isRecording, type StatusFacts } from './deriveIssues';
import { countAllWaiting, countWaiting, ITEM_KINDS, type ItemKind } from './queue';

const NO_BREAK_SPACE = '\u00a0';

const SINGULAR_NOUNS: Record<ItemKind, string> = {
  positions: 'position',
  workouts: 'workout',
  photos: 'photo',
};

export type FormatNumber = (value: number) => string;

/** Shown as `headline · detail`. */
export type Summary = {
  state: 'recording' | 'paused' | 'not_recording';
  headline: string;
  detail: string;
};

/** `1 workout`, `1,204 positions`. */
export function describeItemCount(kind: ItemKind, count: number, formatNumber: FormatNumber) {
  return `${formatNumber(count)}${NO_BREAK_SPACE}${count === 1 ? SINGULAR_NOUNS[kind] : kind}`;
}

/** `42 positions, 1 workout`. Kinds with a count of 0 are left out. */
export function describeItemCounts(counts: Record<ItemKind, number>, formatNumber: FormatNumber) {
  return ITEM_KINDS.filter((kind) => counts[kind] > 0)
    .map((kind) => describeItemCount(kind, counts[kind], formatNumber))
    .join(', ');
}

function describeWaiting({ counts, isOnline }: StatusFacts, formatNumber: FormatNumber): string {
  const waitingCount = countAllWaiting(counts);
  if (waitingCount === 0) {
    return isOnline ? 'nothing waiting' : 'offline, nothing waiting';
  }
  if (!isOnline) {
    return `offline, ${formatNumber(waitingCount)}${NO_BREAK_SPACE}waiting`;
  }
  const waitingCounts = {
    positions: countWaiting(counts.positions),
    workouts: countWaiting(counts.workouts),
    photos: countWaiting(counts.photos),
  };
  return `${describeItemCounts(waitingCounts, formatNumber)} waiting`;
}

export function buildSummary(facts: StatusFacts, formatNumber: FormatNumber): Summary {
  const detail = describeWaiting(facts, formatNumber);
  const { mode } = facts.settings;
  if (mode === 'paused') {
    return { state: 'paused', headline: 'Paused', detail };
  }
  if (!isRecording(facts)) {
    return { state: 'not_recording', headline: 'Not recording', detail };
  }
  const headline = mode === 'auto' ? 'Recording (Auto)' : 'Recording (Manual)';
  return { state: 'recording', headline, detail };
}
