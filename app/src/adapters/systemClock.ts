import type { Clock } from '../ports/clock';

export function createSystemClock(): Clock {
  return {
    getNowMs: () => Date.now(),
    setTimer(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
    // React Native's setImmediate is a microtask, so it does not yield to input and rendering.
    yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve, 0)),
  };
}
