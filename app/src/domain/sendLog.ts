import type { ItemKind } from './queue';

export const MAX_SEND_LOG_ENTRY_COUNT = 200;

/** `kept` items stay in the queue. The two `test_` outcomes belong to the connection test. */
export type SendLogOutcome = 'sent' | 'kept' | 'failed' | 'test_passed' | 'test_failed';

/** Holds no token, header value, coordinate or health data, because the log can be shared. */
export type SendLogEntry = {
  id: number;
  startedAtMs: number;
  kind: ItemKind;
  itemCount: number;
  byteCount: number;
  durationMs: number;
  /** Null when no response arrived. */
  httpStatus: number | null;
  outcome: SendLogOutcome;
  /** In the user's words. */
  message: string;
};
