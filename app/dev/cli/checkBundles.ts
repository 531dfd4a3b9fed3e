import { execFileSync } from 'node:child_process';
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Command } from 'commander';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../node/expoProcess';
import { runCommand } from './runCommand';

const APP_DIRECTORY = path.join(__dirname, '../..');
const PLATFORMS = ['ios', 'android'] as const;
const BYTES_PER_MEGABYTE = 1_000_000;

// Source maps name each module by its path from the repository root.
const ENTRY_MODULE_PATH = '/app/index.ts';
const FORBIDDEN_MODULE_PATTERN = /^\/(app|contract|server)\/(dev|test)\//;

type Platform = (typeof PLATFORMS)[number];

type ExportMetadata = { fileMetadata: Record<Platform, { bundle: string }> };

async function readJson<Content>(filePath: string): Promise<Content> {
  return JSON.parse(await readFile(filePath, 'utf8')) as Content;
}

function exportBundles(outputDirectory: string): void {
  const options = ['--source-maps', '--output-dir', outputDirectory];
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(process.execPath, [EXPO_CLI_PATH, 'export', ...options, ...platformOptions], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

async function assertProductionModules(platform: Platform, bundlePath: string): Promise<void> {
  const { sources } = await readJson<{ sources: string[] }>(`${bundlePath}.map`);
  // If the path format changed, the pattern would match nothing and the check could not fail.
  if (!sources.includes(ENTRY_MODULE_PATH)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_MODULE_PATH}`);
  }
  const forbiddenModules = sources.filter((source) => FORBIDDEN_MODULE_PATTERN.test(source));
  if (forbiddenModules.length > 0) {
    throw new Error(
      `The ${platform} bundle contains dev or test modules: ${forbiddenModules.join(', ')}`,
    );
  }
}

async function checkBundles(): Promise<void> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'trip-recorder-bundles-'));
  try {
    console.log('Exporting the production entry for iOS and Android. This can take minutes.');
    exportBundles(outputDirectory);
    const metadata = await readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
    const bundleSizeMb: Partial<Record<Platform, number>> = {};
    for (const platform of PLATFORMS) {
      const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
      await assertProductionModules(platform, bundlePath);
      const { size } = await stat(bundlePath);
      bundleSizeMb[platform] = Number((size / BYTES_PER_MEGABYTE).toFixed(2));
    }
    console.log(JSON.stringify({ bundleSizeMb }));
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}

runCommand(
  new Command('check:bundles')
    .description(
      'Compiles the production entry to Hermes bytecode, fails if it contains a dev or test ' +
        'module, and prints the size per platform as JSON.',
    )
    .action(checkBundles),
);
