export interface Clock {
  /** Wall-clock time, which can jump in either direction. */
  getNowMs(): number;
  /** Returns a function that cancels the timer. Timers do not run while the app is suspended. */
  setTimer(callback: () => void, delayMs: number): () => void;
  /** Resolves after pending input and rendering have been processed. */
  yieldToEventLoop(): Promise<void>;
}
