// The open posts in memory. A search skips each cell, each shelf and the rest of each shelf on
// which nothing could beat the worst of what it has already found.
import type { Demand, VehicleOrder, VehicleType } from '@freight-match/core';
import type { Copy } from '../../mirror';
import { listingOf, sieveOf, type Kind, type ListedRow, type Listing } from './listings';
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

interface NumberedKind extends Kind {
  number: number;
  /** The most that any post of the kind has had free. */
  maxKg: number;
}

export class PostIndex implements Copy<ListedRow> {
  /** Nearest first can stop after a few cells, so they are small. The other orders visit all. */
  private readonly fine = new Shelves(1 / 8);
  private readonly coarse = new Shelves(1);
  private readonly shelvesOf = new Map<string, [Shelf, Shelf]>();
  private readonly kinds: NumberedKind[] = [];

  add(row: ListedRow): void {
    const listing = listingOf(row);
    const { type, body } = row;
    let kind = this.kinds.find((each) => each.type === type && each.body === body);
    if (!kind) this.kinds.push((kind = { type, body, maxKg: 0, number: this.kinds.length }));
    kind.maxKg = Math.max(kind.maxKg, listing.maxKg);
    this.shelvesOf.set(row.id, [
      this.fine.put(listing, row, kind.number),
      this.coarse.put(listing, row, kind.number),
    ]);
  }

  remove(id: string): void {
    for (const shelf of this.shelvesOf.get(id) ?? []) takeOff(shelf, id);
    this.shelvesOf.delete(id);
  }

  /** The next posts that might match, in order. Fewer than `size` means that there are no more. */
  next({ demand, slackKm, order, pageEnd, after, size }: Lookup): Position[] {
    const sieve = sieveOf(demand, slackKm);
    const { keyOf, bestKey, keyOfMatch } = orders[order];
    const { weightKg = 0 } = demand;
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

    function search(shelf: Shelf, type: VehicleType, leastKm: number): void {
      const bound = bestKey(leastKm, shelf.maxKg);
      if (bound < worst[0] || shelf.maxKg < weightKg) return;
      for (let at = shelf.listings.length - 1; at >= 0; at--) {
        const listing = shelf.listings[at];
        if (!listing || !comesBefore(bound, listing.id, worst)) return;
        if (sieve.passesQuickly(listing, leastKm)) consider(listing, type);
      }
    }

    const kinds = this.kinds
      .filter((kind) => kind.maxKg >= weightKg && sieve.passesKind(kind))
      .sort((a, b) => b.maxKg - a.maxKg);
    if (kinds.length === 0) return [];
    const shelves = order === 'nearest' ? this.fine : this.coarse;
    const cells = shelves.around(demand.pickup, sieve.farthest);
    for (;;) {
      const leastKm = cells.peekValue() ?? Infinity;
      const cell = cells.pop();
      if (!cell || bestKey(leastKm, Infinity) < worst[0]) return best;
      for (const { number, type, maxKg } of kinds) {
        const shelf = bestKey(leastKm, maxKg) >= worst[0] && cell[number];
        if (shelf) search(shelf, type, leastKm);
      }
    }
  }
}
