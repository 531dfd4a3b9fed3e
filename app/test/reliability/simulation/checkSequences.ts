import fc, { type Arbitrary } from 'fast-check';

import type { Coverage } from './history';
import type { Phone } from './phone';
import { runSequence, type Sequence } from './runSequence';

function readIntegerVariable(name: string, defaultValue: number): number {
  const text = process.env[name] || String(defaultValue);
  if (!/^\d+$/.test(text)) {
    throw new RangeError(`${name} must be a non-negative integer, received ${text}`);
  }
  return Number(text);
}

const SEQUENCE_COUNT = readIntegerVariable('SEQUENCE_COUNT', 300);
const SEQUENCE_SEED = readIntegerVariable('SEQUENCE_SEED', 1);

export const SEQUENCES_TIMEOUT_MS = 120_000 + SEQUENCE_COUNT * 2000;

/** Rejects with the shrunk counterexample, or resolves to the situations that occurred. */
export async function checkSequences(
  sequences: Arbitrary<Sequence>,
  checkOutcome: (phone: Phone) => Promise<void> | void,
): Promise<Coverage> {
  const coverage: Coverage = {};
  await fc.assert(
    fc.asyncProperty(sequences, (sequence) => runSequence(sequence, coverage, checkOutcome)),
    { numRuns: SEQUENCE_COUNT, seed: SEQUENCE_SEED, unbiased: true, includeErrorInReport: true },
  );
  return coverage;
}

/** A property says nothing about a situation that its sequences hardly reach. */
export function findRareSituations(coverage: Coverage, situations: string[]): string[] {
  const minCount = Math.floor(SEQUENCE_COUNT / 150);
  return situations.filter((situation) => (coverage[situation] ?? 0) < minCount);
}
