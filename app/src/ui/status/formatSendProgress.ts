import type { LocalePreferences } from '../../ports/uiPorts';
import type { Progress } from '../../services/context';
import { formatCount, formatNumber } from '../format/numbers';

export function formatSendProgress(progress: Progress, locale: LocalePreferences): string {
  const total = formatCount(progress.totalCount, 'item', locale);
  return progress.completedCount === 0
    ? `Sending ${total}`
    : `Sending · ${formatNumber(progress.completedCount, locale)} of ${total}`;
}
