import {
  DAILY_INVITE_LIMIT,
  dayOf,
  daySpan,
  formatKg,
  formatWindow,
  loadTypeNames,
  matchOf,
  MAX_PAGE_SIZE,
  type InvitableLoad,
  type Invite,
  type InviteAllowance,
  type Language,
} from '@freight-match/core';
import { newId } from '../../db';
import { notFound, Refusal } from '../../http';
import type { Services, Tx } from '../../services';
import { aboutLoad, isOpenLoad, ownerColumn, selectLoads, toLoad, type LoadRow } from '../loads';
import { notifyEach } from '../notifications';
import type { Reading } from '../vehicles';
import { demandOfLoad, openLoadOf } from './demand';
import { selectInvites, toInvite } from './invites';
import { openPosts, type OpenPost } from './supply';

/** The company that invites, and what it needs to. */
type Inviter = Pick<Services, 'geo' | 'limits'> & { companyId: string };

export async function allowanceOf(
  { db, now }: Reading,
  { limits, companyId }: Inviter,
): Promise<InviteAllowance> {
  const { sent } = await db
    .selectFrom('invites')
    .select((eb) => eb.fn.countAll<number>().as('sent'))
    .where('companyId', '=', companyId)
    .where('createdAt', '>=', new Date(daySpan(dayOf(now)).from))
    .executeTakeFirstOrThrow();
  const limit = limits.scaled(DAILY_INVITE_LIMIT);
  return { limit, left: Math.max(0, limit - sent) };
}

export async function invitableLoads(
  reading: Reading,
  { geo, companyId }: Inviter,
  availabilityIds: readonly string[],
  language: Language,
): Promise<InvitableLoad[]> {
  const posts = await openPosts(reading, availabilityIds);
  const loads = await selectLoads(reading.db)
    .select(ownerColumn)
    .where('companyId', '=', companyId)
    .where(isOpenLoad)
    .where('pickupTo', '>', reading.now)
    .orderBy('id', 'desc')
    .limit(MAX_PAGE_SIZE)
    .execute();
  return loads.map((load) => {
    const demand = demandOfLoad(geo, load, reading.now);
    return {
      ...toLoad(load, 'owner', language, reading.now),
      availabilityIds: posts.filter((post) => matchOf(post, demand)).map(({ id }) => id),
    };
  });
}

const unfit = (): Refusal =>
  new Refusal(
    422,
    'vehicle_unfit',
    {
      tr: 'Seçilen araçlardan biri artık ilanda değil ya da bu yüke uymuyor. Yeniden seçin.',
      en: 'One of the chosen vehicles is no longer posted, or does not fit this load. Choose again.',
    },
    { field: 'availabilityIds' },
  );

const overTheLimit = ({ limit, left }: InviteAllowance, now: Date): Refusal =>
  new Refusal(
    429,
    'invite_limit',
    {
      tr: `Günde en çok ${limit} davet gönderebilirsiniz. Bugün kalan: ${left}.`,
      en: `You can send ${limit} invitations a day. Left today: ${left}.`,
    },
    { retryAfterMs: daySpan(dayOf(now)).until - now.getTime() },
  );

const firstBy = <Item>(items: Item[], key: keyof Item): Item[] =>
  items.filter((item, at) => items.findIndex((other) => other[key] === item[key]) === at);

async function biddersOn({ db }: Tx, loadId: string): Promise<Set<string>> {
  const offers = await db
    .selectFrom('offers')
    .select('carrierId')
    .where('loadId', '=', loadId)
    .where('status', '=', 'pending')
    .execute();
  return new Set(offers.map(({ carrierId }) => carrierId));
}

async function recordInvites(tx: Tx, load: LoadRow, posts: OpenPost[]): Promise<void> {
  const bidders = await biddersOn(tx, load.id);
  const invites = posts.map((post) => ({
    id: newId(),
    loadId: load.id,
    companyId: load.companyId,
    availabilityId: post.id,
    vehicleId: post.vehicleId,
    carrierId: post.ownerId,
    status: bidders.has(post.ownerId) ? ('offered' as const) : ('sent' as const),
    createdAt: tx.now,
    updatedAt: tx.now,
  }));
  await tx.db.insertInto('invites').values(invites).execute();

  const facts = (language: Language): string =>
    `${formatKg(load.weightKg)}, ${loadTypeNames[load.loadType][language]}, ` +
    formatWindow(load.pickupFrom, load.pickupTo, language);
  const text = aboutLoad(load, {
    tr: `${facts('tr')}. Teklifiniz bekleniyor.`,
    en: `${facts('en')}. Your offer is awaited.`,
  });
  // A carrier makes one offer for a load, so a fleet hears once, and one that has made it not at all.
  const told = firstBy(invites, 'carrierId').filter(({ status }) => status === 'sent');
  await notifyEach(
    tx,
    told.map(({ id, carrierId, vehicleId }) => ({
      userId: carrierId,
      type: 'invite',
      loadId: load.id,
      inviteId: id,
      vehicleId,
      text,
    })),
  );
  for (const { carrierId } of told) tx.changed({ userId: carrierId }, 'invites');
  tx.changed({ companyId: load.companyId }, 'invites');
}

/** Invites all of the posts or none, and gives the invite of each, new or earlier. */
export async function sendInvites(
  tx: Tx,
  inviter: Inviter,
  loadId: string,
  availabilityIds: readonly string[],
): Promise<Invite[]> {
  const { companyId, geo } = inviter;
  // The first lock keeps the daily count exact, and the second keeps the load open meanwhile.
  await tx.db
    .selectFrom('companies')
    .select('id')
    .where('id', '=', companyId)
    .forNoKeyUpdate()
    .execute();
  await tx.db.selectFrom('loads').select('id').where('id', '=', loadId).forShare().execute();
  const load = await openLoadOf(tx, companyId, loadId);

  const named = await tx.db
    .selectFrom('availability')
    .select(['id', 'vehicleId'])
    .where('id', 'in', availabilityIds)
    .execute();
  if (named.length < new Set(availabilityIds).size) throw notFound();
  const standing = selectInvites(tx.db, loadId)
    .where('status', '<>', 'expired')
    .where(
      'vehicleId',
      'in',
      named.map(({ vehicleId }) => vehicleId),
    )
    .orderBy('invites.id');

  const invited = new Set((await standing.execute()).map(({ vehicleId }) => vehicleId));
  const fresh = named.filter(({ vehicleId }) => !invited.has(vehicleId)).map(({ id }) => id);
  if (fresh.length > 0) {
    const demand = demandOfLoad(geo, load, tx.now);
    const fitting = (await openPosts(tx, fresh)).filter((post) => matchOf(post, demand));
    if (fitting.length < fresh.length) throw unfit();
    const posts = firstBy(fitting, 'vehicleId');
    const allowance = await allowanceOf(tx, inviter);
    if (posts.length > allowance.left) throw overTheLimit(allowance, tx.now);
    await recordInvites(tx, load, posts);
  }
  return (await standing.execute()).map(toInvite);
}
