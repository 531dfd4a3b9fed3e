/** Resolves at the first SIGTERM or SIGINT. Later signals are ignored, since npm repeats them. */
export function waitForShutdownSignal(): Promise<void> {
  return new Promise((resolve) => {
    process.on('SIGTERM', () => resolve());
    process.on('SIGINT', () => resolve());
  });
}
