import path from 'node:path';

import { Command } from 'commander';
import type { Browser } from 'playwright-core';

import { enlargeText, NARROW_VIEWPORT } from '../browser/displaySettings';
import { forEachConcurrently } from '../browser/forEachConcurrently';
import { createPhonePage, openScenario, type PhonePageOptions } from '../browser/openScenario';
import { runWithPreview } from '../browser/runWithPreview';
import { SCENARIOS } from '../scenarios';
import { resolveCallerPath } from './resolveCallerPath';
import { runCommand } from './runCommand';

type Options = { outputDirectory: string; filter: string; previewUrl?: string };

type Variant = PhonePageOptions & { hasLargeText?: boolean };

type Screenshot = Variant & { scenarioName: string; fileName: string };

function listScreenshots(filter: RegExp): Screenshot[] {
  return SCENARIOS.filter(({ isLive }) => !isLive)
    .flatMap(({ name, hasNarrowScreenshot }) => {
      const variants: Record<string, Variant> = {
        light: { colorScheme: 'light' },
        dark: { colorScheme: 'dark' },
        ...(hasNarrowScreenshot && {
          '320': { viewport: NARROW_VIEWPORT },
          'large-text': { hasLargeText: true },
        }),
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
  if (screenshot.hasLargeText) {
    await enlargeText(page);
  }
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
  await runWithPreview(previewUrl, (browser, url) =>
    forEachConcurrently(screenshots, (screenshot) =>
      captureScreenshot(browser, url, outputDirectory, screenshot),
    ),
  );
}

runCommand(
  new Command('screenshots')
    .description('Saves a picture of every scenario, in light and dark.')
    .requiredOption('--output-directory <path>', 'where to save the pictures', resolveCallerPath)
    .option('--filter <regex>', 'only the scenario names or file names that match', '')
    .option('--preview-url <url>', 'use this running preview instead of a new web export')
    .action(captureScreenshots),
);
