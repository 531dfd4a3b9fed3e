import type { Browser } from 'playwright-core';

import { launchChromium } from './launchChromium';
import { startStaticPreview } from './staticPreview';

/** Runs `action` with Chromium and a preview, which is a new web export unless a URL is given. */
export async function runWithPreview(
  runningPreviewUrl: string | undefined,
  action: (browser: Browser, previewUrl: string) => Promise<void>,
): Promise<void> {
  const browser = await launchChromium();
  try {
    const preview = runningPreviewUrl
      ? { url: runningPreviewUrl, stop() {} }
      : await startStaticPreview();
    await action(browser, preview.url).finally(preview.stop);
  } finally {
    await browser.close();
  }
}
