import { createInterface } from 'node:readline/promises';

import { Command } from 'commander';
import type { z } from 'zod';

import { serverUrlSchema, tokenSchema } from '../src/index.ts';
import { runContractCheck } from './runContractCheck.ts';

const command: Command = new Command('npm run check:contract --')
  .description('Tests a server against the three POST routes of the contract.')
  .requiredOption('--server-url <url>', 'the address that the app would use')
  .requiredOption('--token <token>', 'the token that the app would use')
  .option('--read-only', 'check only the rules that write no sample items')
  .parse();
const options = command.opts<{ serverUrl: string; token: string; readOnly?: true }>();

function parseOption(schema: z.ZodType<string>, value: string, optionName: string): string {
  const result = schema.safeParse(value);
  return result.success
    ? result.data
    : command.error(`${optionName}: ${result.error.issues[0]?.message}`);
}

async function confirmWrites(): Promise<boolean> {
  if (options.readOnly) {
    return false;
  }
  if (!process.stdin.isTTY) {
    return true;
  }
  const terminal = createInterface({ input: process.stdin, output: process.stdout });
  const answer = await terminal.question('Write them? [y/N] ');
  terminal.close();
  return /^y(es)?$/i.test(answer.trim());
}

const target = {
  serverUrl: parseOption(serverUrlSchema, options.serverUrl, '--server-url'),
  token: parseOption(tokenSchema, options.token, '--token'),
};
const failedCount = await runContractCheck(target, { printLine: console.log, confirmWrites }).catch(
  (error: Error) => command.error(error.message),
);
process.exitCode = failedCount === 0 ? 0 : 1;
