// The matching rules of Find Vehicles. Searches, counts, invites and alerts all ask `matchOf`.
import { greatCircleKm, type Point } from '../places';
import { addDays, DAY_MS, daySpan, epochMs, MINUTE_MS, type Moment, type Span } from '../time';
import {
  holdsDuring,
  misfits,
  peakUsage,
  remainder,
  spanOfHold,
  spanOfLoad,
  type FitLoad,
  type FitVehicle,
  type Hold,
  type LoadType,
  type VehicleBody,
  type VehicleType,
} from '../vehicles';
import { goesThatWay, type Direction } from './direction';
import type { LoadChoice } from './post';

/** A post with its vehicle. */
export interface Supply {
  areaCenter: Point;
  radiusKm: number;
  date: string;
  dateTo: string;
  loadType: LoadChoice;
  freeCapacityKg: number;
  freeVolumeM3: number | null;
  destinationProvinceCodes: readonly number[];
  postedAt: Moment;
  repostedAt: Moment | null;
  statedAt: Moment;
  vehicle: FitVehicle;
}

type Trip = Pick<FitLoad, 'pickupTo' | 'durationMin'>;

/** What a cargo owner looks for. Whatever is left out is not asked for. */
export interface Demand {
  pickup: Point;
  /** The searched day, or the first and last days of a load's pickup window. */
  date: string;
  dateTo: string;
  /** A load's own timing. Without it, capacity is counted over the whole of `date`. */
  trip?: Trip;
  loadType: LoadChoice;
  weightKg?: number;
  volumeM3?: number;
  vehicleType?: VehicleType;
  bodies: readonly VehicleBody[];
  maxDistanceKm?: number;
  direction?: Direction;
}

export interface Room {
  freeKg: number;
  /** Null when neither the vehicle nor the post states a volume. */
  freeM3: number | null;
}

export interface Balance extends Room {
  bookedKg: number;
}

export interface Match extends Room {
  distanceKm: number;
  canTake: LoadType[];
}

export const loadTypesOf = (choice: LoadChoice): LoadType[] =>
  choice === 'both' ? ['full', 'partial'] : [choice];

/** Whether the carrier already had a booking when they said where and when the vehicle is free. */
export const postedAfter = ({ postedAt, repostedAt }: Supply, acceptedAt: Moment): boolean =>
  epochMs(repostedAt ?? postedAt) > epochMs(acceptedAt);

type When = Pick<Demand, 'date' | 'trip'>;

/** The time for which a vehicle is wanted, and the holds that count against it. */
interface Slot {
  trip: Trip;
  span: Span;
  holds: Hold[];
}

function slotOf(supply: Supply, when: When): Slot {
  const trip = when.trip ?? { pickupTo: daySpan(when.date).from, durationMin: DAY_MS / MINUTE_MS };
  const span = spanOfLoad(trip);
  // A carrier who posts for the day on which a known trip ends is after the return load.
  const counts = (hold: Hold): boolean =>
    when.trip !== undefined ||
    !postedAfter(supply, hold.acceptedAt) ||
    spanOfHold(hold).until > span.until;
  return { trip, span, holds: holdsDuring(supply.vehicle.holds, span).filter(counts) };
}

const sinceStated = ({ statedAt }: Supply, holds: readonly Hold[]): Hold[] =>
  holds.filter((hold) => epochMs(hold.acceptedAt) >= epochMs(statedAt));

function roomIn(supply: Supply, { span, holds }: Omit<Slot, 'trip'>): Room {
  if (holds.some((hold) => hold.loadType === 'full')) return { freeKg: 0, freeM3: 0 };

  const used = peakUsage(holds, span);
  const usedSince = peakUsage(sinceStated(supply, holds), span);
  const freeM3 = Math.min(
    remainder(supply.vehicle.volumeM3 ?? Infinity, used.m3),
    remainder(supply.freeVolumeM3 ?? Infinity, usedSince.m3),
  );
  return {
    freeKg: Math.min(
      remainder(supply.vehicle.capacityKg, used.kg),
      remainder(supply.freeCapacityKg, usedSince.kg),
    ),
    freeM3: freeM3 === Infinity ? null : freeM3,
  };
}

/** What is really left: the smaller of what the vehicle has, and what remains of the post. */
export const roomOf = (supply: Supply, when: When): Room => roomIn(supply, slotOf(supply, when));

/** The post's days on which a search by day finds no room. */
export function fullDaysOf(supply: Supply): string[] {
  const days: string[] = [];
  if (supply.vehicle.holds.length === 0) return days;
  for (let date = supply.date; date <= supply.dateTo; date = addDays(date, 1))
    if (roomOf(supply, { date }).freeKg === 0) days.push(date);
  return days;
}

/** What was booked on a post's days since its room was stated, at the peak, and what that leaves. */
export function balanceOf(supply: Supply): Balance {
  const span = { from: daySpan(supply.date).from, until: daySpan(supply.dateTo).until };
  const holds = sinceStated(supply, holdsDuring(supply.vehicle.holds, span));
  return { ...roomIn(supply, { span, holds }), bookedKg: peakUsage(holds, span).kg };
}

export function matchOf(supply: Supply, demand: Demand): Match | null {
  const { weightKg = 0, volumeM3 = 0, maxDistanceKm = Infinity } = demand;
  if (supply.date > demand.dateTo || supply.dateTo < demand.date) return null;

  const distanceKm = greatCircleKm(demand.pickup, supply.areaCenter);
  if (distanceKm > Math.min(supply.radiusKm, maxDistanceKm)) return null;

  const slot = slotOf(supply, demand);
  const room = roomIn(supply, slot);
  if (room.freeKg === 0 || room.freeKg < weightKg || (room.freeM3 ?? Infinity) < volumeM3)
    return null;

  const vehicle = { ...supply.vehicle, holds: slot.holds };
  const cargo = {
    pickupTo: slot.trip.pickupTo,
    durationMin: slot.trip.durationMin,
    weightKg,
    volumeM3,
    vehicleType: demand.vehicleType ?? vehicle.type,
    bodies: demand.bodies,
  };
  const canTake = loadTypesOf(demand.loadType).filter(
    (loadType) =>
      loadTypesOf(supply.loadType).includes(loadType) &&
      misfits(vehicle, { loadType, ...cargo }).length === 0 &&
      goesThatWay(supply.destinationProvinceCodes, demand.direction, loadType, vehicle.type),
  );
  return canTake.length > 0 ? { distanceKm, canTake, ...room } : null;
}
