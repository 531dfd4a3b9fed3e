import type { Coordinates, TrackPoint } from '../domain/geo';
import type { Circle } from '../domain/zone';

/** The map fills its parent and fits all segments, circles and the marker. */
export type TrackMapProps = {
  /** One line per segment, with start and end markers. Segments are never joined. */
  segments: TrackPoint[][];
  /** The current location or a selected position. */
  marker?: Coordinates | null;
  /** Private zones. */
  circles?: Circle[];
  colors: { track: string; circle: string; outline: string };
  isDark: boolean;
  /** Allows panning and zooming. */
  isInteractive?: boolean;
  accessibilityLabel: string;
};
