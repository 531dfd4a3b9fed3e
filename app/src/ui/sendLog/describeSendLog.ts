import dayjs from 'dayjs';

import type { SendLogEntry } from '../../domain/sendLog';
import type { LocalePreferences } from '../../ports/uiPorts';
import type { NextAttempt } from '../../services/sendSchedule';
import { formatClockTime, formatRelativeTime } from '../format/dates';
import { formatLatency } from '../format/durations';
import { formatItemCount } from '../format/items';
import { formatBytes, joinDetails, NO_BREAK_SPACE } from '../format/numbers';

type AttemptDescription = { title: string; message: string };

const UNSCHEDULED_ATTEMPTS: Record<
  Exclude<NextAttempt['kind'], 'scheduled'>,
  AttemptDescription
> = {
  manual: { title: 'Sends when you ask', message: 'In Manual mode, tap “Send now” on Status.' },
  paused: { title: 'Sending is paused', message: 'Choose Auto or Manual on Status to carry on.' },
  no_server: { title: 'No server connected', message: 'Connect one in Setup to start sending.' },
  token_refused: {
    title: 'Sending has stopped',
    message: 'The server refused the token. Check it in Setup.',
  },
  offline: { title: 'Waiting for a network', message: 'Sending resumes when you are online.' },
  nothing_pending: { title: 'Nothing to send', message: 'New items go automatically.' },
};

export function describeNextAttempt(
  nextAttempt: NextAttempt,
  nowMs: number,
  locale: LocalePreferences,
): AttemptDescription {
  if (nextAttempt.kind !== 'scheduled') {
    return UNSCHEDULED_ATTEMPTS[nextAttempt.kind];
  }
  const { dueAtMs } = nextAttempt;
  if (dueAtMs <= nowMs) {
    return { title: 'Next attempt is due now', message: 'It starts by itself.' };
  }
  return {
    title: `Next attempt ${formatRelativeTime(dueAtMs, nowMs, locale)}`,
    message: `At ${formatClockTime(dueAtMs, locale)}, or later if the app is closed.`,
  };
}

export function formatEntryTitle(entry: SendLogEntry, locale: LocalePreferences): string {
  const { kind, itemCount, outcome } = entry;
  if (outcome === 'test_passed' || outcome === 'test_failed') {
    return `Test of ${kind} ${outcome === 'test_passed' ? 'passed' : 'failed'}`;
  }
  return `${formatItemCount(kind, itemCount, locale)} ${outcome}`;
}

/** A connection test has no body, so it shows no size. */
export function formatEntryMeasurements(entry: SendLogEntry, locale: LocalePreferences): string {
  return joinDetails([
    entry.byteCount > 0 && formatBytes(entry.byteCount, locale),
    formatLatency(entry.durationMs, locale),
  ]);
}

/** One request per line, with absolute times that can be matched against a server's log. */
export function buildSendLogText(
  entries: SendLogEntry[],
  nextAttempt: NextAttempt,
  nowMs: number,
  locale: LocalePreferences,
): string {
  const formatTimestamp = (timeMs: number) => dayjs(timeMs).format('YYYY-MM-DD HH:mm:ss Z');
  const entryLines = entries.map((entry) =>
    joinDetails([
      formatTimestamp(entry.startedAtMs),
      formatEntryTitle(entry, locale),
      formatEntryMeasurements(entry, locale),
      entry.message,
    ]),
  );
  return [
    `Trip Recorder send log, ${formatTimestamp(nowMs)}`,
    describeNextAttempt(nextAttempt, nowMs, locale).title,
    '',
    ...entryLines,
  ]
    .join('\n')
    .replaceAll(NO_BREAK_SPACE, ' ');
}
