export type StepScheduler = ReturnType<typeof createStepScheduler>;

/** Delays port calls by a number of steps, so that later actions interleave with them. */
export function createStepScheduler() {
  let waiters: { remainingStepCount: number; resume: () => void }[] = [];
  return {
    waitForSteps(stepCount: number): Promise<void> {
      return stepCount === 0
        ? Promise.resolve()
        : new Promise((resume) => waiters.push({ remainingStepCount: stepCount, resume }));
    },
    /** Resumes the waiters that are due. Those that started in this step wait for the next. */
    endStep(): void {
      const dueWaiters = waiters.filter((waiter) => waiter.remainingStepCount === 0);
      waiters = waiters.filter((waiter) => waiter.remainingStepCount > 0);
      waiters.forEach((waiter) => (waiter.remainingStepCount -= 1));
      dueWaiters.forEach((waiter) => waiter.resume());
    },
    hasWaiters: (): boolean => waiters.length > 0,
  };
}
