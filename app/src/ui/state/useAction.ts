import { useState } from 'react';

import type { ServiceContext } from '../../services/context';
import { useServiceContext } from './appState';
import { useResultToast } from './useResultToast';

/** Runs what the user asked for, and makes sure that a failure is both logged and shown. */
export function useAction() {
  const context = useServiceContext();
  const showResultToast = useResultToast();
  const [runningCount, setRunningCount] = useState(0);

  /** `failureTitle` is in the user's words, such as "Could not change the mode". */
  function runAction(
    failureTitle: string,
    action: (context: ServiceContext) => Promise<unknown>,
  ): void {
    setRunningCount((count) => count + 1);
    // The async wrapper turns a synchronous throw into a rejection.
    (async () => action(context))()
      .catch((error: unknown) => {
        context.logError(failureTitle, error);
        showResultToast({ kind: 'error', title: failureTitle, message: 'Please try again.' });
      })
      .finally(() => setRunningCount((count) => count - 1));
  }

  return { runAction, isRunning: runningCount > 0 };
}
