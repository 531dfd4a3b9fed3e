import { useState } from 'react';

import type { ServiceContext } from '../../services/context';
import { useLiveQuery } from './useLiveQuery';

const PAGE_LENGTH = 60;

/** Pages through a read that takes a `limit` and no cursor. `loadMore` raises the limit. */
export function useGrowingList<Item>(
  queryKey: Parameters<typeof useLiveQuery>[0],
  loadItems: (context: ServiceContext, limit: number) => Promise<Item[]>,
) {
  const [limit, setLimit] = useState(PAGE_LENGTH);
  const { data, isError, reload } = useLiveQuery([...queryKey, limit], (context) =>
    loadItems(context, limit),
  );

  function loadMore(): void {
    if (data?.length === limit) {
      setLimit(limit + PAGE_LENGTH);
    }
  }

  return { items: data, isError, reload, loadMore };
}
