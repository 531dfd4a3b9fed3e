import { setTimeout as sleep } from 'node:timers/promises';

export const WAIT_TIMEOUT_MS = 15_000;

const POLL_INTERVAL_MS = 5;

/** Repeats `assertion` until it stops throwing, and rejects with its last error on timeout. */
export async function waitUntil(assertion: () => unknown): Promise<void> {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  for (;;) {
    try {
      if ((await assertion()) === false) {
        throw new Error(`The condition is still false after ${WAIT_TIMEOUT_MS} ms: ${assertion}`);
      }
      return;
    } catch (error) {
      if (Date.now() > deadlineMs) {
        throw error;
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }
}
