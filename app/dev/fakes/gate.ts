/** Suspends the asynchronous calls of a fake, so that an in-progress state can be observed. */
export function createGate() {
  let remainingPassCount = Infinity;
  const blockedCalls: (() => void)[] = [];
  return {
    /** Blocks every call after the next `passCount` calls. */
    close(passCount = 0): void {
      remainingPassCount = passCount;
    },
    /** Resumes the blocked calls. */
    open(): void {
      remainingPassCount = Infinity;
      blockedCalls.splice(0).forEach((resume) => resume());
    },
    countBlockedCalls: (): number => blockedCalls.length,
    async pass(): Promise<void> {
      remainingPassCount -= 1;
      if (remainingPassCount < 0) {
        await new Promise<void>((resolve) => blockedCalls.push(resolve));
      }
    },
  };
}
