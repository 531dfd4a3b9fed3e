import type { TrackMapProps } from '../../ports/trackMap';
import {
  getMetresPerWorldUnit,
  projectCoordinates,
  projectSegments,
  type Point,
} from './projection';

/** Everything that a map draws, in world units. */
export type MapScene = {
  tracks: { points: Point[]; startMs: number; endMs: number }[];
  circles: { center: Point; radius: number }[];
  marker: Point | null;
  /** The points that a fitted viewport must contain. Empty when there is nothing to draw. */
  extentPoints: Point[];
};

export function buildMapScene({
  segments,
  marker,
  circles = [],
}: Pick<TrackMapProps, 'segments' | 'marker' | 'circles'>): MapScene {
  const lines = projectSegments(segments);
  const tracks = lines.flatMap((points, index) => {
    const [start, end] = [segments[index]?.[0], segments[index]?.at(-1)];
    return start && end ? [{ points, startMs: start.timeMs, endMs: end.timeMs }] : [];
  });
  const referenceLon = tracks.at(-1)?.points.at(-1)?.x ?? marker?.lon ?? circles[0]?.lon ?? 0;
  const worldMarker = marker ? projectCoordinates(marker, referenceLon) : null;
  const worldCircles = circles.map((circle) => {
    const center = projectCoordinates(circle, referenceLon);
    return { center, radius: circle.radiusM / getMetresPerWorldUnit(center.y) };
  });
  const circleCorners = worldCircles.flatMap(({ center, radius }) => [
    { x: center.x - radius, y: center.y - radius },
    { x: center.x + radius, y: center.y + radius },
  ]);
  return {
    tracks,
    circles: worldCircles,
    marker: worldMarker,
    extentPoints: lines.flat().concat(circleCorners, worldMarker ?? []),
  };
}
