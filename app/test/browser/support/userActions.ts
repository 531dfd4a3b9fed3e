import type { Locator, Page } from 'playwright-core';

const SWIPE_DISTANCE_PX = 160;

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** Rejects when no visible element shows `text` in time. */
export function expectText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();
}

export async function typeInto(page: Page, label: string, text: string): Promise<void> {
  await page.getByLabel(label, { exact: true }).fill(text);
}

/** The test server has no certificate, so the app asks before it saves the address. */
export async function saveServer(page: Page, { url, token }: { url: string; token: string }) {
  await typeInto(page, 'Server URL', url);
  await typeInto(page, 'Token', token);
  await pressButton(page, 'Save');
  await pressButton(page, 'Use http');
  await expectText(page, 'Saved');
}

/** Grants location from Setup's first notice, which leads to Status. */
export async function startRecording(page: Page): Promise<void> {
  await pressButton(page, 'Start recording');
  await pressButton(page, 'Continue');
  await expectText(page, 'Recording (Auto)');
}

/** Ends on Status, in Manual mode, so that items wait for "Send now". */
export async function setUpManualRecording(page: Page, server: { url: string; token: string }) {
  await saveServer(page, server);
  await startRecording(page);
  await page.getByRole('radio', { name: 'Manual' }).click();
  await expectText(page, 'Recording (Manual)');
}

export async function movePhone(page: Page, distanceM: number): Promise<void> {
  await page.evaluate((meters) => window.preview!.device.location.moveBy(meters), distanceM);
}

export async function swipeLeft(page: Page, row: Locator): Promise<void> {
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  const startX = x + width - 20;
  const centerY = y + height / 2;
  await page.mouse.move(startX, centerY);
  await page.mouse.down();
  await page.mouse.move(startX - SWIPE_DISTANCE_PX, centerY, { steps: 12 });
  await page.mouse.up();
}
