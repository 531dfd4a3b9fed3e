import {
  decideFixStorage,
  type Fix,
  roundFix,
  selectUsableFixes,
  type ValidFix,
} from '../domain/fix';
import type { SqlExecutor } from '../storage/database';
import { insertPosition } from '../storage/positionRepository';
import { readRecordingState, saveRecordingState } from '../storage/recordingStateRepository';
import { readSettings } from '../storage/settingsRepository';
import { listZones } from '../storage/zoneRepository';
import { generateId, notifyChange, type ServiceContext } from './context';

async function storeFixes(
  context: ServiceContext,
  transaction: SqlExecutor,
  fixes: ValidFix[],
): Promise<number> {
  const { mode, distanceThresholdM } = await readSettings(transaction);
  // The system can still deliver fixes after updates were stopped.
  if (mode === 'paused') {
    return 0;
  }
  const zones = await listZones(transaction);
  let { referencePoint, lastFix } = await readRecordingState(transaction);
  let storedCount = 0;
  for (const fix of fixes) {
    const decision = decideFixStorage(fix, referencePoint, distanceThresholdM, zones);
    lastFix = roundFix(fix);
    if (decision.kind !== 'drop') {
      referencePoint = { lat: fix.lat, lon: fix.lon };
    }
    if (decision.kind === 'store') {
      await insertPosition(transaction, generateId(context), lastFix, context.clock.getNowMs());
      storedCount += 1;
    }
  }
  await saveRecordingState(transaction, { referencePoint, lastFix });
  return storedCount;
}

/** Stores one delivery in one transaction. A failure raises an Issue and rejects. */
export async function recordFixes(context: ServiceContext, fixes: Fix[]): Promise<void> {
  const usableFixes = selectUsableFixes(fixes, context.clock.getNowMs());
  if (usableFixes.length === 0) {
    return;
  }
  try {
    const storedCount = await context.database.runTransaction((transaction) =>
      storeFixes(context, transaction, usableFixes),
    );
    if (storedCount > 0 && context.runtime.getState().hasRecordingWriteFailed) {
      notifyChange(context, { hasRecordingWriteFailed: false });
    }
  } catch (error) {
    notifyChange(context, { hasRecordingWriteFailed: true });
    throw error;
  }
}
