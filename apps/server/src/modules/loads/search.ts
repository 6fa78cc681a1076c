// Find Loads picks its page in memory, and reads only that page's rows from the database.
import {
  chordKm,
  daySpan,
  greatCircleKm,
  id,
  vehicleType,
  type FoundLoad,
  type Language,
  type LoadSearch,
  type Page,
  type Point,
} from '@freight-match/core';
import * as z from 'zod';
import { decodeCursor, toPage } from '../../http';
import type { Reading } from '../vehicles';
import type { OpenLoad } from './load-set';
import type { OpenLoads } from './open-loads';
import { withLoads } from './views';

/** A load's place in the results: its straight km from the search's point, and its id. */
const position = z.tuple([z.number().min(0), id]);
type Position = z.infer<typeof position>;

/** Nearest first, and newest first among equals, which without a point is all of them. */
const precedes = (km: number, loadId: string, [otherKm, otherId]: Position): boolean =>
  km < otherKm || (km === otherKm && loadId > otherId);

function filterOf({ loadType, date }: LoadSearch, now: Date): (load: OpenLoad) => boolean {
  const { from, until } = date ? daySpan(date) : { from: 0, until: Infinity };
  const begins = Math.max(from, now.getTime());
  return (load) =>
    load.pickupTo > begins && load.pickupFrom < until && (!loadType || load.loadType === loadType);
}

/** The page and one more, if there is one. */
function firstPositions(
  loads: OpenLoads,
  point: Point | null,
  search: LoadSearch,
  now: Date,
): Position[] {
  const after = decodeCursor(position, search.cursor);
  const matches = filterOf(search, now);
  const reachKm = chordKm(search.radius);
  const best: Position[] = [];
  const limitKm = (): number => best[search.limit]?.[0] ?? reachKm;

  function weigh(load: OpenLoad, km: number): void {
    const last = best[search.limit];
    if ((last && !precedes(km, load.id, last)) || !matches(load)) return;
    if (after && (load.id === after[1] || precedes(km, load.id, after))) return;
    const place = best.findLastIndex((other) => !precedes(km, load.id, other)) + 1;
    best.splice(place, 0, [km, load.id]);
    best.splice(search.limit + 1);
  }

  for (const type of search.vehicleType ? [search.vehicleType] : vehicleType.options)
    loads.needing(type).around(point, limitKm(), (load, km) => {
      weigh(load, km);
      return limitKm();
    });
  return best;
}

export async function searchLoads(
  reading: Reading,
  loads: OpenLoads,
  search: LoadSearch,
  language: Language,
): Promise<Page<FoundLoad>> {
  const { lat, lng } = search;
  const point = lat === undefined || lng === undefined ? null : { lat, lng };
  const page = toPage(firstPositions(loads, point, search, reading.now), search.limit, (at) => at);
  const picked = page.items.map(([, loadId]) => ({ loadId }));
  const items = (await withLoads(reading, picked, 'stranger', language))
    // One may have been taken between the two steps.
    .filter(({ load }) => load.status === 'open')
    .map(({ load }) => ({ ...load, distanceKm: point && greatCircleKm(point, load.origin) }));
  return { ...page, items };
}
