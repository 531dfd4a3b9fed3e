const CONCURRENT_PAGE_COUNT = 2;

export async function forEachConcurrently<Item>(
  items: Item[],
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  // The workers share one iterator, so each item is taken once.
  const iterator = items.values();
  async function processRemainingItems(): Promise<void> {
    for (const item of iterator) {
      await processItem(item);
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_PAGE_COUNT }, processRemainingItems));
}
