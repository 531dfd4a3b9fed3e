import type axe from 'axe-core';
import type { Page } from 'playwright-core';

import { PHONE_VIEWPORT } from '../preview/previewLocation';
import { enlargeText, NARROW_VIEWPORT, waitForStableLayout } from './displaySettings';

const AXE_SCRIPT_PATH = require.resolve('axe-core/axe.min.js');

const AXE_OPTIONS: axe.RunOptions & { checks: object } = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  resultTypes: ['violations'],
  // By default, low contrast is no violation in a text of one character, such as a count.
  checks: { 'color-contrast': { options: { ignoreLength: true } } },
};

declare global {
  interface Window {
    axe: typeof axe;
  }
}

async function findAxeViolations(page: Page, colorScheme: 'light' | 'dark'): Promise<string[]> {
  await page.emulateMedia({ colorScheme });
  await waitForStableLayout(page);
  const { violations, incomplete, passes } = await page.evaluate(
    (options) => window.axe.run(options),
    AXE_OPTIONS,
  );
  const isContrastRule = ({ id }: axe.Result) => id === 'color-contrast';
  if (incomplete.some(isContrastRule) && ![...passes, ...violations].some(isContrastRule)) {
    throw new Error('axe-core measured the contrast of no text, because an element covers it');
  }
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ target, failureSummary = '' }) => {
      const summary = failureSummary.replace(/\s+/g, ' ');
      return `${colorScheme}: ${id} at ${target.join(' ')}. ${summary}`;
    }),
  );
}

async function findLayoutProblems(page: Page, variantName: string): Promise<string[]> {
  await waitForStableLayout(page);
  const problems = await page.evaluate(() => window.preview!.tools.findLayoutProblems());
  return problems.map((problem) => `${variantName}: ${problem}`);
}

/** Checks the open scenario in light, in dark, at 320 points wide and at 200% text size. */
export async function findAccessibilityProblems(page: Page): Promise<string[]> {
  await page.addScriptTag({ path: AXE_SCRIPT_PATH });
  await page.evaluate(() => window.preview!.tools.hideTransparentOverlays());
  const problems = await page.evaluate(() => window.preview!.tools.findControlsWithoutRole());
  problems.push(...(await findAxeViolations(page, 'light')));
  problems.push(...(await findAxeViolations(page, 'dark')));

  await page.setViewportSize(NARROW_VIEWPORT);
  problems.push(...(await findLayoutProblems(page, '320 points')));

  await page.setViewportSize(PHONE_VIEWPORT);
  await enlargeText(page);
  problems.push(...(await findLayoutProblems(page, '200% text')));
  return problems;
}
