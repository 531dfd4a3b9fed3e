import type { Browser } from 'playwright-core';

import { launchChromium } from '../../../dev/browser/launchChromium';
import { createPhonePage, openScenario } from '../../../dev/browser/openScenario';
import { spawnTestServer, type TestServer } from '../../../dev/node/testServer';
import { addCleanup } from '../../support/cleanup';

const PREVIEW_URL = process.env.BROWSER_TEST_PREVIEW_URL!;

let browser: Browser | undefined;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => browser?.close());

/** The project's server on an empty database, until the end of the test. */
export async function startServer(): Promise<TestServer> {
  const server = await spawnTestServer();
  addCleanup(() => server.stop());
  return server;
}

type LaunchOptions = { scenarioName?: string; server?: TestServer; expectedError?: RegExp };

/**
 * Opens the app, by default as a fresh install. The test fails on any console error other than
 * `expectedError`, and on any request that goes neither to the preview nor to `server`.
 */
export async function launchApp({
  scenarioName = 'first-launch',
  server,
  expectedError,
}: LaunchOptions = {}) {
  const { page, errorMessages, requestUrls } = await createPhonePage(browser!, {
    deviceScaleFactor: 1,
  });
  const allowedOrigins = [PREVIEW_URL, server?.url];
  addCleanup(async () => {
    await page.close();
    expect({
      consoleErrors: errorMessages.filter((message) => !expectedError?.test(message)),
      foreignRequests: requestUrls.filter((url) => !allowedOrigins.includes(new URL(url).origin)),
    }).toEqual({ consoleErrors: [], foreignRequests: [] });
  });
  await openScenario(page, PREVIEW_URL, scenarioName, server?.url);
  return page;
}
