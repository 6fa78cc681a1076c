// How posts follow what happens to their days, their vehicles and their owners.
import {
  dayOf,
  greatCircleKm,
  postedAfter,
  type PostStatus,
  type Vehicle,
} from '@freight-match/core';
import { sql, type Expression, type SqlBool } from 'kysely';
import { noteChanges } from '../../mirror';
import type { Services, Tx } from '../../services';
import type { ShipmentChange } from '../shipments';
import { toHolds } from '../vehicles';
import { alertOfChanges, withholdAlert } from './alerts';
import { isOpenPost, openPostsOf } from './supply';

const EXPIRY_BATCH = 2000;

/** Gives how many it ended. */
async function endPosts(tx: Tx, which: Expression<SqlBool>, status: PostStatus): Promise<number> {
  const ended = await tx.db
    .updateTable('availability')
    .set({ status })
    .where(isOpenPost)
    .where(which)
    .returning('id')
    .execute();
  await noteChanges(tx, 'availability', ended);
  return ended.length;
}

const ofVehicle = (id: string): Expression<SqlBool> => sql`vehicle_id = ${id}`;

export async function expirePast({ db, clock, transact }: Services): Promise<void> {
  const today = dayOf(clock());
  const batch = sql<SqlBool>`id = any(array(
    select id from availability where ${isOpenPost} and date_to < ${today}
    limit ${EXPIRY_BATCH} for no key update skip locked
  ))`;
  const expireBatch = (tx: Tx): Promise<number> => endPosts(tx, batch, 'expired');
  while ((await transact(expireBatch)) === EXPIRY_BATCH);
  await db.deleteFrom('savedSearches').where('date', '<', today).execute();
}

/** An edited vehicle may suit searches that it did not. */
export async function followVehicle(tx: Tx, previous: Vehicle): Promise<void> {
  const posts = await openPostsOf(tx, [previous.id]);
  await alertOfChanges(
    tx,
    posts.map((post) => ({ ...post, vehicle: previous })),
  );
  await noteChanges(tx, 'availability', posts);
}

export const withdrawPostsOf = (tx: Tx, vehicleId: string): Promise<number> =>
  endPosts(tx, ofVehicle(vehicleId), 'withdrawn');

/** The index knows which vehicles are booked. */
export async function followBooking(tx: Tx, { shipment }: ShipmentChange): Promise<void> {
  await noteChanges(tx, 'availability', await openPostsOf(tx, [shipment.vehicleId]));
}

/** A cancellation or a delivery gives back room that others may be waiting for. */
export async function followRelease(tx: Tx, { shipment, load }: ShipmentChange): Promise<void> {
  const { loadType, weightKg, volumeM3, durationMin } = load;
  const ended = toHolds(
    [
      {
        loadType,
        weightKg,
        volumeM3,
        durationMin,
        shipmentId: shipment.id,
        pickupTo: load.pickupTo.toISOString(),
        acceptedAt: shipment.createdAt.toISOString(),
        loadedAt: shipment.loadedAt?.toISOString() ?? null,
      },
    ],
    tx.now,
  );
  const before = await openPostsOf(tx, [shipment.vehicleId]);
  for (const { vehicle } of before)
    vehicle.holds = [...vehicle.holds.filter((hold) => hold.shipmentId !== shipment.id), ...ended];
  await alertOfChanges(tx, before);
  await noteChanges(tx, 'availability', before);
  if (load.status === 'open') await withholdAlert(tx, shipment);
}

/** A hold moves to the time of loading, which gives back the time that was planned. */
export const followLoading = (tx: Tx, change: ShipmentChange): Promise<void> =>
  followRelease(tx, { ...change, shipment: { ...change.shipment, loadedAt: null } });

/** A post from before the booking says where the vehicle was, which the delivery has disproved. */
export async function endPostsLeftBehind(
  tx: Tx,
  { shipment, load }: ShipmentChange,
): Promise<void> {
  const left = (await openPostsOf(tx, [shipment.vehicleId])).filter(
    (post) =>
      !postedAfter(post, shipment.createdAt) &&
      greatCircleKm(post.areaCenter, load.destination) > post.radiusKm,
  );
  if (left.length === 0) return;
  await endPosts(tx, sql`id = any(${left.map(({ id }) => id)})`, 'moved');
}

/** Nothing here is a record that the other party keeps, so all of it goes at once. */
export async function forgetUser(tx: Tx, userId: string): Promise<void> {
  const invites = await tx.db
    .deleteFrom('invites')
    .where('carrierId', '=', userId)
    .returning('companyId')
    .execute();
  for (const { companyId } of invites) tx.changed({ companyId }, 'invites', 'availability');
  const posts = await tx.db
    .deleteFrom('availability')
    .where('ownerId', '=', userId)
    .returning('id')
    .execute();
  await noteChanges(tx, 'availability', posts);
  await tx.db.deleteFrom('savedSearches').where('userId', '=', userId).execute();
}
