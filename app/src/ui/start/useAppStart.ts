import { useEffect, useState } from 'react';
import { AppState as NativeAppState } from 'react-native';

import type { ServiceContext } from '../../services/context';
import { loadStatus } from '../../services/loadStatus';
import type { AppState } from '../state/appState';
import { createStatusMirror } from '../state/statusMirror';

export type LoadContext = () => Promise<ServiceContext>;

type StartState =
  { kind: 'loading' } | { kind: 'failed'; error: unknown } | { kind: 'ready'; appState: AppState };

async function startApp(loadContext: LoadContext): Promise<StartState> {
  try {
    const context = await loadContext();
    const mirror = createStatusMirror(context, await loadStatus(context));
    return { kind: 'ready', appState: { context, mirror } };
  } catch (error) {
    return { kind: 'failed', error };
  }
}

/** Opens the database and reads the first status, so that no screen starts without data. */
export function useAppStart(loadContext: LoadContext) {
  const [startState, setStartState] = useState<StartState>({ kind: 'loading' });
  const isLoading = startState.kind === 'loading';

  useEffect(() => {
    let isCurrent = true;
    if (isLoading) {
      void startApp(loadContext).then((result) => isCurrent && setStartState(result));
    }
    return () => {
      isCurrent = false;
    };
  }, [isLoading, loadContext]);

  // iOS also mounts the views on a background launch, so a failure can be hours old when seen.
  const hasFailed = startState.kind === 'failed';
  useEffect(() => {
    if (!hasFailed) {
      return undefined;
    }
    const subscription = NativeAppState.addEventListener('change', (state) => {
      if (state === 'active') {
        setStartState({ kind: 'loading' });
      }
    });
    return () => subscription.remove();
  }, [hasFailed]);

  return { startState, retryStart: () => setStartState({ kind: 'loading' }) };
}
