// Turns what a carrier gave into the trip that is stored, or says by field what is wrong with it.
import {
  isMaskedIdNo,
  isTestDriver,
  partyNumberNeeded,
  type GoodsKind,
  type ReportedEnd,
  type ReportedLoad,
  type ReportInput,
  type Text,
} from '@freight-match/core';
import { serviceAt } from '@freight-match/uetds';
import { sql, type RawBuilder } from 'kysely';
import { newId, type Db } from '../../db';
import type { StoredLoad, StoredParty, StoredTrip } from '../../db/tables/etds';
import { Refusal } from '../../http';
import type { Services } from '../../services';
import { cachedCodeLists } from './code-lists';
import { storedCrew } from './crews';
import { resolveEnd } from './districts';
import { senderOf } from './senders';

type Problems = Record<string, Text>;

export type Preparation = { ok: true; prepared: StoredTrip } | { ok: false; problems: Problems };

type ShipmentNumbers = Record<'sender' | 'receiver', Omit<StoredParty, 'name'>>;

/** What the inputs refer to. It holds only what is the carrier's own. */
interface Facts {
  services: Services;
  plates: Map<string, string>;
  shipments: Map<string, ShipmentNumbers>;
  goodsKinds: GoodsKind[];
}

const faults = {
  invalid: {
    tr: 'Bildirimde eksik ya da hatalı bilgi var.',
    en: 'Some of the report is missing or wrong.',
  },
  notYourVehicle: {
    tr: 'Kendi araçlarınızdan birini seçin.',
    en: 'Choose one of your own vehicles.',
  },
  notYourShipment: { tr: 'Böyle bir taşımanız yok.', en: 'You have no such shipment.' },
  shipmentTwice: {
    tr: 'Bu taşıma bildirimde zaten var.',
    en: 'This shipment is in the report already.',
  },
  testDriver: {
    tr: 'Bu T.C. kimlik numarası geçerli değil; yalnızca Bakanlığın test servisinde kullanılabilir.',
    en: "This ID number is not valid; only the ministry's test service takes it.",
  },
  goodsKind: { tr: 'Yükün cinsini seçin.', en: 'Choose the kind of goods.' },
  dangerous: { tr: 'Tehlikeli madde bilgilerini girin.', en: 'Give the dangerous-goods details.' },
} satisfies Problems;

const among = (ids: string[]): RawBuilder<string> => sql<string>`any(${[...new Set(ids)]}::uuid[])`;

async function gatherFacts(
  services: Services,
  db: Db,
  carrierId: string,
  inputs: ReportInput[],
): Promise<Facts> {
  const vehicles = await db
    .selectFrom('vehicles')
    .select(['id', 'plate'])
    .where('ownerId', '=', carrierId)
    .where('active', '=', true)
    .where('id', '=', among(inputs.map(({ vehicleId }) => vehicleId)))
    .execute();
  const named = inputs.flatMap(({ loads }) => loads.flatMap(({ shipmentId }) => shipmentId ?? []));
  const shipments =
    named.length === 0
      ? []
      : await db
          .selectFrom('shipments')
          .innerJoin('loads', 'loads.id', 'shipments.loadId')
          .select(['shipments.id', 'shipments.companyId', 'cargoOwnerId'])
          .select(sql<string | null>`loads.recipient ->> 'taxOrIdNo'`.as('receiver'))
          .where('carrierId', '=', carrierId)
          .where('shipments.status', '!=', 'cancelled')
          .where('shipments.id', '=', among(named))
          .execute();
  const numbers = new Map<string, ShipmentNumbers>();
  for (const shipment of shipments)
    numbers.set(shipment.id, {
      sender: await senderOf(db, shipment),
      receiver: { taxOrIdNo: shipment.receiver ?? '', suppliedBy: shipment.cargoOwnerId },
    });
  return {
    services,
    plates: new Map(vehicles.map(({ id, plate }) => [id, plate])),
    shipments: numbers,
    goodsKinds: (await cachedCodeLists(db)).goodsKinds,
  };
}

/** An edited load keeps its id. One sent without takes over a spare id, so an edit stays an edit. */
function withIds(loads: ReportedLoad[], earlier: StoredLoad[]): (ReportedLoad & { id: string })[] {
  const spare = new Set(earlier.map(({ id }) => id));
  const kept = loads.map(({ id }) => (id && spare.delete(id) ? id : undefined));
  const spares = [...spare];
  return loads.map((load, index) => ({ ...load, id: kept[index] ?? spares.shift() ?? newId() }));
}

const iso = (moment: string): string => new Date(moment).toISOString();

function prepareLoad(
  facts: Facts,
  load: ReportedLoad & { id: string },
  earlier: StoredLoad[],
  fault: (field: string, text: Text) => void,
): StoredLoad {
  const { id, shipmentId = null, dangerous } = load;
  const shipment = shipmentId ? facts.shipments.get(shipmentId) : undefined;
  if (shipmentId && !shipment) fault('shipmentId', faults.notYourShipment);

  function party(side: 'sender' | 'receiver'): StoredParty {
    const { name, taxOrIdNo } = load[side];
    if (taxOrIdNo && !isMaskedIdNo(taxOrIdNo)) return { name, taxOrIdNo, suppliedBy: null };
    const before = earlier.find((each) => shipmentId && each.shipmentId === shipmentId)?.[side];
    const current = shipment?.[side] ?? { taxOrIdNo: '', suppliedBy: null };
    // Whoever gave a number may have corrected it. A successor's would not match the name.
    const supersedes = current.taxOrIdNo !== '' && current.suppliedBy === before?.suppliedBy;
    if (before?.suppliedBy && !supersedes) return { ...before, name };
    if (!current.taxOrIdNo) fault(`${side}.taxOrIdNo`, partyNumberNeeded);
    return { ...current, name };
  }

  function end(side: 'origin' | 'destination'): ReportedEnd {
    const resolved = resolveEnd(facts.services, load[side]);
    if ('district' in resolved) return resolved;
    fault(`${side}.district`, resolved);
    return load[side];
  }

  // A kind that our copy of the list lacks may be new, so that one is for the ministry to judge.
  const kind = facts.goodsKinds.find((each) => each.id === load.goodsKindId);
  if (!load.goodsKindId && facts.goodsKinds.length > 0) fault('goodsKindId', faults.goodsKind);
  if (kind?.dangerous && !dangerous) fault('dangerous', faults.dangerous);

  return {
    id,
    shipmentId,
    sender: party('sender'),
    receiver: party('receiver'),
    origin: end('origin'),
    destination: end('destination'),
    goodsKindId: load.goodsKindId ?? null,
    goodsKindName: kind?.name ?? null,
    goodsNote: load.goodsNote || null,
    perishableKindId: load.perishableKindId ?? null,
    dangerous: dangerous ? { ...dangerous, exemption: dangerous.exemption ?? null } : null,
    weightKg: load.weightKg,
    loadsAt: load.loadsAt ? iso(load.loadsAt) : null,
    unloadsAt: load.unloadsAt ? iso(load.unloadsAt) : null,
  };
}

function prepareTrip(facts: Facts, input: ReportInput, earlier?: StoredTrip): Preparation {
  const problems: Problems = {};
  const { vehicleId } = input;
  // A report can still be corrected after its vehicle has been sold.
  const plate =
    facts.plates.get(vehicleId) ?? (earlier?.vehicleId === vehicleId ? earlier.plate : '');
  if (!plate) problems.vehicleId = faults.notYourVehicle;

  const { uetdsUrl } = facts.services.config;
  for (const field of ['driverIdNo', 'secondDriverIdNo'] as const)
    if (isTestDriver(input[field] ?? '') && (!uetdsUrl || serviceAt(uetdsUrl) !== 'ministry_test'))
      problems[field] = faults.testDriver;

  const earlierLoads = earlier?.loads ?? [];
  const loads = withIds(input.loads, earlierLoads).map((load, index) => {
    const fault = (field: string, text: Text): void =>
      void (problems[`loads.${index}.${field}`] = text);
    const first = input.loads.findIndex(({ shipmentId }) => shipmentId === load.shipmentId);
    if (load.shipmentId && first < index) fault('shipmentId', faults.shipmentTwice);
    return prepareLoad(facts, load, earlierLoads, fault);
  });

  if (Object.keys(problems).length > 0) return { ok: false, problems };
  const times = { startsAt: iso(input.startsAt), endsAt: iso(input.endsAt) };
  return { ok: true, prepared: { vehicleId, plate, ...storedCrew(input), ...times, loads } };
}

/** Checks many reports with a few queries, and writes nothing. */
export async function prepareReports(
  services: Services,
  carrierId: string,
  inputs: ReportInput[],
): Promise<Preparation[]> {
  const facts = await gatherFacts(services, services.db, carrierId, inputs);
  return inputs.map((input) => prepareTrip(facts, input));
}

export async function prepareReport(
  services: Services,
  db: Db,
  carrierId: string,
  input: ReportInput,
  earlier?: StoredTrip,
): Promise<Preparation> {
  return prepareTrip(await gatherFacts(services, db, carrierId, [input]), input, earlier);
}

export function orRefuse(preparation: Preparation): StoredTrip {
  if (preparation.ok) return preparation.prepared;
  const { problems: fields } = preparation;
  const foreign = Object.values(fields).find(
    (text) => text === faults.notYourVehicle || text === faults.notYourShipment,
  );
  throw foreign
    ? new Refusal(404, 'not_found', foreign, { fields })
    : new Refusal(422, 'invalid', faults.invalid, { fields });
}
