import type { TimeRange } from '../../domain/time';
import type { LocalePreferences } from '../../ports/uiPorts';
import type { ServiceContext } from '../../services/context';
import { deletePositions } from '../../services/editQueue';
import { hasPositionInState } from '../../storage/positionRepository';
import { formatItemCount } from '../format/items';
import type { DeletionResult } from './useDeletionSheet';

/** `isComplete` is false when nothing was deleted, or positions of `range` are in `sending`. */
export async function deletePositionRange(
  context: ServiceContext,
  range: TimeRange,
  locale: LocalePreferences,
): Promise<DeletionResult> {
  // Both calls enter the database's queue together, so no request can settle between them.
  const [deletedCount, isSending] = await Promise.all([
    deletePositions(context, range),
    hasPositionInState(context.database, 'sending', range),
  ]);
  if (deletedCount === 0) {
    return {
      isComplete: false,
      title: 'Nothing was deleted',
      message: 'The positions are being sent, or have already been sent.',
    };
  }
  return {
    isComplete: !isSending,
    title: `${formatItemCount('positions', deletedCount, locale)} deleted`,
    message: isSending ? 'Others were already being sent and could not be deleted.' : undefined,
  };
}
