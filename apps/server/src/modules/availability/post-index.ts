// The open posts in memory. A search skips each cell, each shelf and the rest of each shelf on
// which nothing could beat the worst of what it has already found.
import type { Demand, VehicleOrder, VehicleType } from '@freight-match/core';
import type { Copy } from '../../mirror';
import { listingOf, sieveOf, type ListedRow, type Listing } from './listings';
import { comesAfter, comesBefore, orders, type Position } from './orders';
import { firstWhere, Shelves, takeOff, type Shelf } from './shelves';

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

export class PostIndex implements Copy<ListedRow> {
  /** Nearest first can stop after a few cells, so they are small. The other orders visit all. */
  private readonly fine = new Shelves(1 / 8);
  private readonly coarse = new Shelves(1);
  private readonly shelvesOf = new Map<string, [Shelf, Shelf]>();

  add(row: ListedRow): void {
    const listing = listingOf(row);
    this.shelvesOf.set(row.id, [this.fine.put(listing, row), this.coarse.put(listing, row)]);
  }

  remove(id: string): void {
    for (const shelf of this.shelvesOf.get(id) ?? []) takeOff(shelf, id);
    this.shelvesOf.delete(id);
  }

  /** The next posts that might match, in order. Fewer than `size` means that there are no more. */
  next({ demand, slackKm, order, pageEnd, after, size }: Lookup): Position[] {
    const sieve = sieveOf(demand, slackKm);
    const { keyOf, bestKey, keyOfMatch } = orders[order];
    const best: Position[] = [];
    let worst: Position = [-Infinity, ''];

    function consider(listing: Listing, type: VehicleType): void {
      const { id, booked } = listing;
      const key = keyOf(listing, sieve.pickup);
      const isWanted =
        comesBefore(key, id, worst) &&
        comesAfter(key, id, after) &&
        (comesAfter(key, id, pageEnd) || (booked && keyOfMatch)) &&
        sieve.passes(listing, type);
      if (!isWanted) return;
      const place = firstWhere(best, (other) => comesBefore(key, id, other));
      best.splice(place, 0, [key, id]);
      if (best.length > size) best.pop();
      worst = best[size - 1] ?? worst;
    }

    function search(shelf: Shelf, leastKm: number): void {
      const bound = bestKey(leastKm, shelf.maxKg);
      if (bound < worst[0] || !sieve.passesKind(shelf, shelf.maxKg)) return;
      for (let at = shelf.listings.length - 1; at >= 0; at--) {
        const listing = shelf.listings[at];
        if (!listing || !comesBefore(bound, listing.id, worst)) return;
        if (sieve.passesQuickly(listing, leastKm)) consider(listing, shelf.type);
      }
    }

    const shelves = order === 'nearest' ? this.fine : this.coarse;
    const cells = shelves.around(demand.pickup, sieve.farthest);
    for (;;) {
      const [leastKm, cell] = [cells.peekValue() ?? Infinity, cells.pop()];
      if (!cell || bestKey(leastKm, Infinity) < worst[0]) return best;
      for (const shelf of cell) search(shelf, leastKm);
    }
  }
}
