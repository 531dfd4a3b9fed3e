import { MAX_POSITIONS_PER_BATCH } from '@trip-recorder/contract';

import type { Outcome } from './classifyResult';

/** Bounds the requests that one cycle spends on a server that rejects every position. */
const MAX_REJECTED_BATCH_COUNT = 20;

/** The position batch size within one send cycle. */
export type BatchSizing = {
  size: number;
  /** The size to return to after a rejected position has failed alone. */
  fullSize: number;
  rejectedBatchCount: number;
};

export const INITIAL_BATCH_SIZING: BatchSizing = {
  size: MAX_POSITIONS_PER_BATCH,
  fullSize: MAX_POSITIONS_PER_BATCH,
  rejectedBatchCount: 0,
};

export function canIsolateRejection(sizing: BatchSizing): boolean {
  return sizing.rejectedBatchCount < MAX_REJECTED_BATCH_COUNT;
}

export function adjustBatchSizing(
  sizing: BatchSizing,
  outcome: Outcome,
  itemCount: number,
): BatchSizing {
  const halfSize = Math.ceil(itemCount / 2);
  switch (outcome) {
    case 'batch_too_large':
      return { ...sizing, size: halfSize, fullSize: halfSize };
    case 'batch_rejected':
      return { ...sizing, size: halfSize, rejectedBatchCount: sizing.rejectedBatchCount + 1 };
    case 'rejected':
      return { ...sizing, size: sizing.fullSize };
    default:
      return sizing;
  }
}
