import { Gzip } from 'fflate';

import { concatenateBytes } from '../domain/requestBodies';
import type { Clock } from '../ports/clock';

/** Covers a full batch of positions, so that draining a backlog depends on no timer. */
const MAX_SINGLE_CALL_BYTE_COUNT = 100_000;
const CHUNK_BYTE_COUNT = 16_000;

/** Compresses a long body in chunks, because one call would freeze the screen for seconds. */
export async function compressBytes(clock: Clock, bytes: Uint8Array) {
  const outputChunks: Uint8Array[] = [];
  // An mtime of 0 keeps the phone's clock out of the gzip header.
  const gzip = new Gzip({ mtime: 0 }, (chunk) => outputChunks.push(chunk));
  if (bytes.length <= MAX_SINGLE_CALL_BYTE_COUNT) {
    gzip.push(bytes, true);
  } else {
    for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
      await clock.yieldToEventLoop();
      const end = start + CHUNK_BYTE_COUNT;
      gzip.push(bytes.subarray(start, end), end >= bytes.length);
    }
  }
  return concatenateBytes(outputChunks);
}
