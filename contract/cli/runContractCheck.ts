import { ROUTE_PATHS } from '../src/index.ts';
import { checkRule, postPayload, type Target } from './checkRule.ts';
import {
  buildReadOnlyRules,
  buildWriteRules,
  EMPTY_PAYLOAD,
  type Rule,
  WRITE_WARNING,
} from './contractRules.ts';

export type CheckConsole = {
  printLine(line: string): void;
  /** Called after the warning. No sample item is written unless it resolves to true. */
  confirmWrites(): Promise<boolean>;
};

async function detectGzipSupport({ serverUrl, token }: Target): Promise<boolean> {
  const { headers } = await postPayload(serverUrl + ROUTE_PATHS.positions, token, EMPTY_PAYLOAD);
  return /\bgzip\b/i.test(headers.get('accept-encoding') ?? '');
}

/** Prints one result per rule and a summary. Resolves to the number of failed rules. */
export async function runContractCheck(
  target: Target,
  { printLine, confirmWrites }: CheckConsole,
): Promise<number> {
  const counts = { PASS: 0, WARN: 0, FAIL: 0 };
  async function checkRules(rules: Rule[]): Promise<void> {
    for (const rule of rules) {
      const result = await checkRule(target, rule);
      counts[result.outcome] += 1;
      printLine(`${result.outcome}  POST ${rule.path} ${rule.title}`);
      if (result.outcome !== 'PASS') {
        printLine(`      ${result.message}`);
      }
    }
  }

  await checkRules(buildReadOnlyRules());
  printLine(`\nWarning: ${WRITE_WARNING}`);
  if (await confirmWrites()) {
    await checkRules(buildWriteRules(await detectGzipSupport(target)));
  } else {
    printLine('Those rules were not checked, and nothing was written.');
  }
  printLine(`\n${counts.PASS} passed, ${counts.WARN} with a warning, ${counts.FAIL} failed.`);
  return counts.FAIL;
}
