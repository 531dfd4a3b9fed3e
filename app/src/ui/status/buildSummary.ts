import { isRecording, type StatusFacts } from '../../domain/deriveIssues';
import { countAllInState, countAllWaiting, countWaiting } from '../../domain/queue';
import type { LocalePreferences } from '../../ports/uiPorts';
import { formatItemCounts } from '../format/items';
import { formatNumber, NO_BREAK_SPACE } from '../format/numbers';

/** Shown as `headline · detail`. */
export type Summary = {
  state: 'recording' | 'paused' | 'not_recording';
  headline: string;
  detail: string;
};

function describeWaiting({ counts, isOnline }: StatusFacts, locale: LocalePreferences): string {
  const waitingCount = countAllWaiting(counts);
  if (waitingCount === 0) {
    return isOnline ? 'nothing waiting' : 'offline, nothing waiting';
  }
  if (!isOnline) {
    return `offline, ${formatNumber(waitingCount, locale)}${NO_BREAK_SPACE}waiting`;
  }
  const waitingCounts = {
    positions: countWaiting(counts.positions),
    workouts: countWaiting(counts.workouts),
    photos: countWaiting(counts.photos),
  };
  // No send takes failed items, so "waiting" would contradict the disabled "Send now".
  const suffix = countAllInState(counts, 'failed') === waitingCount ? 'failed' : 'waiting';
  return `${formatItemCounts(waitingCounts, locale)} ${suffix}`;
}

export function buildSummary(facts: StatusFacts, locale: LocalePreferences): Summary {
  const detail = describeWaiting(facts, locale);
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
