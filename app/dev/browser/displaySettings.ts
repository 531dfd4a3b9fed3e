import type { Page } from 'playwright-core';

export const NARROW_VIEWPORT = { width: 320, height: 640 };

const LARGE_FONT_SCALE = 2;

export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(() => window.preview!.tools.waitForStableLayout());
}

/** Sets the text size to 200% until the next page load. */
export async function enlargeText(page: Page): Promise<void> {
  await page.evaluate((scale) => window.preview!.tools.simulateFontScale(scale), LARGE_FONT_SCALE);
  await waitForStableLayout(page);
}
