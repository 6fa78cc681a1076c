interface Dated {
  id: string;
  createdAt: string;
}

interface Pages<Item> {
  items: Item[];
  hasMore: boolean;
}

const newestFirst = (a: Dated, b: Dated): number =>
  Date.parse(b.createdAt) - Date.parse(a.createdAt) || (a.id < b.id ? 1 : -1);

/**
 * Joins lists that are each newest first. It stops where one of them runs out of fetched pages, or
 * that list's next page would push its rows in above those already on the screen.
 */
export function mergeNewestFirst<Item extends Dated>(lists: Pages<Item>[]): Item[] {
  const edges = lists.flatMap(({ items, hasMore }) => (hasMore ? items.slice(-1) : []));
  const merged = lists.flatMap(({ items }) => items).sort(newestFirst);
  const edge = merged.findIndex((item) => edges.includes(item));
  return edge < 0 ? merged : merged.slice(0, edge + 1);
}
