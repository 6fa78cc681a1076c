// Tells saved searches and open loads of new vehicles. It runs after the post has been answered,
// so that posting takes no longer when many are watching.
import {
  daySpan,
  dayOf,
  formatDay,
  formatKg,
  formatKm,
  laneLabel,
  maskPlate,
  matchOf,
  misfits,
  townLabel,
  vehicleTypeNames,
  type Demand,
  type Match,
  type Supply,
  type Text,
} from '@freight-match/core';
import type { Geo } from '@freight-match/geo';
import { sql, type RawBuilder } from 'kysely';
import { setImmediate, setTimeout } from 'node:timers/promises';
import type { Services, Tx } from '../../services';
import { isOpenLoad, selectLoads, type OpenLoads, type ReadOpenLoads } from '../loads';
import { notifyEach } from '../notifications';
import type { Reading } from '../vehicles';
import { demandOfLoad, demandOfTerms } from './demand';
import { openPosts, type OpenPost } from './supply';

/** A load is known in memory by its rounded point, which is less than this from the exact one. */
const ROUNDING_KM = 1;
/** Few enough that a request never waits long behind one query or transaction. */
const ALERTS_AT_ONCE = 20;
/** Time for a whole request, each of whose queries would otherwise wait behind one transaction. */
const REST_MS = 8;

/** It is news only to those who were already watching at that moment, and did not find it before. */
type DuePost = OpenPost & { alertsDueAt: Date; formerSupply: Supply | null };

interface Watcher {
  userId: string;
  subject: { searchId: string } | { loadId: string };
  /** The id of the search or load. */
  id: string;
  name: string;
  demand: Demand;
}

function inCircle({ lat, lng, radiusKm }: OpenPost): RawBuilder<boolean> {
  const centre = sql`in_space(${lat}, ${lng})`;
  // As subqueries they are worked out once. A kept plan would do so for every row.
  return sql`pos <@ (select cube_enlarge(${centre}, ${radiusKm}, 3))
    and pos <-> (select ${centre}) <= ${radiusKm}`;
}

async function watchingSearches({ db, now }: Reading, geo: Geo, post: DuePost): Promise<Watcher[]> {
  const searches = await db
    .selectFrom('savedSearches')
    .select(['id', 'userId', 'terms'])
    .where(inCircle(post))
    .where('createdAt', '<=', post.alertsDueAt)
    .where('date', '>=', post.date)
    .where('date', '>=', dayOf(now))
    .where('date', '<=', post.dateTo)
    .where(sql<boolean>`(vehicle_type is null or vehicle_type = ${post.vehicle.type})`)
    .execute();
  return searches.map(({ id, userId, terms }) => ({
    id,
    userId,
    subject: { searchId: id },
    name: terms.destination ? laneLabel(terms.origin, terms.destination) : townLabel(terms.origin),
    demand: demandOfTerms(geo, terms),
  }));
}

async function watchingLoads(
  { db, now }: Reading,
  geo: Geo,
  loads: OpenLoads,
  post: DuePost,
): Promise<Watcher[]> {
  const begins = Math.max(daySpan(post.date).from, now.getTime());
  const ends = daySpan(post.dateTo).until;
  const inReach = loads
    .needing(post.vehicle.type)
    .near(post.areaCenter, post.radiusKm + ROUNDING_KM)
    .filter((load) => load.pickupTo > begins && load.pickupFrom < ends)
    .filter((load) => misfits(post.vehicle, load).length === 0);

  // There may be thousands, and the embedded database answers nobody else during a query.
  const watchers: Watcher[] = [];
  for (let from = 0; from < inReach.length; from += ALERTS_AT_ONCE) {
    const ids = inReach.slice(from, from + ALERTS_AT_ONCE).map(({ id }) => id);
    for (const load of await selectLoads(db)
      .where(sql<boolean>`id = any(${ids})`)
      .where(isOpenLoad)
      .where('createdAt', '<=', post.alertsDueAt)
      .execute())
      watchers.push({
        id: load.id,
        userId: load.ownerId,
        subject: { loadId: load.id },
        name: laneLabel(load.origin, load.destination),
        demand: demandOfLoad(geo, load, now),
      });
  }
  return watchers;
}

function alertText({ name, demand }: Watcher, post: OpenPost, match: Match): Text {
  const type = vehicleTypeNames[post.vehicle.type];
  const plate = maskPlate(post.plate);
  const [free, away] = [formatKg(match.freeKg), formatKm(match.distanceKm)];
  return {
    tr: `${name}, ${formatDay(demand.date, 'tr')}: ${type.tr} (${plate}), ${free} boş, ${away} uzakta.`,
    en: `${name}, ${formatDay(demand.date, 'en')}: ${type.en} (${plate}), ${free} free, ${away} away.`,
  };
}

/** Tells those of the watchers who still exist and have not yet heard of the vehicle. */
async function tell(
  tx: Tx,
  post: OpenPost,
  matched: (Watcher & { match: Match })[],
): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    insert into vehicle_alerts (search_id, load_id, vehicle_id)
    select "searchId", "loadId", ${post.vehicleId}::uuid
    from jsonb_to_recordset(${JSON.stringify(matched.map(({ subject }) => subject))})
      as watcher ("searchId" uuid, "loadId" uuid)
    where "searchId" is null or exists (select from saved_searches where id = "searchId" for key share)
    on conflict do nothing
    returning coalesce(search_id, load_id) as id`.execute(tx.db);
  const news = new Set(rows.map(({ id }) => id));
  await notifyEach(
    tx,
    matched
      .filter(({ id }) => news.has(id))
      .map((watcher) => ({
        ...watcher.subject,
        userId: watcher.userId,
        type: 'vehicle_match',
        availabilityId: post.id,
        text: alertText(watcher, post, watcher.match),
      })),
  );
}

async function alertOf(
  services: Services,
  reading: Reading,
  loads: OpenLoads,
  post: DuePost,
): Promise<void> {
  const watchers = [
    ...(await watchingSearches(reading, services.geo, post)),
    ...(await watchingLoads(reading, services.geo, loads, post)),
  ];
  const matched = [];
  for (const watcher of watchers) {
    const match = matchOf(post, watcher.demand);
    if (match && !(post.formerSupply && matchOf(post.formerSupply, watcher.demand)))
      matched.push({ ...watcher, match });
    // A direction may cost the router some milliseconds, and requests must not wait for them all.
    await setImmediate();
  }
  for (let from = 0; from < matched.length; from += ALERTS_AT_ONCE) {
    if (from > 0) await setTimeout(REST_MS);
    const some = matched.slice(from, from + ALERTS_AT_ONCE);
    await services.transact((tx) => tell(tx, post, some));
  }
}

/**
 * Sends the alerts of one post that has some due, and says whether there was one. Sending them
 * twice, after a crash or from two processes, tells nobody twice.
 */
export async function sendNextAlerts(
  services: Services,
  openLoads: ReadOpenLoads,
): Promise<boolean> {
  const reading = { db: services.db, now: services.clock() };
  const due = await reading.db
    .selectFrom('availability')
    .select(['id', 'alertsDueAt', 'formerSupply'])
    .where('alertsDueAt', 'is not', null)
    .orderBy('alertsDueAt')
    .limit(1)
    .executeTakeFirst();
  if (!due?.alertsDueAt) return false;

  const { id, alertsDueAt, formerSupply } = due;
  for (const post of await openPosts(reading, [id]))
    await alertOf(services, reading, await openLoads(), { ...post, alertsDueAt, formerSupply });
  await reading.db
    .updateTable('availability')
    .set({ alertsDueAt: null, formerSupply: null })
    .where('id', '=', id)
    // A post that was edited meanwhile stays due.
    .where('alertsDueAt', '=', alertsDueAt)
    .execute();
  return true;
}

/** A change may bring posts into searches that they missed. They are given as they were before it. */
export async function alertOfChanges({ db, now }: Tx, before: OpenPost[]): Promise<void> {
  for (const post of before)
    await db
      .updateTable('availability')
      .set({
        alertsDueAt: now,
        // Alerts that are still due from an earlier change go out with these.
        formerSupply: sql`case when alerts_due_at is null
          then ${JSON.stringify(post)}::jsonb else former_supply end`,
      })
      .where('id', '=', post.id)
      .execute();
}

/** Keeps a load from being told of the vehicle that has just given it up. */
export async function withholdAlert(
  { db }: Tx,
  { loadId, vehicleId }: { loadId: string; vehicleId: string },
): Promise<void> {
  await db
    .insertInto('vehicleAlerts')
    .values({ loadId, vehicleId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function forgetAlertsOf({ db }: Tx, loadId: string): Promise<void> {
  await db.deleteFrom('vehicleAlerts').where('loadId', '=', loadId).execute();
}
