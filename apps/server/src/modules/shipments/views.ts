import {
  currentTries,
  maskPlate,
  toLira,
  type CodeKind,
  type Language,
  type OwnListQuery,
  type Party,
  type Shipment,
  type VehicleBody,
  type VehicleType,
} from '@freight-match/core';
import { sql, type RawBuilder } from 'kysely';
import { newestFirst, notFound } from '../../http';
import type { Caller } from '../../services';
import {
  countOf,
  hasWords,
  loadWords,
  profileOf,
  shownProfile,
  withLoads,
  type CountedPage,
  type Profile,
  type Reader,
  type Sight,
} from '../loads';
import { isActiveShipment, type Reading } from '../vehicles';
import { isPartyTo, isStanding, type ShipmentRow } from './access';

interface CodeState {
  code: string | null;
  triesLeft: number;
  lockedUntil: string | null;
}

interface Joined extends Record<CodeKind, CodeState> {
  carrier: Profile;
  cargoOwner: Profile;
  vehicle: { type: VehicleType; body: VehicleBody | null; photoUrl: string | null };
  /** The line between the load's rounded points. Read only once the shipment has ended. */
  publicPolyline: string | null;
}

type JoinedRow = ShipmentRow & Joined;

/** For a carrier, the code itself never leaves the database. */
const codeState = (kind: CodeKind, caller: Caller): RawBuilder<CodeState> => sql`(
  select json_build_object(
    'code', case when ${caller.role === 'cargo'} and ${isStanding} then code end,
    'triesLeft', tries_left,
    'lockedUntil', locked_until)
  from handover_codes where shipment_id = shipments.id and kind = ${kind}
)`;

const vehicleFacts = sql<Joined['vehicle']>`(
  select json_build_object('type', type, 'body', body, 'photoUrl', photo_url)
  from vehicles where vehicles.id = shipments.vehicle_id
)`;

const publicPolyline = sql<string | null>`(
  select route_polyline from loads where loads.id = shipments.load_id and not (${isActiveShipment})
)`;

const joined = (caller: Caller) =>
  [
    codeState('loading', caller).as('loading'),
    codeState('delivery', caller).as('delivery'),
    profileOf('shipments.carrierId').as('carrier'),
    profileOf('shipments.cargoOwnerId').as('cargoOwner'),
    vehicleFacts.as('vehicle'),
    publicPolyline.as('publicPolyline'),
  ] as const;

const iso = (time: Date | string | null): string | null => time && new Date(time).toISOString();

function codeEntry(state: CodeState, now: Date): Shipment['codeEntry'][CodeKind] {
  const { triesLeft, lockedUntil } = currentTries(state, now);
  return { triesLeft, lockedUntil: iso(lockedUntil) };
}

function sightOf({ status, cargoOwner }: JoinedRow, { role }: Caller): Sight {
  if (role === 'cargo') return 'owner';
  return status === 'cancelled' || !cargoOwner ? 'stranger' : 'carrier';
}

function vehicleOf({ vehicle, plate, carrier, status }: JoinedRow): Shipment['vehicle'] {
  if (!carrier) return { ...vehicle, plate: null, photoUrl: null };
  if (status === 'cancelled') return { ...vehicle, plate: maskPlate(plate), photoUrl: null };
  return { ...vehicle, plate };
}

function partyOf(row: JoinedRow, side: 'carrier' | 'cargoOwner', language: Language): Party {
  const { phone, ...names } = shownProfile(row[side], language);
  return { id: row[`${side}Id`], ...names, phone: row.status === 'cancelled' ? null : phone };
}

async function toShipments(
  reading: Reading,
  { caller, language }: Reader,
  rows: JoinedRow[],
): Promise<Shipment[]> {
  const sight = (row: JoinedRow): Sight => sightOf(row, caller);
  return (await withLoads(reading, rows, sight, language)).map((row) => ({
    id: row.id,
    loadId: row.loadId,
    offerId: row.offerId,
    cargoOwnerId: row.cargoOwnerId,
    carrierId: row.carrierId,
    vehicleId: row.vehicleId,
    status: row.status,
    loadingCode: row.loading.code ?? undefined,
    deliveryCode: row.delivery.code ?? undefined,
    codeEntry: {
      loading: codeEntry(row.loading, reading.now),
      delivery: codeEntry(row.delivery, reading.now),
    },
    createdAt: row.createdAt.toISOString(),
    loadedAt: iso(row.loadedAt),
    startedAt: iso(row.startedAt),
    deliveredAt: iso(row.deliveredAt),
    deliveredWithoutCode: row.deliveredWithoutCode,
    cancelledAt: iso(row.cancelledAt),
    cancelledBy: row.cancelledBy,
    priceTry: toLira(row.priceKurus),
    routePolyline: sight(row) === 'stranger' ? (row.publicPolyline ?? '') : row.routePolyline,
    routeEstimated: row.routeEstimated,
    distanceKm: row.distanceKm,
    durationMin: row.durationMin,
    etaAt: iso(row.etaAt),
    co2SavedKg: row.co2SavedKg,
    co2Calculated: row.avoidedEmptyKm !== null,
    load: row.load,
    vehicle: vehicleOf(row),
    carrier: partyOf(row, 'carrier', language),
    cargoOwner: partyOf(row, 'cargoOwner', language),
  }));
}

export async function readShipment(
  reading: Reading,
  reader: Reader,
  id: string,
): Promise<Shipment> {
  const rows = await reading.db
    .selectFrom('shipments')
    .selectAll()
    .select(joined(reader.caller))
    .where('id', '=', id)
    .where(isPartyTo(reader.caller))
    .execute();
  const [shipment] = await toShipments(reading, reader, rows);
  if (!shipment) throw notFound();
  return shipment;
}

const shipmentWords = sql`concat_ws(
  ' ', ${loadWords('shipments.loadId')}, case when ${isStanding} then lower(plate) end
)`;

export async function listShipments(
  reading: Reading,
  reader: Reader,
  query: OwnListQuery,
): Promise<CountedPage<Shipment>> {
  const { caller } = reader;
  let own = reading.db.selectFrom('shipments').where(isPartyTo(caller));
  if (query.scope === 'mine' && caller.role === 'cargo')
    own = own.where('cargoOwnerId', '=', caller.id);
  if (query.phase === 'current') own = own.where(isActiveShipment);
  if (query.phase === 'past') own = own.where((eb) => eb.not(isActiveShipment));
  if (query.q) own = own.where(hasWords(shipmentWords, query.q));

  const page = await newestFirst(own.selectAll().select(joined(caller)), 'shipments.id', query);
  return {
    items: await toShipments(reading, reader, page.items),
    nextCursor: page.nextCursor,
    total: await countOf(own, query, page),
  };
}
