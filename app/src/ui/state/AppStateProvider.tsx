import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import type { ServiceContext } from '../../services/context';
import { startForegroundWork } from '../../services/triggers';
import { AppStateContext, type AppState } from './appState';
import { startMirroring } from './statusMirror';

function createQueryClient(context: ServiceContext): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => context.logError(`Query ${query.queryKey[0]} failed`, error),
    }),
    defaultOptions: {
      // Queries read the local database: they work offline, and only a data change outdates them.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
    },
  });
}

type AppStateProviderProps = { appState: AppState; children: ReactNode };

export function AppStateProvider({ appState, children }: AppStateProviderProps) {
  const { context, mirror } = appState;
  const [queryClient] = useState(() => createQueryClient(context));
  useEffect(() => startMirroring(context, mirror), [context, mirror]);
  useEffect(() => startForegroundWork(context), [context]);
  return (
    <AppStateContext value={appState}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AppStateContext>
  );
}
