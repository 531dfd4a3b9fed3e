import type { Clock } from '../../src/ports/clock';

/** 09:41 in the local time zone, so that "today" covers the same data in every zone. */
export const DEFAULT_START_TIME_MS = new Date(2026, 5, 16, 9, 41).getTime();

const REAL_TIME_TICK_MS = 100;

type Timer = { dueUptimeMs: number; callback: () => void };

export type FakeClock = ReturnType<typeof createFakeClock>;

/** As on a phone, timers count uptime, so a jump of the wall clock does not affect them. */
export function createFakeClock(startTimeMs = DEFAULT_START_TIME_MS) {
  const timers = new Set<Timer>();
  let uptimeMs = 0;
  let bootTimeMs = startTimeMs;

  function findNextTimer(maxUptimeMs: number): Timer | undefined {
    return [...timers]
      .filter((timer) => timer.dueUptimeMs <= maxUptimeMs)
      .sort((left, right) => left.dueUptimeMs - right.dueUptimeMs)[0];
  }

  /**
   * Fires the due timers in order. It is synchronous, so a request that a timer starts begins after
   * the whole duration and cannot time out within the same call.
   */
  function advance(durationMs: number): void {
    if (durationMs < 0) {
      throw new RangeError(`durationMs must not be negative, received ${durationMs}; use jump()`);
    }
    const endUptimeMs = uptimeMs + durationMs;
    for (let timer = findNextTimer(endUptimeMs); timer; timer = findNextTimer(endUptimeMs)) {
      timers.delete(timer);
      uptimeMs = timer.dueUptimeMs;
      timer.callback();
    }
    uptimeMs = endUptimeMs;
  }

  const port: Clock = {
    getNowMs: () => bootTimeMs + uptimeMs,
    setTimer(callback, delayMs) {
      const timer = { dueUptimeMs: uptimeMs + Math.max(0, delayMs), callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve, 0)),
  };

  return {
    ...port,
    advance,
    /** Shifts the wall clock in either direction and fires no timer, like a suspended app. */
    jump(offsetMs: number): void {
      bootTimeMs += offsetMs;
    },
    jumpTo(timeMs: number): void {
      bootTimeMs = timeMs - uptimeMs;
    },
    cancelAllTimers: (): void => timers.clear(),
    /** Advances with real time until the returned function is called. */
    followRealTime(): () => void {
      let lastTickMs = Date.now();
      const interval = setInterval(() => {
        const tickMs = Date.now();
        advance(Math.max(0, tickMs - lastTickMs));
        lastTickMs = tickMs;
      }, REAL_TIME_TICK_MS);
      return () => clearInterval(interval);
    },
  };
}
