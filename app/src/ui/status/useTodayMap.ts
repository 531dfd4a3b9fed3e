import { useMemo } from 'react';

import { isRecording } from '../../domain/deriveIssues';
import { EMPTY_TRACK } from '../../domain/track';
import { loadTodayTrack } from '../../services/loadTracks';
import { formatDistance } from '../format/distances';
import { formatItemCount } from '../format/items';
import { useStatus } from '../state/appState';
import { useLocale } from '../state/uiPorts';
import { useLiveQuery } from '../state/useLiveQuery';

export const EMPTY_TODAY_TEXT = {
  title: 'No positions today',
  message: 'Your track appears here when you move while recording.',
};

/** Today's track, and the props of a map that shows it. `mapProps` is null with nothing to draw. */
export function useTodayMap() {
  const status = useStatus();
  const locale = useLocale();
  const { data, isError, reload } = useLiveQuery(['todayTrack'], loadTodayTrack);
  const track = data ?? EMPTY_TRACK;
  // While nothing is recorded, the last fix may no longer be the current location.
  const marker = isRecording(status) ? status.lastFix : null;
  const { currentZone } = status;
  const circles = useMemo(() => (currentZone ? [currentZone] : []), [currentZone]);
  const accessibilityLabel =
    track.pointCount === 0
      ? 'Map of your current location'
      : `Map of today: ${formatDistance(track.distanceM, locale)}, ${formatItemCount('positions', track.pointCount, locale)}`;
  const isDrawable = data !== undefined && (track.pointCount > 0 || marker !== null);
  return {
    track,
    mapProps: isDrawable ? { segments: track.segments, marker, circles, accessibilityLabel } : null,
    isLoading: data === undefined && !isError,
    isError,
    reload,
  };
}
