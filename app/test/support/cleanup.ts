type Cleanup = () => unknown;

const cleanups: Cleanup[] = [];

/** Runs `cleanup` after the current test, before the cleanups that were added earlier. */
export function addCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

/** Runs every cleanup, then rejects with the first error. */
export async function runCleanups(): Promise<void> {
  const errors: unknown[] = [];
  for (const cleanup of cleanups.splice(0).reverse()) {
    try {
      await cleanup();
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}
