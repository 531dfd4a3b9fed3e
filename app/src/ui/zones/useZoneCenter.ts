import { useQuery } from '@tanstack/react-query';

import type { Coordinates } from '../../domain/geo';
import { readZoneCenter } from '../../services/readZoneCenter';
import { useServiceContext, useStatus } from '../state/appState';

export type ZoneCenter =
  | { state: 'located'; coordinates: Coordinates }
  | { state: 'locating' | 'no_permission' | 'no_fix'; coordinates?: undefined };

/** Reads the current location once, unless `knownCenter` is given. */
export function useZoneCenter(knownCenter: Coordinates | undefined) {
  const context = useServiceContext();
  const { permission, isPrecise, areServicesEnabled } = useStatus().locationAccess;
  const canLocate =
    areServicesEnabled && isPrecise && (permission === 'always' || permission === 'while_using');
  const query = useQuery({
    queryKey: ['zoneCenter'],
    queryFn: () => readZoneCenter(context),
    enabled: knownCenter === undefined && canLocate,
  });

  function getCenter(): ZoneCenter {
    const coordinates = knownCenter ?? query.data;
    if (coordinates !== undefined) {
      return { state: 'located', coordinates };
    }
    if (!canLocate) {
      return { state: 'no_permission' };
    }
    return { state: query.isError && !query.isFetching ? 'no_fix' : 'locating' };
  }

  return { center: getCenter(), retryLocating: () => void query.refetch() };
}
