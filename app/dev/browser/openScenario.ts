import type { Browser, Page } from 'playwright-core';

import type { ScenarioStatus } from '../preview/previewHandle';
import { buildScenarioQuery, PHONE_VIEWPORT } from '../preview/previewLocation';

const READY_TIMEOUT_MS = 180_000;

export type PhonePageOptions = {
  colorScheme?: 'light' | 'dark';
  viewport?: { width: number; height: number };
  deviceScaleFactor?: number;
};

export type PhonePage = {
  page: Page;
  /** Console errors and uncaught exceptions. */
  errorMessages: string[];
  requestUrls: string[];
};

/** Opens an empty phone-sized page in a browser context of its own. `page.close()` ends both. */
export async function createPhonePage(
  browser: Browser,
  {
    colorScheme = 'light',
    viewport = PHONE_VIEWPORT,
    deviceScaleFactor = 2,
  }: PhonePageOptions = {},
): Promise<PhonePage> {
  const page = await browser.newPage({
    colorScheme,
    viewport,
    deviceScaleFactor,
    locale: 'en-GB',
    // The zone of the sample tracks and photos.
    timezoneId: 'Europe/Vienna',
    reducedMotion: 'reduce',
  });
  // Metro would reload the page through its WebSocket whenever a source file changes.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  const errorMessages: string[] = [];
  const requestUrls: string[] = [];
  page.on('pageerror', (error) => errorMessages.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') {
      errorMessages.push(message.text());
    }
  });
  page.on('request', (request) => requestUrls.push(request.url()));
  return { page, errorMessages, requestUrls };
}

/** Resolves when the scenario's steps are done, and rejects when its seed or a step fails. */
export async function openScenario(
  page: Page,
  previewUrl: string,
  scenarioName: string,
  devServerUrl?: string,
): Promise<void> {
  await page.goto(new URL(buildScenarioQuery(scenarioName, devServerUrl), previewUrl).href, {
    timeout: READY_TIMEOUT_MS,
  });
  // The entry sets `window.preview` synchronously, so it is missing only after a bundle error.
  const statusHandle = await page.waitForFunction(
    (): ScenarioStatus | false =>
      window.preview === undefined
        ? { kind: 'failed', message: 'The dev entry did not start' }
        : window.preview.status.kind !== 'loading' && window.preview.status,
    undefined,
    { timeout: READY_TIMEOUT_MS, polling: 50 },
  );
  const status = await statusHandle.jsonValue();
  if (status && status.kind === 'failed') {
    throw new Error(`Scenario ${scenarioName}: ${status.message}`);
  }
}
