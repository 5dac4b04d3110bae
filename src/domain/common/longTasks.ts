export interface TaskOptions {
  /** Aborting makes the task reject. */
  signal?: AbortSignal;
  /** `progress` is between 0 and 1. */
  onProgress?: (progress: number) => void;
}

const ITEMS_PER_YIELD = 500;

/** Returns the options of a subtask that covers the progress from `start` to `end`. */
export function getSubtaskOptions(
  { signal, onProgress }: TaskOptions,
  start: number,
  end: number,
): TaskOptions {
  return {
    signal,
    onProgress: progress => onProgress?.(start + progress * (end - start)),
  };
}

/** Processes `items` in order, and yields to the event loop regularly so that touches and rendering continue. */
export async function processItems<Item>(
  items: readonly Item[],
  { signal, onProgress }: TaskOptions,
  processItem: (item: Item) => Promise<void> | void,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    if (index > 0 && index % ITEMS_PER_YIELD === 0) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
    }
    if (signal?.aborted) {
      throw new Error(`Task aborted at index ${index} of ${items.length}`);
    }
    await processItem(item);
    onProgress?.((index + 1) / items.length);
  }
}
