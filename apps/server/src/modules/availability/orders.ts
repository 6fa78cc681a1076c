// The three orders of a search. In each, the greater key comes first, and the newer post among equals.
import type { Match, VehicleOrder } from '@freight-match/core';
import { chordBetween, type Listing, type Spot } from './listings';

export type Position = readonly [key: number, id: string];

export const comesBefore = (key: number, id: string, other: Position): boolean =>
  key > other[0] || (key === other[0] && id > other[1]);

/** Everything comes after nothing. */
export const comesAfter = (key: number, id: string, other?: Position): boolean =>
  !other || key < other[0] || (key === other[0] && id < other[1]);

export const comparePositions = (a: Position, b: Position): number =>
  Number(comesAfter(...a, b)) - Number(comesBefore(...a, b));

export interface Order {
  /** The key at which a post is read. */
  keyOf: (listing: Listing, pickup: Spot) => number;
  /** No post that is at least this far, and has at most this room, has a greater key. */
  bestKey: (leastKm: number, maxKg: number) => number;
  /** For an order in which bookings can move a post back from where it is read: its real key. */
  keyOfMatch?: (match: Match) => number;
}

export const orders: Record<VehicleOrder, Order> = {
  nearest: {
    keyOf: (listing, pickup) => -chordBetween(listing, pickup),
    bestKey: (leastKm) => -leastKm,
  },
  capacity: {
    keyOf: ({ maxKg }) => maxKg,
    bestKey: (_, maxKg) => maxKg,
    keyOfMatch: ({ freeKg }) => freeKg,
  },
  newest: { keyOf: () => 0, bestKey: () => 0 },
};
