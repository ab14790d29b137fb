import { splitIntoChunks } from '../collections';
import { CHUNK_ROW_COUNT } from './limits';

/** Called between chunks of a long computation. Rejecting cancels the computation. */
export type YieldControl = () => Promise<void>;

export async function mapInChunks<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
  yieldControl: YieldControl,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const chunk of splitIntoChunks(items, CHUNK_ROW_COUNT)) {
    results.push(...chunk.map(item => mapItem(item)));
    await yieldControl();
  }
  return results;
}
