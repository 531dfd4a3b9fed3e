import type { Point, Size } from './projection';

const LABEL_HEIGHT_PX = 20;
const CHARACTER_WIDTH_PX = 6.6;
const LABEL_PADDING_PX = 7;
const ANCHOR_DISTANCE_PX = 12;
const TRACK_CLEARANCE_PX = 5;
const MARKER_RADIUS_PX = 8;
/** The edges of the map hold the degree labels. */
const EDGE_MARGIN_PX = 15;

export type LabelRequest = { anchor: Point; text: string };

export type LabelBox = Point & Size & { text: string };

type ScreenCircle = Point & { radiusPx: number };

type MapContent = { lines: Point[][]; markers: Point[]; circles?: ScreenCircle[] };

/** Below, above, right and left of the anchor, in order of preference. */
function listCandidateBoxes({ anchor, text }: LabelRequest): LabelBox[] {
  const width = text.length * CHARACTER_WIDTH_PX + 2 * LABEL_PADDING_PX;
  const height = LABEL_HEIGHT_PX;
  return [
    { x: anchor.x - width / 2, y: anchor.y + ANCHOR_DISTANCE_PX },
    { x: anchor.x - width / 2, y: anchor.y - ANCHOR_DISTANCE_PX - height },
    { x: anchor.x + ANCHOR_DISTANCE_PX, y: anchor.y - height / 2 },
    { x: anchor.x - ANCHOR_DISTANCE_PX - width, y: anchor.y - height / 2 },
  ].map((corner) => ({ ...corner, width, height, text }));
}

function isOverlapping(left: Point & Size, right: Point & Size): boolean {
  return (
    left.x < right.x + right.width &&
    right.x < left.x + left.width &&
    left.y < right.y + right.height &&
    right.y < left.y + left.height
  );
}

function isInside(box: LabelBox, size: Size): boolean {
  const marginsPx = [
    box.x,
    box.y,
    size.width - box.x - box.width,
    size.height - box.y - box.height,
  ];
  return Math.min(...marginsPx) >= EDGE_MARGIN_PX;
}

function getCircleBounds({ x, y, radiusPx }: ScreenCircle): Point & Size {
  return { x: x - radiusPx, y: y - radiusPx, width: 2 * radiusPx, height: 2 * radiusPx };
}

/** Compares with the bounding box of each line piece, which is exact enough to rank candidates. */
function countCoveredPieces(box: LabelBox, lines: Point[][]): number {
  let coveredCount = 0;
  for (const line of lines) {
    line.forEach((point, index) => {
      const previous = line[index - 1] ?? point;
      const pieceBounds = {
        x: Math.min(point.x, previous.x) - TRACK_CLEARANCE_PX,
        y: Math.min(point.y, previous.y) - TRACK_CLEARANCE_PX,
        width: Math.abs(point.x - previous.x) + 2 * TRACK_CLEARANCE_PX,
        height: Math.abs(point.y - previous.y) + 2 * TRACK_CLEARANCE_PX,
      };
      coveredCount += isOverlapping(box, pieceBounds) ? 1 : 0;
    });
  }
  return coveredCount;
}

/** A label covers no marker, zone or other label, and the least of `lines`, or it is omitted. */
export function layOutLabels(
  requests: LabelRequest[],
  { lines, markers, circles = [] }: MapContent,
  size: Size,
): LabelBox[] {
  const markerCircles = markers.map((marker) => ({ ...marker, radiusPx: MARKER_RADIUS_PX }));
  // A time inside a private zone would read as a position that was stored there.
  const circleBounds = [...markerCircles, ...circles].map(getCircleBounds);
  const boxes: LabelBox[] = [];
  for (const request of requests) {
    const obstacles = [...circleBounds, ...boxes];
    const [best] = listCandidateBoxes(request)
      .filter((box) => isInside(box, size) && !obstacles.some((other) => isOverlapping(box, other)))
      .map((box) => ({ box, coveredCount: countCoveredPieces(box, lines) }))
      .sort((left, right) => left.coveredCount - right.coveredCount);
    if (best) {
      boxes.push(best.box);
    }
  }
  return boxes;
}
