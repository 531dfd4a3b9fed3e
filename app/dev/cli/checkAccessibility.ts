import { Command } from 'commander';

import { findAccessibilityProblems } from '../browser/findAccessibilityProblems';
import { forEachConcurrently } from '../browser/forEachConcurrently';
import { createPhonePage, openScenario, type PhonePage } from '../browser/openScenario';
import { runWithPreview } from '../browser/runWithPreview';
import { SCENARIOS } from '../scenarios';
import { getErrorMessage, runCommand } from './runCommand';

type Options = { filter: string; previewUrl?: string };

async function findScenarioProblems(
  { page, errorMessages }: PhonePage,
  previewUrl: string,
  scenarioName: string,
): Promise<string[]> {
  const problems = await openScenario(page, previewUrl, scenarioName)
    .then(() => findAccessibilityProblems(page))
    .catch((error: unknown) => [getErrorMessage(error)]);
  return [...problems, ...errorMessages.splice(0).map((message) => `console error: ${message}`)];
}

async function checkAccessibility({ filter, previewUrl }: Options): Promise<void> {
  const scenarios = SCENARIOS.filter(({ name, isLive }) => !isLive && RegExp(filter).test(name));
  if (scenarios.length === 0) {
    throw new Error(`--filter ${filter} matches no scenario`);
  }
  let failedCount = 0;
  // A page that has already compiled the bundle loads it about a third faster.
  const idlePages: PhonePage[] = [];
  await runWithPreview(previewUrl, (browser, url) =>
    forEachConcurrently(scenarios, async ({ name }) => {
      const page = idlePages.pop() ?? (await createPhonePage(browser, { deviceScaleFactor: 1 }));
      const problems = await findScenarioProblems(page, url, name);
      idlePages.push(page);
      console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
      new Set(problems).forEach((problem) => console.log(`  ${problem}`));
      failedCount += problems.length === 0 ? 0 : 1;
    }),
  );
  if (failedCount > 0) {
    throw new Error(`${failedCount} of ${scenarios.length} scenarios failed`);
  }
  console.log(`All ${scenarios.length} scenarios passed.`);
}

runCommand(
  new Command('check:accessibility')
    .description(
      'Checks every scenario against WCAG 2.2 AA in light and dark, and for clipped text at 320 points wide and at 200% text size.',
    )
    .option('--filter <regex>', 'only the scenario names that match', '')
    .option('--preview-url <url>', 'use this running preview instead of a new web export')
    .action(checkAccessibility),
);
