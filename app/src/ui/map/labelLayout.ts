import type { Point, Size } from './projection';

const LABEL_HEIGHT_PX = 20;
const CHARACTER_WIDTH_PX = 6.6;
const LABEL_PADDING_PX = 7;
const ANCHOR_DISTANCE_PX = 13;
const TRACK_CLEARANCE_PX = 5;

export type LabelRequest = { anchor: Point; text: string };

export type LabelBox = Point & Size & { text: string };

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
  return (
    box.x >= 0 && box.y >= 0 && box.x + box.width <= size.width && box.y + box.height <= size.height
  );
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

/** Puts each label where it covers the least of `lines`, and omits one that has no free side. */
export function layOutLabels(requests: LabelRequest[], lines: Point[][], size: Size): LabelBox[] {
  const boxes: LabelBox[] = [];
  for (const request of requests) {
    const [best] = listCandidateBoxes(request)
      .filter((box) => isInside(box, size) && !boxes.some((other) => isOverlapping(box, other)))
      .map((box) => ({ box, coveredCount: countCoveredPieces(box, lines) }))
      .sort((left, right) => left.coveredCount - right.coveredCount);
    if (best) {
      boxes.push(best.box);
    }
  }
  return boxes;
}
