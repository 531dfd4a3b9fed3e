import path from 'node:path';

import { Command } from 'commander';
import type { Browser } from 'playwright-core';

import { launchChromium } from '../browser/launchChromium';
import { createPhonePage, openScenario, type PhonePageOptions } from '../browser/openScenario';
import { startStaticPreview } from '../browser/staticPreview';
import { SCENARIOS } from '../scenarios';
import { resolveCallerPath } from './resolveCallerPath';
import { runCommand } from './runCommand';

const NARROW_VIEWPORT = { width: 320, height: 640 };
const CONCURRENT_PAGE_COUNT = 2;

type Options = { outputDirectory: string; filter: string; previewUrl?: string };

type Screenshot = PhonePageOptions & { scenarioName: string; fileName: string };

function listScreenshots(filter: RegExp): Screenshot[] {
  return SCENARIOS.filter(({ isLive }) => !isLive)
    .flatMap(({ name, hasNarrowScreenshot }) => {
      const variants: Record<string, PhonePageOptions> = {
        light: { colorScheme: 'light' },
        dark: { colorScheme: 'dark' },
        ...(hasNarrowScreenshot && { '320': { viewport: NARROW_VIEWPORT } }),
      };
      return Object.entries(variants).map(([variant, options]) => ({
        ...options,
        scenarioName: name,
        fileName: `${name}.${variant}.png`,
      }));
    })
    .filter(({ scenarioName, fileName }) => filter.test(scenarioName) || filter.test(fileName));
}

/** A failed scenario still gets its picture, which shows where it stopped. */
async function captureScreenshot(
  browser: Browser,
  previewUrl: string,
  outputDirectory: string,
  screenshot: Screenshot,
): Promise<void> {
  const { page, errorMessages } = await createPhonePage(browser, screenshot);
  const filePath = path.join(outputDirectory, screenshot.fileName);
  await openScenario(page, previewUrl, screenshot.scenarioName).catch((error: unknown) => {
    console.error(`${screenshot.fileName} failed. ${String(error)}`);
    process.exitCode = 1;
  });
  await page.screenshot({ path: filePath, animations: 'disabled' });
  await page.close();
  console.log(filePath);
  new Set(errorMessages).forEach((message) => console.warn(`  console error: ${message}`));
}

async function captureScreenshots({ outputDirectory, filter, previewUrl }: Options): Promise<void> {
  const screenshots = listScreenshots(new RegExp(filter));
  if (screenshots.length === 0) {
    throw new Error(`--filter ${filter} matches no scenario`);
  }
  const browser = await launchChromium();
  try {
    const preview = previewUrl ? { url: previewUrl, stop() {} } : await startStaticPreview();
    const captureRemaining = async () => {
      for (let next = screenshots.shift(); next; next = screenshots.shift()) {
        await captureScreenshot(browser, preview.url, outputDirectory, next);
      }
    };
    await Promise.all(Array.from({ length: CONCURRENT_PAGE_COUNT }, captureRemaining)).finally(
      preview.stop,
    );
  } finally {
    await browser.close();
  }
}

runCommand(
  new Command('screenshots')
    .description('Saves a picture of every scenario, in light and dark.')
    .requiredOption('--output-directory <path>', 'where to save the pictures', resolveCallerPath)
    .option('--filter <regex>', 'only the scenario names or file names that match', '')
    .option('--preview-url <url>', 'use this running preview instead of a new web export')
    .action(captureScreenshots),
);
