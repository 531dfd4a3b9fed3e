import { execFile } from 'node:child_process';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../../..');

export type ScriptResult = { exitCode: number; stdout: string; stderr: string };

/** Runs a script of the root package as a user in `directory` would. */
export function runScript(name: string, parameters: string[], directory: string) {
  const npmParameters = ['--prefix', ROOT_DIRECTORY, 'run', '--silent', name, '--', ...parameters];
  return new Promise<ScriptResult>((resolve) => {
    execFile('npm', npmParameters, { cwd: directory }, (error, stdout, stderr) =>
      resolve({ exitCode: error === null ? 0 : Number(error.code), stdout, stderr }),
    );
  });
}
