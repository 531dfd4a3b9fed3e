import { type Browser, chromium } from 'playwright-core';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchChromium(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  // Without a GPU, Chromium emulates one, which is slower than its software renderer.
  return chromium.launch({ executablePath, args: ['--disable-gpu'] });
}
