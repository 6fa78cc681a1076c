// The open posts, shelved by map cell and kind of vehicle. A search skips each shelf, and the rest
// of each shelf, on which nothing could beat the worst of what it has already found.
import type { Demand, Point, VehicleOrder } from '@freight-match/core';
import type { Copy } from '../../mirror';
import {
  chordBetween,
  listingOf,
  sieveOf,
  spotOf,
  type Kind,
  type ListedRow,
  type Listing,
  type Sieve,
  type Spot,
} from './listings';
import { comesBefore, orders, type Position } from './orders';

const CELLS_A_DEGREE = 4;
/** From a cell's centre to its corners, at the equator, where that is farthest. */
const CELL_RADIUS_KM = 80 / CELLS_A_DEGREE;

interface Shelf extends Kind {
  /** Never lowered, so it is only a bound. */
  maxKg: number;
  /** In order of id, which is that of age. */
  listings: Listing[];
}

interface Cell extends Spot {
  shelves: Shelf[];
}

export interface Lookup {
  demand: Demand;
  /** Widens every circle, and the greatest distance. */
  slackKm?: number;
  order: VehicleOrder;
  /** The end of the page before. A booked post read before it may still belong after it. */
  pageEnd?: Position;
  /** The end of the batch before. */
  after?: Position;
  size: number;
}

/** The first index at which a test holds, given that it then holds to the end. */
function firstWhere<Item>(items: readonly Item[], holds: (item: Item) => boolean): number {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (holds(items[middle] as Item)) high = middle;
    else low = middle + 1;
  }
  return low;
}

const placeOn = ({ listings }: Shelf, id: string): number =>
  firstWhere(listings, (listing) => listing.id >= id);

export class PostIndex implements Copy<ListedRow> {
  private readonly cells = new Map<string, Cell>();
  private readonly shelfOf = new Map<string, Shelf>();

  add(row: ListedRow): void {
    const { id, type, body, maxKg } = row;
    const { shelves } = this.cellAt(row);
    let shelf = shelves.find((each) => each.type === type && each.body === body);
    if (!shelf) shelves.push((shelf = { type, body, maxKg, listings: [] }));
    shelf.maxKg = Math.max(shelf.maxKg, maxKg);
    shelf.listings.splice(placeOn(shelf, id), 0, listingOf(row));
    this.shelfOf.set(id, shelf);
  }

  remove(id: string): void {
    const shelf = this.shelfOf.get(id);
    shelf?.listings.splice(placeOn(shelf, id), 1);
    this.shelfOf.delete(id);
  }

  /** The next posts that might match, in order. Fewer than `size` means that there are no more. */
  next({ demand, slackKm, order, pageEnd, after, size }: Lookup): Position[] {
    const sieve = sieveOf(demand, slackKm);
    const { keyOf, bestKey, keyOfMatch } = orders[order];
    const best: Position[] = [];
    const makesTheCut = (key: number, id: string): boolean => {
      const worst = best[size - 1];
      return !worst || comesBefore(key, id, worst);
    };

    function take(listing: Listing, { type }: Shelf): void {
      const { id, booked } = listing;
      const key = keyOf(listing, sieve.pickup);
      const isPast = (end?: Position): boolean => !end || comesBefore(end[0], end[1], [key, id]);
      if (!makesTheCut(key, id) || !isPast(after)) return;
      if (!(isPast(pageEnd) || (booked && keyOfMatch)) || !sieve.passes(listing, type)) return;
      const place = firstWhere(best, (other) => comesBefore(key, id, other));
      best.splice(place, 0, [key, id]);
      best.splice(size);
    }

    for (const { shelves, leastKm } of this.cellsInReach(sieve))
      for (const shelf of shelves) {
        const bound = bestKey(leastKm, shelf.maxKg);
        if (bound < (best[size - 1]?.[0] ?? bound) || !sieve.passesKind(shelf, shelf.maxKg))
          continue;
        for (let at = shelf.listings.length - 1; ; at--) {
          const listing = shelf.listings[at];
          if (!listing || !makesTheCut(bound, listing.id)) break;
          take(listing, shelf);
        }
      }
    return best;
  }

  private cellAt(point: Point): Cell {
    const snap = (degrees: number): number => Math.round(degrees * CELLS_A_DEGREE) / CELLS_A_DEGREE;
    const centre = { lat: snap(point.lat), lng: snap(point.lng) };
    const name = `${centre.lat},${centre.lng}`;
    const cell = this.cells.get(name) ?? { ...spotOf(centre), shelves: [] };
    this.cells.set(name, cell);
    return cell;
  }

  /** Nearest first, each with the least distance that a post in it can have. */
  private cellsInReach({ pickup, farthest }: Sieve): { shelves: Shelf[]; leastKm: number }[] {
    const reached = [];
    for (const cell of this.cells.values()) {
      const leastKm = chordBetween(cell, pickup) - CELL_RADIUS_KM;
      if (leastKm <= farthest) reached.push({ shelves: cell.shelves, leastKm });
    }
    return reached.sort((a, b) => a.leastKm - b.leastKm);
  }
}
