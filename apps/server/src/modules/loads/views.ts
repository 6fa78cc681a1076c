// What each side may see of a load and of the people behind it.
import {
  deletedUserName,
  roundPoint,
  toLira,
  townLabel,
  type Language,
  type Load,
  type Party,
  type Stop,
} from '@freight-match/core';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db';
import type { Caller } from '../../services';
import type { Reading } from '../vehicles';
import { loadColumns, takesOffers, type LoadRow } from './rows';

/** Who asks. A handler's call is one. */
export interface Reader {
  caller: Caller;
  language: Language;
}

/** `carrier` is the one whose offer was accepted, unless the shipment was then cancelled. */
export type Sight = 'owner' | 'carrier' | 'stranger';

/** Null for a user who has deleted their account. */
export type Profile = Omit<Party, 'id'> | null;

export const profileOf = (userIdColumn: string): RawBuilder<Profile> => sql`(
  select json_build_object('name', name, 'companyName', company_name, 'phone', phone)
  from users where users.id = ${sql.ref(userIdColumn)} and deletion_requested_at is null
)`;

export function shownProfile(profile: Profile, language: Language): NonNullable<Profile> {
  return profile ?? { name: deletedUserName[language], companyName: null, phone: null };
}

export function publicStop(stop: Stop): Stop {
  const { provinceCode, district } = stop;
  return { ...roundPoint(stop), label: townLabel(stop), provinceCode, district, address: null };
}

export type OwnedRow = LoadRow & { owner: Profile };

export const ownerColumn = profileOf('loads.ownerId').as('owner');

export function toLoad(row: OwnedRow, sight: Sight, language: Language, now: Date): Load {
  const { name, companyName } = shownProfile(row.owner, language);
  // Of a deleted owner's load, outsiders keep only what the purge will leave.
  const hasVanished = sight !== 'owner' && !row.owner;
  const isExact = sight !== 'stranger' && !hasVanished;
  const shown = isExact ? (stop: Stop): Stop => stop : publicStop;
  const recipient = isExact ? row.recipient : null;
  return {
    id: row.id,
    ownerId: row.ownerId,
    owner: { name, companyName },
    status: row.status === 'open' && !takesOffers(row, now) ? 'expired' : row.status,
    origin: shown(row.origin),
    destination: shown(row.destination),
    pickupFrom: row.pickupFrom.toISOString(),
    pickupTo: row.pickupTo.toISOString(),
    loadType: row.loadType,
    weightKg: row.weightKg,
    volumeM3: row.volumeM3,
    description: hasVanished ? '' : row.description,
    vehicleType: row.vehicleType,
    bodies: row.bodies,
    photoUrls: hasVanished ? [] : row.photoUrls,
    targetPriceTry: row.targetPriceKurus === null ? null : toLira(row.targetPriceKurus),
    recipient: recipient && {
      ...recipient,
      taxOrIdNo: sight === 'owner' ? recipient.taxOrIdNo : null,
    },
    goodsKindId: row.goodsKindId,
    routeKm: row.routeKm,
    durationMin: row.durationMin,
    createdAt: row.createdAt.toISOString(),
  };
}

const ownedRows = (db: Db, ids: readonly string[]): Promise<OwnedRow[]> =>
  db
    .selectFrom('loads')
    .select([...loadColumns, ownerColumn])
    .where(sql<boolean>`loads.id = any(${ids})`)
    .execute();

/** Gives each record its load, as seen with that sight. */
export async function withLoads<Item extends { loadId: string }>(
  { db, now }: Reading,
  items: readonly Item[],
  sight: Sight | ((item: Item) => Sight),
  language: Language,
): Promise<(Item & { load: Load })[]> {
  if (items.length === 0) return [];
  const rows = await ownedRows(
    db,
    items.map(({ loadId }) => loadId),
  );
  const byId = new Map(rows.map((row) => [row.id, row]));
  return items.flatMap((item) => {
    const row = byId.get(item.loadId);
    const itsSight = typeof sight === 'function' ? sight(item) : sight;
    return row ? [{ ...item, load: toLoad(row, itsSight, language, now) }] : [];
  });
}
