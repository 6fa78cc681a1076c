import type { Point } from '@freight-match/core';
import KDBush from 'kdbush';
import { itemAt } from './files';

const KM_PER_DEGREE = 111.2;
/** True at 39° N, and within 5% from Hatay to Sinop: enough to tell which town is nearer. */
const KM_PER_DEGREE_EAST = 86.4;
const FIRST_RADIUS_KM = 20;
const LAST_RADIUS_KM = 160;

const flat = ({ lat, lng }: Point): [number, number] => [
  lng * KM_PER_DEGREE_EAST,
  lat * KM_PER_DEGREE,
];

/** Gives the `count` items nearest to a point, nearest first, or fewer in an empty region. */
export type Nearest<T> = (point: Point, count: number) => T[];

export function indexByPosition<T extends Point>(items: readonly T[]): Nearest<T> {
  const placed = items.map((item) => ({ item, at: flat(item) }));
  const tree = new KDBush(items.length);
  for (const { at } of placed) tree.add(...at);
  tree.finish();

  return (point, count) => {
    const [x, y] = flat(point);
    let found: number[] = [];
    for (let km = FIRST_RADIUS_KM; found.length < count && km <= LAST_RADIUS_KM; km *= 2)
      found = tree.within(x, y, km);
    return found
      .map((position) => {
        const { item, at } = itemAt(placed, position);
        return { item, squaredKm: (at[0] - x) ** 2 + (at[1] - y) ** 2 };
      })
      .sort((a, b) => a.squaredKm - b.squaredKm)
      .slice(0, count)
      .map(({ item }) => item);
  };
}
