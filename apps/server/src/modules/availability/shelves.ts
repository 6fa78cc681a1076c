// Listings sorted by map cell and by kind of vehicle, so that a search can skip most of them.
import type { Point } from '@freight-match/core';
import FlatQueue from 'flatqueue';
import type { Listing } from './listings';

/** Fewer than anywhere in or near Türkiye, so that no distance is overstated. */
const KM_A_DEGREE = { lat: 110, lng: 75 };

export interface Shelf {
  /** Never lowered, so it is only a bound. */
  maxKg: number;
  /** In order of id, which is that of age. */
  listings: Listing[];
}

/** By the number of their kind of vehicle. */
export type CellShelves = (Shelf | undefined)[];

interface Cell extends Point {
  shelves: CellShelves;
}

/** The first index at which a test holds, given that it then holds to the end. */
export function firstWhere<Item>(items: readonly Item[], holds: (item: Item) => boolean): number {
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

export function takeOff(shelf: Shelf, id: string): void {
  shelf.listings.splice(placeOn(shelf, id), 1);
}

export class Shelves {
  private readonly cells: Cell[] = [];
  private readonly cellsByName = new Map<string, Cell>();

  constructor(private readonly cellDegrees: number) {}

  put(listing: Listing, { lat, lng }: Point, kindNumber: number): Shelf {
    const { shelves } = this.cellAt(this.snap(lat), this.snap(lng));
    const shelf = (shelves[kindNumber] ??= { maxKg: 0, listings: [] });
    shelf.maxKg = Math.max(shelf.maxKg, listing.maxKg);
    shelf.listings.splice(placeOn(shelf, listing.id), 0, listing);
    return shelf;
  }

  /** Each cell's shelves, by the least km that a post on them can be from the point. */
  around(point: Point, km: number): FlatQueue<CellShelves> {
    const gap = (degrees: number): number => Math.max(0, Math.abs(degrees) - this.cellDegrees / 2);
    const queue = new FlatQueue<CellShelves>();
    for (const { lat, lng, shelves } of this.cells) {
      const north = gap(lat - point.lat) * KM_A_DEGREE.lat;
      const east = gap(lng - point.lng) * KM_A_DEGREE.lng;
      const leastKm = Math.sqrt(north * north + east * east);
      if (leastKm <= km) queue.push(shelves, leastKm);
    }
    return queue;
  }

  private snap(degrees: number): number {
    return Math.round(degrees / this.cellDegrees) * this.cellDegrees;
  }

  private cellAt(lat: number, lng: number): Cell {
    const name = `${lat},${lng}`;
    const known = this.cellsByName.get(name);
    if (known) return known;
    const cell: Cell = { lat, lng, shelves: [] };
    this.cellsByName.set(name, cell);
    this.cells.push(cell);
    return cell;
  }
}
