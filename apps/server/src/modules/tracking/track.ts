import {
  greatCircleKm,
  MINUTE_MS,
  minutesWithRests,
  rested,
  type LivePosition,
  type Point,
} from '@freight-match/core';
import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database, Db } from '../../db';
import type { Progress, TripPlan } from '../../db/tables/tracking';
import type { Tx } from '../../services';
import type { Departure } from '../accounts';
import type { LoadRow } from '../loads';
import type { ShipmentRow } from '../shipments';

export type Track = Selectable<Database['tracks']>;

/** Near the drop, or for a trip that ends where it began, the ratio would run away. */
const MAX_WINDING = 10;

export function windingOf(roadKm: number, from: Point, drop: Point): number {
  const straightKm = greatCircleKm(from, drop);
  return roadKm >= straightKm * MAX_WINDING ? MAX_WINDING : roadKm / straightKm;
}

/** Plain arithmetic, so that every fix can have an ETA without waiting for the router. */
export const kmLeft = ({ plan, winding }: Pick<Track, 'plan' | 'winding'>, from: Point): number =>
  greatCircleKm(from, plan.drop) * winding;

export function livePositionOf(
  track: Pick<Track, 'shipmentId' | 'plan' | 'winding' | 'progress'>,
): LivePosition | null {
  const { latest, duty } = track.progress;
  if (!latest) return null;
  const { distanceKm, durationMin, vehicleType } = track.plan;
  const km = kmLeft(track, latest);
  const driveMin = (km * durationMin) / Math.max(distanceKm, 1);
  return {
    shipmentId: track.shipmentId,
    lat: latest.lat,
    lng: latest.lng,
    speedKmh: latest.speedKmh,
    heading: latest.heading,
    at: new Date(latest.at).toISOString(),
    kmLeft: Math.round(km * 10) / 10,
    etaAt: new Date(
      latest.at + minutesWithRests(driveMin, vehicleType, duty) * MINUTE_MS,
    ).toISOString(),
  };
}

export function readTracks(db: Db, shipmentIds: string[]): Promise<Track[]> {
  return db
    .selectFrom('tracks')
    .selectAll()
    .where(sql<boolean>`shipment_id = any(${shipmentIds})`)
    .execute();
}

export async function readLivePosition(db: Db, shipmentId: string): Promise<LivePosition | null> {
  const [track] = await readTracks(db, [shipmentId]);
  return track ? livePositionOf(track) : null;
}

interface Departing {
  shipment: Pick<ShipmentRow, 'id' | 'carrierId' | 'companyId' | 'distanceKm' | 'durationMin'>;
  load: Pick<LoadRow, 'vehicleType' | 'origin' | 'destination'>;
}

export function trackOf(
  { shipment, load }: Departing,
  startedAt: Date,
): Insertable<Database['tracks']> {
  const { id: shipmentId, carrierId, companyId, distanceKm, durationMin } = shipment;
  const drop = { lat: load.destination.lat, lng: load.destination.lng };
  const plan: TripPlan = { drop, vehicleType: load.vehicleType, distanceKm, durationMin };
  const progress: Progress = {
    latest: null,
    doubted: [],
    duty: rested,
    clockOffsetMs: 0,
    reviewedAt: 0,
  };
  return {
    shipmentId,
    carrierId,
    companyId,
    plan: JSON.stringify(plan),
    progress: JSON.stringify(progress),
    winding: windingOf(distanceKm, load.origin, drop),
    startedAt,
    lastSeenAt: startedAt,
  };
}

export async function openTrack(tx: Tx, { shipment, load }: Departing): Promise<void> {
  await tx.db.insertInto('tracks').values(trackOf({ shipment, load }, tx.now)).execute();
  const plannedMin = minutesWithRests(shipment.durationMin, load.vehicleType);
  const etaAt = new Date(tx.now.getTime() + plannedMin * MINUTE_MS);
  await tx.db.updateTable('shipments').set({ etaAt }).where('id', '=', shipment.id).execute();
}

export async function closeTrack(tx: Tx, shipmentId: string): Promise<void> {
  await tx.db
    .updateTable('tracks')
    .set((eb) => ({ endedAt: tx.now, version: eb('version', '+', 1) }))
    .where('shipmentId', '=', shipmentId)
    .execute();
}

/** A driver's positions go with their account, and a company's with its last member. */
export async function eraseTracks(
  tx: Tx,
  { userId, companyId, lastMember }: Departure,
): Promise<void> {
  await tx.db
    .deleteFrom('tracks')
    .where((eb) => eb('carrierId', '=', userId).or('companyId', '=', lastMember ? companyId : null))
    .execute();
}
