import { MIN_TARGET_SIZE, spacing } from '../../theme/tokens';

/** A vertical range of the scrolling content. */
export type Span = { top: number; height: number };

/** Keeps a field clear of the collapsed title bar. */
const TOP_MARGIN = MIN_TARGET_SIZE + spacing.small;
const BOTTOM_MARGIN = spacing.large;

/** The scroll offset nearest to `viewport.top` that shows `field`, or its end if it is too tall. */
export function getRevealOffset(field: Span, viewport: Span): number {
  const maxOffset = field.top - TOP_MARGIN;
  const minOffset = field.top + field.height + BOTTOM_MARGIN - viewport.height;
  return Math.max(0, minOffset, Math.min(viewport.top, maxOffset));
}
