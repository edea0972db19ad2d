/** Receives the completed fraction of a task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

const BATCH_SIZE = 250;

/** Lets rendering and touches run. Awaiting a resolved promise alone would not. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Passes `items` to `processBatch` in order, keeping the screen responsive between batches. */
export async function processInBatches<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => void | Promise<void>,
  onProgress?: ProgressListener,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    if (start > 0) await yieldToEventLoop();
    const batch = items.slice(start, start + BATCH_SIZE);
    await processBatch(batch);
    onProgress?.((start + batch.length) / items.length);
  }
}
