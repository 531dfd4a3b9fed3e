import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../dev/node/expoProcess';

/** Returns the native files that `expo prebuild` would write, ignoring a developer's `.env`. */
export function introspectConfig(environment: Record<string, string> = {}) {
  const output = execFileSync(
    process.execPath,
    [EXPO_CLI_PATH, 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(__dirname, '../..'),
      env: { ...EXPO_ENVIRONMENT, PATH: process.env.PATH, EXPO_NO_DOTENV: '1', ...environment },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  return JSON.parse(output)._internal.modResults;
}
