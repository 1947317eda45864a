import { delay } from 'es-toolkit/promise/delay';

const DEFAULT_SLICE_SIZE = 500;

/** `fraction` runs from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Maps the progress of one phase onto [`start`, `end`] of the whole task. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener {
  return fraction => onProgress?.(start + fraction * (end - start));
}

/** Yields to the event loop between slices, so that the screen can update. */
export async function mapSlices<Item, Result>(
  items: readonly Item[],
  mapSlice: (slice: Item[]) => Result | Promise<Result>,
  onProgress?: ProgressListener,
  sliceSize = DEFAULT_SLICE_SIZE,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += sliceSize) {
    const end = Math.min(start + sliceSize, items.length);
    results.push(await mapSlice(items.slice(start, end)));
    onProgress?.(end / items.length);
    if (items.length > sliceSize) {
      await delay(0);
    }
  }
  return results;
}
