// What is known of a post without asking the database: enough to tell that it cannot match.
import {
  chordKm,
  DAY_MS,
  goesThatWay,
  inSpace,
  loadTypesOf,
  MAX_AREA_KM,
  remainder,
  type Demand,
  type LoadChoice,
  type Point,
  type VehicleBody,
  type VehicleType,
} from '@freight-match/core';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Db } from '../../db';
import { isActiveShipment } from '../vehicles';
import { isOpenPost } from './supply';

export interface Kind {
  type: VehicleType;
  body: VehicleBody | null;
}

export interface ListedRow extends Point, Kind {
  id: string;
  radiusKm: number;
  date: string;
  dateTo: string;
  loadType: LoadChoice;
  destinationProvinceCodes: number[];
  /** The most that the post could have free, which is what it has unless it is `booked`. */
  maxKg: number;
  capacityKg: number;
  maxM3: number | null;
  booked: boolean;
}

export const listedRows = (db: Db): SelectQueryBuilder<Database, 'availability', ListedRow> =>
  db
    .selectFrom('availability')
    .innerJoin('vehicles', 'vehicles.id', 'vehicleId')
    .where(isOpenPost)
    .select(['availability.id', 'lat', 'lng', 'radiusKm', 'date', 'dateTo', 'loadType'])
    .select(['destinationProvinceCodes', 'vehicles.type', 'vehicles.body', 'vehicles.capacityKg'])
    .select([
      sql<number>`least(capacity_kg, free_capacity_kg)`.as('maxKg'),
      sql<number | null>`least(volume_m3, free_volume_m3)`.as('maxM3'),
      // The offset keeps the planner from reading every active shipment for each page of posts.
      sql<boolean>`exists (
        select from shipments where shipments.vehicle_id = vehicles.id and ${isActiveShipment} offset 0
      )`.as('booked'),
    ]);

/** A point in space, in km from the earth's centre. */
export interface Spot {
  x: number;
  y: number;
  z: number;
}

function spotOf(point: Point): Spot {
  const [x, y, z] = inSpace(point);
  return { x, y, z };
}

/** The straight line, which orders as the great circle does and is never longer. */
export const chordBetween = (a: Spot, b: Spot): number =>
  Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2 + (a.z - b.z) ** 2);

/** Flat and numeric where it can be, since there may be a million of them. */
export interface Listing
  extends Spot, Pick<ListedRow, 'id' | 'radiusKm' | 'maxKg' | 'capacityKg' | 'booked'> {
  firstDay: number;
  lastDay: number;
  maxM3: number | null;
  takes: Record<'full' | 'partial', boolean>;
  destinations: readonly number[];
}

const ANYWHERE: readonly number[] = [];
const TAKES: Record<LoadChoice, Listing['takes']> = {
  full: { full: true, partial: false },
  partial: { full: false, partial: true },
  both: { full: true, partial: true },
};

const dayNumber = (day: string): number => Math.round(Date.parse(day) / DAY_MS);

export function listingOf(row: ListedRow): Listing {
  const { x, y, z } = spotOf(row);
  const { id, radiusKm, capacityKg, maxM3, booked, destinationProvinceCodes: codes } = row;
  return {
    id,
    x,
    y,
    z,
    radiusKm,
    firstDay: dayNumber(row.date),
    lastDay: dayNumber(row.dateTo),
    // Rounded as a match's free kg is, since a page's end is stated in those.
    maxKg: remainder(row.maxKg, 0),
    capacityKg,
    maxM3,
    booked,
    takes: TAKES[row.loadType],
    destinations: codes.length > 0 ? codes.slice() : ANYWHERE,
  };
}

/** It may let too much through, but never too little: the rules in core decide. */
export interface Sieve {
  pickup: Spot;
  /** No post farther than this straight line passes. */
  farthest: number;
  passesKind: (kind: Kind) => boolean;
  /** The tests that need only the listing's own numbers. */
  passesQuickly: (listing: Listing, leastKm: number) => boolean;
  /** The rest of them. */
  passes: (listing: Listing, type: VehicleType) => boolean;
}

/** Keeps rounding from turning away a post that lies just on the limit. */
const MARGIN_KM = 0.001;

export function sieveOf(demand: Demand, slackKm = 0): Sieve {
  const { vehicleType, bodies, weightKg = 0, volumeM3 = 0, maxDistanceKm = MAX_AREA_KM } = demand;
  const pickup = spotOf(demand.pickup);
  const slack = slackKm + MARGIN_KM;
  const farthest = chordKm(Math.min(maxDistanceKm, MAX_AREA_KM) + slack);
  const [firstDay, lastDay] = [dayNumber(demand.date), dayNumber(demand.dateTo)];
  const loadTypes = loadTypesOf(demand.loadType);
  return {
    pickup,
    farthest,
    passesKind: ({ type, body }) =>
      type === (vehicleType ?? type) &&
      (bodies.length === 0 || (body !== null && bodies.includes(body))),
    passesQuickly: (listing, leastKm) =>
      listing.firstDay <= lastDay &&
      listing.lastDay >= firstDay &&
      listing.maxKg >= weightKg &&
      listing.radiusKm + slack >= leastKm,
    passes: (listing, type) =>
      (listing.maxM3 ?? Infinity) >= volumeM3 &&
      chordBetween(listing, pickup) <= Math.min(listing.radiusKm + slack, farthest) &&
      loadTypes.some(
        (loadType) =>
          listing.takes[loadType] &&
          (loadType === 'full' || weightKg < listing.capacityKg) &&
          goesThatWay(listing.destinations, demand.direction, loadType, type),
      ),
  };
}
