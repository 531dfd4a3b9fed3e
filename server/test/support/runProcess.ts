import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

/** `scriptPath` is relative to the server workspace. */
function spawnScript(scriptPath: string, environment: object, scriptArguments: string[] = []) {
  return spawn(process.execPath, ['--import', 'tsx', scriptPath, ...scriptArguments], {
    cwd: fileURLToPath(new URL('../..', import.meta.url)),
    env: { ...process.env, ...environment },
  });
}

export async function runScript(...parameters: Parameters<typeof spawnScript>) {
  const child = spawnScript(...parameters);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { stdout, stderr, exitCode };
}

/** Starts the production server on a free port, and resolves once it listens. */
export async function spawnServer(
  databaseUrl: string,
  apiToken: string,
  entryPath = 'src/main.ts',
) {
  const environment = { DATABASE_URL: databaseUrl, API_TOKEN: apiToken, HOST: '', PORT: '0' };
  const child = spawnScript(entryPath, environment);
  const exitCode = once(child, 'exit').then(([code]) => code as number | null);
  const stderr = text(child.stderr);
  const logLines = createInterface({ input: child.stdout });

  /** Resolves to the first text that `pattern` matches in a later log line. */
  function waitForLog(pattern: RegExp): Promise<string> {
    return new Promise((resolve, reject) => {
      logLines.on('line', (line) => {
        const match = pattern.exec(line);
        if (match !== null) {
          resolve(match[0]);
        }
      });
      void stderr.then((output) => reject(new Error(`The server exited: ${output}`)));
    });
  }
  return { child, exitCode, waitForLog, url: await waitForLog(/http:\/\/[^"]+/) };
}
