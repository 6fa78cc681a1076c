import { setImmediate as nextTurn } from 'node:timers/promises';

const LONGEST_TURN_MS = 8;
/** Few enough that the embedded database's one connection is soon free for others. */
const SLICE_SIZE = 200;

/** As `map`, but other requests are served meanwhile. */
export async function pacedMap<Item, Result>(
  items: readonly Item[],
  work: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let since = performance.now();
  for (const item of items) {
    results.push(work(item));
    if (performance.now() - since < LONGEST_TURN_MS) continue;
    await nextTurn();
    since = performance.now();
  }
  return results;
}

export function* slicesOf<Item>(items: Item[]): Generator<Item[]> {
  for (let from = 0; from < items.length; from += SLICE_SIZE)
    yield items.slice(from, from + SLICE_SIZE);
}
