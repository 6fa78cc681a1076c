import {
  balanceOf,
  datesFault,
  dayOf,
  formatPlate,
  pointText,
  roomFault,
  roundPoint,
  type Availability,
  type FreeRoom,
  type Page,
  type PageQuery,
  type PostChange,
  type PostedVehicle,
  type PostFault,
  type PostTerms,
  type Supply,
  type Vehicle,
} from '@freight-match/core';
import type { Geo } from '@freight-match/geo';
import type { Selectable } from 'kysely';
import { newId, type Database } from '../../db';
import { mapPage, newestFirst, notFound, Refusal } from '../../http';
import { noteChanges } from '../../mirror';
import type { Tx } from '../../services';
import { outsideTurkey } from '../places';
import { findVehicle, lockVehicle, type Reading } from '../vehicles';
import { alertOfChanges } from './alerts';
import { stepInvites } from './invites';
import { isOpenPost, openPosts } from './supply';

type PostRow = Selectable<Database['availability']>;
type StatedColumns = Omit<
  Database['availability'],
  'id' | 'vehicleId' | 'ownerId' | 'status' | 'exactCenter' | 'formerSupply' | `${string}At`
> & { exactCenter: string };

const toAvailability = (row: PostRow, now: Date): Availability => ({
  ...row,
  // A post is over when its last day is, before the job that expires it has run.
  status: row.status === 'open' && row.dateTo < dayOf(now) ? 'expired' : row.status,
  areaCenter: row.exactCenter,
  postedAt: row.postedAt.toISOString(),
  repostedAt: row.repostedAt?.toISOString() ?? null,
  statedAt: row.statedAt.toISOString(),
});

function refuseFault(fault: PostFault | undefined): void {
  if (fault) throw new Refusal(422, 'invalid', fault.text, { field: fault.field });
}

const postNotOpen = (): Refusal =>
  new Refusal(409, 'post_not_open', {
    tr: 'Bu ilan artık yayında değil.',
    en: 'This post is no longer open.',
  });

/** Checks what a carrier states of a locked vehicle, and gives it as columns. */
async function statedColumns(
  tx: Tx,
  geo: Geo,
  post: { id: string; vehicle: Vehicle },
  stated: PostTerms & FreeRoom,
): Promise<StatedColumns> {
  refuseFault(datesFault(stated, dayOf(tx.now)) ?? roomFault(stated, post.vehicle));
  const town = geo.placeAt(stated.areaCenter);
  if (!town) throw outsideTurkey('areaCenter');

  const dateTo = stated.dateTo ?? stated.date;
  const clash = await tx.db
    .selectFrom('availability')
    .select('id')
    .where(isOpenPost)
    .where('vehicleId', '=', post.vehicle.id)
    .where('id', '<>', post.id)
    .where('date', '<=', dateTo)
    .where('dateTo', '>=', stated.date)
    .executeTakeFirst();
  if (clash) {
    const plate = formatPlate(post.vehicle.plate);
    throw new Refusal(
      409,
      'already_posted',
      {
        tr: `${plate} için bu günlerde zaten bir ilan var. Onu düzenleyin ya da başka gün seçin.`,
        en: `${plate} already has a post on these days. Edit that one, or pick other days.`,
      },
      { field: 'date' },
    );
  }

  return {
    exactCenter: JSON.stringify(stated.areaCenter),
    ...roundPoint(stated.areaCenter),
    provinceCode: town.provinceCode,
    district: town.district,
    radiusKm: stated.radiusKm,
    date: stated.date,
    dateTo,
    loadType: stated.loadType,
    freeCapacityKg: stated.freeCapacityKg,
    freeVolumeM3: stated.freeVolumeM3 ?? null,
    destinationProvinceCodes: [...new Set(stated.destinationProvinceCodes)],
  };
}

export async function postVehicle(
  tx: Tx,
  geo: Geo,
  ownerId: string,
  stated: PostTerms & PostedVehicle,
): Promise<Availability> {
  const vehicle = await lockVehicle(tx, ownerId, stated.vehicleId);
  if (!vehicle) throw notFound();
  const id = newId();
  const row = await tx.db
    .insertInto('availability')
    .values({
      ...(await statedColumns(tx, geo, { id, vehicle }, stated)),
      id,
      vehicleId: vehicle.id,
      ownerId,
      status: 'open',
      postedAt: tx.now,
      statedAt: tx.now,
      alertsDueAt: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await noteChanges(tx, 'availability', [row]);
  tx.changed({ userId: ownerId }, 'availability');
  return toAvailability(row, tx.now);
}

export async function postFleet(
  tx: Tx,
  geo: Geo,
  ownerId: string,
  { vehicles, ...terms }: PostTerms & { vehicles: PostedVehicle[] },
): Promise<Availability[]> {
  const posts: Availability[] = [];
  // Vehicles are always locked in order of id, so that two such calls cannot deadlock.
  for (const vehicle of [...vehicles].sort((a, b) => a.vehicleId.localeCompare(b.vehicleId)))
    posts.push(await postVehicle(tx, geo, ownerId, { ...terms, ...vehicle }));
  return posts;
}

export async function readPost(
  { db, now }: Reading,
  ownerId: string,
  id: string,
): Promise<Availability> {
  const row = await db
    .selectFrom('availability')
    .selectAll()
    .where('id', '=', id)
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow(notFound);
  return toAvailability(row, now);
}

export async function postsOfVehicle(
  reading: Reading,
  ownerId: string,
  vehicleId: string,
  query: PageQuery,
): Promise<Page<Availability>> {
  if (!(await findVehicle(reading, ownerId, vehicleId))) throw notFound();
  const posts = reading.db
    .selectFrom('availability')
    .selectAll()
    .where('vehicleId', '=', vehicleId);
  const page = await newestFirst(posts, 'availability.id', query);
  return mapPage(page, (row) => toAvailability(row, reading.now));
}

async function changeOpenPost(
  tx: Tx,
  post: Availability,
  change: Partial<StatedColumns & Pick<PostRow, 'status' | 'repostedAt' | 'statedAt'>>,
): Promise<Availability> {
  const row = await tx.db
    .updateTable('availability')
    .set(change)
    .where('id', '=', post.id)
    .where(isOpenPost)
    .where('dateTo', '>=', dayOf(tx.now))
    .returningAll()
    .executeTakeFirstOrThrow(postNotOpen);
  await noteChanges(tx, 'availability', [row]);
  tx.changed({ userId: post.ownerId }, 'availability');
  return toAvailability(row, tx.now);
}

/** A changed amount is stated anew. One that was left alone must not win back what is booked. */
function restatedRoom(
  before: Supply,
  { date, dateTo, ...after }: StatedColumns,
  statedAt: Date,
): Partial<Pick<PostRow, keyof FreeRoom | 'statedAt'>> {
  const sameKg = after.freeCapacityKg === before.freeCapacityKg;
  const sameM3 = after.freeVolumeM3 === before.freeVolumeM3;
  if (sameKg === sameM3) return sameKg ? {} : { statedAt };

  const { freeKg, freeM3 } = balanceOf({ ...before, date, dateTo });
  const [field, whole, left] = sameKg
    ? (['freeCapacityKg', before.vehicle.capacityKg, freeKg] as const)
    : (['freeVolumeM3', before.vehicle.volumeM3, freeM3] as const);
  // Bookings come off the vehicle's own capacity whenever they were made.
  if (before[field] === null || before[field] === whole) return { statedAt };
  // A post cannot state no room, so the bookings of a sold-out one go on counting.
  return left ? { statedAt, [field]: left } : {};
}

export async function editPost(
  tx: Tx,
  geo: Geo,
  { ownerId, id }: Pick<Availability, 'ownerId' | 'id'>,
  change: PostChange,
): Promise<Availability> {
  const post = await readPost(tx, ownerId, id);
  const vehicle = post.status === 'open' && (await lockVehicle(tx, ownerId, post.vehicleId));
  if (!vehicle) throw postNotOpen();

  const today = dayOf(tx.now);
  const underWay = change.date === post.date && post.date < today;
  const stated = underWay ? { ...change, date: today } : change;
  const columns = await statedColumns(tx, geo, { id, vehicle }, stated);
  // A vehicle has one post for a day, so moving that post is how its carrier asks for a return load.
  const reposted =
    pointText(columns) !== pointText(roundPoint(post.areaCenter)) ||
    columns.date > post.dateTo ||
    columns.dateTo < post.date;
  const [before] = await openPosts(tx, [id]);
  if (!before) throw postNotOpen();
  await alertOfChanges(tx, [before]);
  return changeOpenPost(tx, post, {
    ...columns,
    ...(reposted
      ? { repostedAt: tx.now, statedAt: tx.now }
      : restatedRoom(before, columns, tx.now)),
  });
}

export async function withdrawPost(tx: Tx, ownerId: string, id: string): Promise<Availability> {
  const post = await changeOpenPost(tx, await readPost(tx, ownerId, id), { status: 'withdrawn' });
  await stepInvites(tx, 'expire', { availabilityId: id });
  return post;
}
