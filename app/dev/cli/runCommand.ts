import type { Command } from 'commander';

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Parses the process arguments and reports a failure as one message, without a stack trace. */
export function runCommand(command: Command): void {
  command.parseAsync().catch((error: unknown) => command.error(`error: ${getErrorMessage(error)}`));
}
