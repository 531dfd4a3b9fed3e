import type { Deadline, ServiceContext } from './context';

export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`Operation exceeded timeoutMs of ${timeoutMs}`);
    this.name = 'TimeoutError';
  }
}

/** Rejects with `TimeoutError` when `operation` has not settled in time. It is not cancelled. */
export function waitWithTimeout<Result>(
  { clock, deadlines }: ServiceContext,
  operation: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  const deadline: Deadline = { dueAtMs: clock.getNowMs() + timeoutMs, expire: () => undefined };
  const timeout = new Promise<never>((_resolve, reject) => {
    deadline.expire = () => reject(new TimeoutError(timeoutMs));
  });
  const cancelTimer = clock.setTimer(deadline.expire, timeoutMs);
  deadlines.add(deadline);
  return Promise.race([operation, timeout]).finally(() => {
    cancelTimer();
    deadlines.delete(deadline);
  });
}

/** Timers do not run while the app is suspended, so each wake checks the deadlines itself. */
export function expireOverdueTimeouts({ clock, deadlines }: ServiceContext): void {
  for (const deadline of deadlines) {
    if (deadline.dueAtMs <= clock.getNowMs()) {
      deadline.expire();
    }
  }
}
