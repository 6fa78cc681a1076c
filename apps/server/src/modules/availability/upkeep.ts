// How posts follow what happens to their days, their vehicles and their owners.
import { dayOf, greatCircleKm, type Vehicle } from '@freight-match/core';
import type { Tx } from '../../services';
import type { ShipmentChange } from '../shipments';
import { indexedFacts } from './kinds';
import { isOpenPost, openPostsOf } from './supply';

export async function expirePast({ db, now }: Tx): Promise<void> {
  const today = dayOf(now);
  await db
    .updateTable('availability')
    .set({ status: 'expired' })
    .where(isOpenPost)
    .where('dateTo', '<', today)
    .execute();
  await db.deleteFrom('savedSearches').where('date', '<', today).execute();
}

export async function followVehicle(tx: Tx, vehicle: Vehicle): Promise<void> {
  for (const post of await openPostsOf(tx, [vehicle.id]))
    await tx.db
      .updateTable('availability')
      .set({ ...indexedFacts(vehicle, post), alertsDueAt: tx.now })
      .where('id', '=', post.id)
      .execute();
}

export async function withdrawPostsOf({ db }: Tx, vehicleId: string): Promise<void> {
  await db
    .updateTable('availability')
    .set({ status: 'withdrawn' })
    .where(isOpenPost)
    .where('vehicleId', '=', vehicleId)
    .execute();
}

/** A post from before the booking says where the vehicle was, which the delivery has disproved. */
export async function endPostsLeftBehind(
  tx: Tx,
  { shipment, load }: ShipmentChange,
): Promise<void> {
  const left = (await openPostsOf(tx, [shipment.vehicleId])).filter(
    (post) =>
      post.postedAt <= shipment.createdAt &&
      greatCircleKm(post.areaCenter, load.destination) > post.radiusKm,
  );
  if (left.length === 0) return;
  await tx.db
    .updateTable('availability')
    .set({ status: 'moved' })
    .where(isOpenPost)
    .where(
      'id',
      'in',
      left.map(({ id }) => id),
    )
    .execute();
}

/** Nothing here is a record that the other party keeps, so all of it goes at once. */
export async function forgetUser(tx: Tx, userId: string): Promise<void> {
  const invites = await tx.db
    .deleteFrom('invites')
    .where('carrierId', '=', userId)
    .returning('companyId')
    .execute();
  for (const { companyId } of invites) tx.changed({ companyId }, 'invites', 'availability');
  await tx.db.deleteFrom('availability').where('ownerId', '=', userId).execute();
  await tx.db.deleteFrom('savedSearches').where('userId', '=', userId).execute();
}
