import {
  id,
  maskPlate,
  MAX_PRICE_TRY,
  toKurus,
  toLira,
  type Language,
  type Offer,
  type OwnListQuery,
  type OwnOffer,
  type Page,
  type PageQuery,
  type Vehicle,
} from '@freight-match/core';
import { sql } from 'kysely';
import * as z from 'zod';
import { decodeCursor, mapPage, newestFirst, notFound, toPage } from '../../http';
import {
  countOf,
  hasWords,
  loadWords,
  profileOf,
  shownProfile,
  sightOfLoad,
  withLoads,
  type CountedPage,
  type Profile,
  type Reader,
} from '../loads';
import type { Reading } from '../vehicles';
import type { OfferRow } from './events';

interface Joined {
  carrier: Profile;
  completedTrips: number;
  vehicle: Pick<Vehicle, 'type' | 'body' | 'plate'>;
  shipmentId: string | null;
}

const joined = [
  profileOf('offers.carrierId').as('carrier'),
  sql<number>`(select completed_trips from users where id = offers.carrier_id)`.as(
    'completedTrips',
  ),
  sql<Joined['vehicle']>`(
    select json_build_object('type', type, 'body', body, 'plate', plate)
    from vehicles where id = offers.vehicle_id
  )`.as('vehicle'),
  sql<string | null>`(select id from shipments where offer_id = offers.id)`.as('shipmentId'),
] as const;

function toOffer(row: OfferRow & Joined, language: Language): Offer {
  const { name, companyName } = shownProfile(row.carrier, language);
  const { type, body, plate } = row.vehicle;
  return {
    id: row.id,
    loadId: row.loadId,
    carrierId: row.carrierId,
    vehicleId: row.vehicleId,
    priceTry: toLira(row.priceKurus),
    note: row.carrier ? row.note : null,
    status: row.status,
    createdAt: row.createdAt.toISOString(),
    carrier: { name, companyName, completedTrips: row.completedTrips },
    vehicle: { type, body, maskedPlate: row.carrier ? maskPlate(plate) : '' },
    shipmentId: row.shipmentId,
  };
}

export async function readOwnOffer(
  { db }: Reading,
  { caller, language }: Reader,
  offerId: string,
): Promise<Offer> {
  const row = await db
    .selectFrom('offers')
    .selectAll()
    .select(joined)
    .where('id', '=', offerId)
    .where('carrierId', '=', caller.id)
    .executeTakeFirstOrThrow(notFound);
  return toOffer(row, language);
}

const priceCursor = z.tuple([z.int().min(0).max(toKurus(MAX_PRICE_TRY)), id]);

export async function listOffersOfLoad(
  reading: Reading,
  { caller, language }: Reader,
  loadId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Offer>> {
  const sight = await sightOfLoad(reading, caller, loadId);
  if (!sight) throw notFound();
  let offers = reading.db
    .selectFrom('offers')
    .selectAll()
    .select(joined)
    .where('loadId', '=', loadId);
  if (sight !== 'owner') offers = offers.where('carrierId', '=', caller.id);
  const after = decodeCursor(priceCursor, cursor);
  if (after) offers = offers.where(sql<boolean>`(price_kurus, id) > (${after[0]}, ${after[1]})`);
  const rows = await offers
    .orderBy('priceKurus')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return mapPage(
    toPage(rows, limit, (row) => [row.priceKurus, row.id]),
    (row) => toOffer(row, language),
  );
}

export async function listOwnOffers(
  reading: Reading,
  { caller, language }: Reader,
  query: OwnListQuery,
): Promise<CountedPage<OwnOffer>> {
  let own = reading.db.selectFrom('offers').where('carrierId', '=', caller.id);
  if (query.phase === 'current') own = own.where('status', '=', 'pending');
  if (query.phase === 'past') own = own.where('status', 'in', ['rejected', 'withdrawn']);
  if (query.q) own = own.where(hasWords(loadWords('offers.loadId'), query.q));

  const page = await newestFirst(own.selectAll().select(joined), 'offers.id', query);
  const offers = page.items.map((row) => toOffer(row, language));
  return {
    items: await withLoads(reading, offers, 'stranger', language),
    nextCursor: page.nextCursor,
    total: await countOf(own, query, page),
  };
}
