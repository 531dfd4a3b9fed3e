import type { LocalePreferences } from '../../ports/uiPorts';
import type { PickReport } from '../../services/queuePhotos';
import type { ToastContent } from '../components/Toast';
import { formatItemCount } from '../format/items';

/** Returns null when the user cancelled the picker. */
export function describePickReport(
  { added, duplicate, unreadable, storageLow }: PickReport,
  locale: LocalePreferences,
): ToastContent | null {
  const formatPhotos = (count: number) => formatItemCount('photos', count, locale);
  const [title, ...details] = [
    added > 0 && `${formatPhotos(added)} added`,
    storageLow > 0 && `${formatPhotos(storageLow)} left out: storage is almost full`,
    unreadable > 0 && `${formatPhotos(unreadable)} could not be read`,
    duplicate > 0 &&
      `${formatPhotos(duplicate)} ${duplicate === 1 ? 'was' : 'were'} already picked`,
  ].filter((line) => line !== false);
  if (title === undefined) {
    return null;
  }
  const message = details.length > 0 ? details.join('\n') : undefined;
  if (unreadable + storageLow > 0) {
    return { kind: added > 0 ? 'warning' : 'error', title, message };
  }
  return { kind: added > 0 ? 'success' : 'info', title, message };
}
