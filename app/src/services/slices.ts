import type { Clock } from '../ports/clock';

/** The number of points that are processed between two yields to the event loop. */
export const SLICE_LENGTH = 2000;

export async function forEachSlice<Item>(
  clock: Clock,
  items: Item[],
  processSlice: (slice: Item[]) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += SLICE_LENGTH) {
    processSlice(items.slice(start, start + SLICE_LENGTH));
    if (items.length > SLICE_LENGTH) {
      await clock.yieldToEventLoop();
    }
  }
}

/** Converts a long array without blocking the event loop. */
export async function convertInSlices<Input, Output>(
  clock: Clock,
  items: Input[],
  convertSlice: (slice: Input[]) => Output[],
): Promise<Output[]> {
  const output: Output[] = [];
  await forEachSlice(clock, items, (slice) => output.push(...convertSlice(slice)));
  return output;
}
