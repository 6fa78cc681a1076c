// Compares the database, after the last kill, with what the server had said yes to.
import { savedSearchRoutes, trackingRoutes, type Route } from '@freight-match/core';
import type { StandIn } from '@freight-match/uetds';
import { sql } from 'kysely';
import assert from 'node:assert/strict';
import type { Db } from '../../apps/server/src/db';

const STEPS = ['assigned', 'loaded', 'in_transit', 'delivered'];
const ENDINGS = ['delivered', 'cancelled', 'withdrawn', 'declined'];
const ID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

interface Input {
  params?: { id?: string };
  body?: { positions?: { shipmentId: string }[] };
}

export class Ledger {
  writes = 0;
  /** Creations whose reply a kill lost for good. Their repeat was told that they are done. */
  unseen = 0;
  readonly routes = new Set<Route>();
  /** Each record that a reply showed, with its last status. */
  readonly records = new Map<string, string>();
  /** Every id anywhere in a reply. */
  readonly mentioned = new Set<string>();
  readonly tracked = new Set<string>();
  readonly erased = new Set<string>();

  /** A search whose removal was sent may be gone, whether or not the answer came. */
  sending(route: Route, { params }: Input = {}): void {
    if (route === savedSearchRoutes.remove) this.records.delete(params?.id ?? '');
  }

  answered(route: Route, result: unknown, { params, body }: Input = {}): void {
    if (route.method === 'GET') return;
    this.writes++;
    this.routes.add(route);
    for (const [id] of JSON.stringify(result).matchAll(ID)) this.mentioned.add(id);
    const { id, status = '' } = result as { id?: string; status?: string };
    if (id) this.records.set(id, status);
    if (route === savedSearchRoutes.remove) this.erased.add(params?.id ?? '');
    if (route === trackingRoutes.upload)
      for (const { shipmentId } of body?.positions ?? []) this.tracked.add(shipmentId);
  }
}

const halfDone = {
  'an assigned load without a shipment': sql`select id from loads l where (status = 'assigned') <>
    exists (select from shipments where load_id = l.id and status <> 'cancelled')`,
  'an accepted offer without a shipment': sql`select id from offers o
    where status = 'accepted' and not exists (select from shipments where offer_id = o.id)`,
  'a pending offer on a closed load': sql`select o.id from offers o join loads l on l.id = load_id
    where o.status = 'pending' and l.status <> 'open'`,
  'a shipment without both codes': sql`select id from shipments s
    where status = 'assigned' and (select count(*) from handover_codes where shipment_id = s.id) <> 2`,
  'a trip without a running track': sql`select id from shipments s where (status = 'in_transit') <>
    exists (select from tracks where shipment_id = s.id and ended_at is null)`,
  'a count of trips that is off': sql`select id from users u where role = 'carrier' and completed_trips <>
    (select count(*) from shipments where carrier_id = u.id and status = 'delivered')`,
  'a load whose photo is not attached': sql`select id from loads l
    where cardinality(photo_urls) <> (select count(*) from load_photos where load_id = l.id)`,
  'an invite that nobody was told of': sql`select id from invites i where not exists
    (select from notifications where user_id = i.carrier_id and subject ->> 'loadId' = i.load_id::text)`,
  'a deleted user who can sign in': sql`select id from users u
    where (deletion_requested_at is null) <> exists (select from accounts where id = u.id)`,
  "a shipment's report without its shipment": sql`select id from etds_reports r where source = 'shipment'
    and cancellation is null and not exists (select from etds_shipments where report_id = r.id)`,
};

async function auditRecords(db: Db, ledger: Ledger): Promise<void> {
  const { rows } = await sql<{ id: string; status: string; keyed: boolean }>`
    select id, status, true as keyed from loads
    union all select id, status, true from offers
    union all select id, status, true from shipments
    union all select id, status, true from availability
    union all select id, status, true from invites
    union all select id, '', true from vehicles
    union all select id, '', true from saved_searches
    union all select id, '', true from photos
    union all select id, status, source = 'manual' from etds_reports
    union all select id, '', false from users
    union all select id, '', false from companies
  `.execute(db);
  const stored = new Map(rows.map(({ id, status }) => [id, status]));

  for (const [id, status] of ledger.records) {
    const now = stored.get(id);
    assert(now !== undefined, `${id} is lost`);
    const isKept = ENDINGS.includes(status)
      ? now === status
      : now === 'cancelled' || STEPS.indexOf(now) >= STEPS.indexOf(status);
    assert(isKept, `${id} went back from ${status} to ${now}`);
  }
  for (const id of ledger.erased) assert(!stored.has(id), `${id} came back`);
  // These are made by calls that are repeated with their key until they are answered.
  const unknown = rows.filter(({ id, keyed }) => keyed && !ledger.mentioned.has(id));
  assert(unknown.length <= ledger.unseen, `doubles among ${JSON.stringify(unknown)}`);
}

async function auditFilings(db: Db, standIn: StandIn): Promise<void> {
  const filed = standIn.trips().filter(({ cancellation }) => !cancellation);
  const numbers = filed.map(({ fields }) => fields.firmaSeferNo);
  assert.equal(new Set(numbers).size, numbers.length, 'a trip is filed twice');
  const accepted = await db
    .selectFrom('etdsReports')
    .select('id')
    .where('status', '=', 'accepted')
    .execute();
  for (const { id } of accepted) assert(numbers.includes(id), `${id} is not at the ministry`);
}

export async function audit(db: Db, ledger: Ledger, standIn: StandIn): Promise<void> {
  await auditRecords(db, ledger);
  await auditFilings(db, standIn);

  const fixes = await db.selectFrom('positions').select('shipmentId').execute();
  const tracked = new Set(fixes.map(({ shipmentId }) => shipmentId));
  assert(ledger.tracked.size > 0, 'no trip got as far as a position');
  for (const id of ledger.tracked) assert(tracked.has(id), `${id} lost its position`);

  for (const [fault, query] of Object.entries(halfDone))
    assert.deepEqual((await query.execute(db)).rows, [], fault);
}
