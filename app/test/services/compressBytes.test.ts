import { gunzipSync } from 'node:zlib';

import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createRandom } from '../../dev/generators/random';
import { compressBytes } from '../../src/services/compressBytes';

test.each([1, 100_000, 100_001, 160_000])('restores a body of %d bytes', async (length) => {
  const bytes = createRandom(length)
    .getBytes(length)
    .map((byte) => byte % 16);

  const compressed = await compressBytes(createFakeClock(), bytes);

  expect(gunzipSync(compressed).equals(bytes)).toBe(true);
});
