import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { RuntimeState, ServiceContext } from '../../services/context';
import type { Status } from '../../services/loadStatus';
import type { MirrorState, StatusMirror } from './statusMirror';

export type AppState = { context: ServiceContext; mirror: StatusMirror };

export const AppStateContext = createContext<AppState | null>(null);

function useAppState(): AppState {
  const appState = use(AppStateContext);
  if (appState === null) {
    throw new Error('useAppState requires an AppStateProvider');
  }
  return appState;
}

export function useServiceContext(): ServiceContext {
  return useAppState().context;
}

/** `select` must return a primitive or a part of the state, never a new object. */
export function useMirror<Selected>(select: (state: MirrorState) => Selected): Selected {
  return useStore(useAppState().mirror, select);
}

/** Send and photo progress. `select` has the same restriction as in `useMirror`. */
export function useRuntime<Selected>(select: (state: RuntimeState) => Selected): Selected {
  return useStore(useServiceContext().runtime, select);
}

export function useStatus(): Status {
  return useMirror((state) => state.status);
}

export function useNowMs(): number {
  return useMirror((state) => state.nowMs);
}
