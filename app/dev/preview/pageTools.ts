import { findControlsWithoutRole } from './findControlsWithoutRole';
import { findLayoutProblems } from './findLayoutProblems';
import { hideTransparentOverlays } from './hideTransparentOverlays';
import { simulateFontScale } from './simulateFontScale';
import { waitForStableLayout } from './waitForStableLayout';

/** What the accessibility check and the screenshots run inside the page. */
export const PAGE_TOOLS = {
  findControlsWithoutRole,
  findLayoutProblems,
  hideTransparentOverlays,
  simulateFontScale,
  waitForStableLayout,
};
