// How posts follow what happens to their days, their vehicles and their owners.
import { dayOf, greatCircleKm } from '@freight-match/core';
import { sql, type Expression, type SqlBool, type Updateable } from 'kysely';
import type { Database } from '../../db';
import { noteChanges } from '../../mirror';
import type { Services, Tx } from '../../services';
import type { ShipmentChange } from '../shipments';
import { isOpenPost, openPostsOf } from './supply';

const EXPIRY_BATCH = 2000;

/** Gives how many it changed. */
async function changeOpenPosts(
  tx: Tx,
  which: Expression<SqlBool>,
  change: Updateable<Database['availability']>,
): Promise<number> {
  const changed = await tx.db
    .updateTable('availability')
    .set(change)
    .where(isOpenPost)
    .where(which)
    .returning('id')
    .execute();
  await noteChanges(tx, 'availability', changed);
  return changed.length;
}

const ofVehicle = (id: string): Expression<SqlBool> => sql`vehicle_id = ${id}`;

export async function expirePast({ db, clock, transact }: Services): Promise<void> {
  const today = dayOf(clock());
  const batch = sql<SqlBool>`id = any(array(
    select id from availability where ${isOpenPost} and date_to < ${today}
    limit ${EXPIRY_BATCH} for no key update skip locked
  ))`;
  const expireBatch = (tx: Tx): Promise<number> =>
    changeOpenPosts(tx, batch, { status: 'expired' });
  while ((await transact(expireBatch)) === EXPIRY_BATCH);
  await db.deleteFrom('savedSearches').where('date', '<', today).execute();
}

/** An edited vehicle may suit searches that it did not. */
export const followVehicle = (tx: Tx, vehicleId: string): Promise<number> =>
  changeOpenPosts(tx, ofVehicle(vehicleId), { alertsDueAt: tx.now });

export const withdrawPostsOf = (tx: Tx, vehicleId: string): Promise<number> =>
  changeOpenPosts(tx, ofVehicle(vehicleId), { status: 'withdrawn' });

/** The index knows which vehicles are booked. */
export async function followBookings(tx: Tx, vehicleId: string): Promise<void> {
  const posts = await tx.db
    .selectFrom('availability')
    .select('id')
    .where(isOpenPost)
    .where(ofVehicle(vehicleId))
    .execute();
  await noteChanges(tx, 'availability', posts);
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
  await changeOpenPosts(tx, sql`id = any(${left.map(({ id }) => id)})`, { status: 'moved' });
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
