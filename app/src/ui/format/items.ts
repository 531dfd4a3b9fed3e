import type { ItemKind } from '../../domain/queue';
import { describeItemCount } from '../../domain/summary';
import type { LocalePreferences } from '../../ports/uiPorts';
import { formatNumber } from './numbers';

/** "1 workout", "1,204 positions". */
export function formatItemCount(kind: ItemKind, count: number, locale: LocalePreferences): string {
  return describeItemCount(kind, count, (value) => formatNumber(value, locale));
}

/** `strength_training` becomes "Strength training". */
export function formatActivityType(activityType: string): string {
  const words = activityType.replaceAll('_', ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}
