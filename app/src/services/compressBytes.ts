import { Gzip } from 'fflate';

import { concatenateBytes } from '../domain/requestBodies';
import type { Clock } from '../ports/clock';

/** A full batch of positions is one chunk. A long workout in one call would freeze the screen. */
const CHUNK_BYTE_COUNT = 90_000;

export async function compressBytes(clock: Clock, bytes: Uint8Array) {
  const outputChunks: Uint8Array[] = [];
  // An mtime of 0 keeps the phone's clock out of the gzip header.
  const gzip = new Gzip({ mtime: 0 }, (chunk) => outputChunks.push(chunk));
  for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
    if (bytes.length > CHUNK_BYTE_COUNT) {
      await clock.yieldToEventLoop();
    }
    const end = start + CHUNK_BYTE_COUNT;
    gzip.push(bytes.subarray(start, end), end >= bytes.length);
  }
  return concatenateBytes(outputChunks);
}
