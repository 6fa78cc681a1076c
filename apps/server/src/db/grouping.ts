const MAX_GROUP = 1000;

/** The result of an item that must wait for the next group. */
export const AGAIN = Symbol('again');

interface Waiting<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/**
 * Lets many callers share one query or commit. One group is in flight, and whatever arrives
 * meanwhile is the next, so groups grow with the load and nothing waits for a timer.
 */
export function inGroups<Item, Result>(
  run: (group: Item[]) => Promise<(Result | typeof AGAIN)[]>,
): (item: Item) => Promise<Result> {
  const queue: Waiting<Item, Result>[] = [];
  let isDraining = false;

  async function runGroup(group: Waiting<Item, Result>[]): Promise<void> {
    try {
      const results = await run(group.map(({ item }) => item));
      results.forEach((result, index) => result !== AGAIN && group[index]?.resolve(result));
      queue.unshift(...group.filter((_, index) => results[index] === AGAIN));
    } catch (error) {
      for (const { reject } of group) reject(error);
    }
  }

  async function drain(): Promise<void> {
    while (queue.length > 0) await runGroup(queue.splice(0, MAX_GROUP));
    isDraining = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (isDraining) return;
      isDraining = true;
      setImmediate(() => void drain());
    });
}
