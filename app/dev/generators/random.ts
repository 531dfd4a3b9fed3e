import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

const UINT32_RANGE = 2 ** 32;

export type Random = ReturnType<typeof createRandom>;

/** The same `seed` gives the same sequence on every platform. */
export function createRandom(seed: number) {
  const generator = xoroshiro128plus(seed);
  // The first values of the sequence are nearly equal for small seeds.
  generator.unsafeJump?.();
  const getInteger = (min: number, max: number) =>
    unsafeUniformIntDistribution(min, max, generator);
  return {
    getNumber: (min: number, max: number): number =>
      min + ((max - min) * getInteger(0, UINT32_RANGE - 1)) / UINT32_RANGE,
    getBytes: (byteCount: number): Uint8Array =>
      Uint8Array.from({ length: byteCount }, () => getInteger(0, 255)),
  };
}
