const MAX_GROUP = 1000;

/** The result of an item that must wait for the next group. */
export const AGAIN = Symbol('again');

interface Waiting<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/**
 * Keeps one commit in flight. Whatever arrives meanwhile is the next group, so groups grow with
 * the load and nothing waits for a timer.
 */
export function groupCommit<Item, Result>(
  commit: (group: Item[]) => Promise<(Result | typeof AGAIN)[]>,
): (item: Item) => Promise<Result> {
  const queue: Waiting<Item, Result>[] = [];
  let isDraining = false;

  async function commitGroup(group: Waiting<Item, Result>[]): Promise<void> {
    try {
      const results = await commit(group.map(({ item }) => item));
      results.forEach((result, index) => result !== AGAIN && group[index]?.resolve(result));
      queue.unshift(...group.filter((_, index) => results[index] === AGAIN));
    } catch (error) {
      for (const { reject } of group) reject(error);
    }
  }

  async function drain(): Promise<void> {
    while (queue.length > 0) await commitGroup(queue.splice(0, MAX_GROUP));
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
