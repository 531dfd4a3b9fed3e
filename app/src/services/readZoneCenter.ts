import { selectUsableFixes } from '../domain/fix';
import { type Coordinates, roundCoordinates } from '../domain/geo';
import { SECOND_MS } from '../domain/time';
import type { ServiceContext } from './context';
import { waitWithTimeout } from './timeouts';

export const CURRENT_FIX_TIMEOUT_MS = 20 * SECOND_MS;

/**
 * Reads the current location. Rejects on a timeout, and on a fix too inaccurate to record, because
 * a zone around such a fix could miss the location that it is meant to hide.
 */
export async function readZoneCenter(context: ServiceContext): Promise<Coordinates> {
  const { clock, location } = context;
  const fix = await waitWithTimeout(context, location.readCurrentFix(), CURRENT_FIX_TIMEOUT_MS);
  if (selectUsableFixes([fix], clock.getNowMs()).length === 0) {
    throw new Error(`The current fix is unusable, with accuracyM ${fix.accuracyM}`);
  }
  return roundCoordinates(fix);
}
