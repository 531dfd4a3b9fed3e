import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';

import type { ServiceContext } from '../../services/context';
import { useMirror, useServiceContext } from './appState';

/** The first element names the read and is logged on failure. The rest are its arguments. */
type QueryKey = [name: string, ...parameters: unknown[]];

function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useMirror((state) => state.isAppActive);
  return isFocused && isAppActive;
}

/** Waits for a running load instead of cancelling it, so that a slow load finishes in a burst. */
function useReloadOnChange(
  { isFetching, refetch }: { isFetching: boolean; refetch: () => Promise<unknown> },
  isVisible: boolean,
): void {
  const loadCount = useMirror((state) => (isVisible ? state.loadCount : null));
  const handledLoadCount = useRef(loadCount);
  useEffect(() => {
    if (loadCount !== null && loadCount !== handledLoadCount.current && !isFetching) {
      handledLoadCount.current = loadCount;
      void refetch();
    }
  }, [loadCount, isFetching, refetch]);
}

/**
 * Keeps the result of `load` current while the screen is visible. `data` is undefined only until
 * the first result; `load` returns null, never undefined, for a missing item.
 */
export function useLiveQuery<Data>(
  queryKey: QueryKey,
  load: (context: ServiceContext) => Promise<Data>,
) {
  const context = useServiceContext();
  const isVisible = useIsScreenVisible();
  const query = useQuery({
    queryKey,
    queryFn: () => load(context),
    enabled: isVisible,
    placeholderData: keepPreviousData,
  });
  useReloadOnChange(query, isVisible);
  return { data: query.data, isError: query.isError, reload: () => void query.refetch() };
}

export type Page<Item, Cursor> = { items: Item[]; nextCursor: Cursor | null };

/** The paged form of `useLiveQuery`. The first page has the cursor null. */
export function useLivePages<Item, Cursor>(
  queryKey: QueryKey,
  loadPage: (context: ServiceContext, cursor: Cursor | null) => Promise<Page<Item, Cursor>>,
) {
  const context = useServiceContext();
  const isVisible = useIsScreenVisible();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(context, pageParam as Cursor | null),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isVisible,
    placeholderData: keepPreviousData,
  });
  useReloadOnChange(query, isVisible);
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items), [pages]);

  async function loadNextPage(): Promise<void> {
    // Fetching a page would cancel a running reload, so that reload is awaited first.
    if (query.isRefetching) {
      await query.refetch({ cancelRefetch: false });
    }
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return {
    items,
    hasMore: query.hasNextPage,
    isFetching: query.isFetching,
    isError: query.isError,
    loadMore: () => void (query.hasNextPage && loadNextPage()),
    reload: () => void query.refetch(),
  };
}
