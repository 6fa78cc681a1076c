import { fold, type Moment } from '@freight-match/core';
import { readDay, wireDay, wireLoad, wireTrip, type FiledLoad, type FiledTrip } from './filing';
import { resultCodes, type ReplyOf, type WireResult, type WireTrip } from './operations';
import { accepted, isSuccess, rejection, setback, type Outcome } from './outcome';
import { plateFor } from './service';
import { connect, type Connection } from './transport';

export { CALL_TIMEOUT_MS as UETDS_TIMEOUT_MS, type Connection } from './transport';

/** A trip or load that the ministry holds and that is not cancelled, with our number for it. */
export interface Entry {
  id: string;
  number: string | null;
}

export interface CancelReason {
  code: string;
  note: string;
}

export interface Licence {
  kind: string | null;
  /** The UNET number of the firm that holds the plate. */
  holder: string | null;
  validUntil: string | null;
}

export type LoadDetail = NonNullable<ReplyOf<'yukDetayiV3'>['yukDetayi']>;

export interface UetdsClient {
  /** There is no credential check as such, so this makes a call that changes nothing. */
  testAccount: () => Promise<Outcome>;
  /** Gives the trip's id. */
  addTrip: (trip: FiledTrip) => Promise<Outcome<string>>;
  editTrip: (tripId: string, trip: FiledTrip) => Promise<Outcome>;
  /** Also accepted when the trip is cancelled already. */
  cancelTrip: (tripId: string, reason: CancelReason) => Promise<Outcome>;
  /** Gives an outcome for each load, in order: some may be stored while others are refused. */
  addLoads: (tripId: string, loads: FiledLoad[]) => Promise<Outcome<Outcome<string>[]>>;
  editLoad: (loadId: string, load: FiledLoad) => Promise<Outcome>;
  cancelLoad: (loadId: string, reason: CancelReason) => Promise<Outcome>;
  /** The trips of a plate that start on that day. Never rejected: a refusal proves nothing. */
  listTrips: (plate: string, day: Moment) => Promise<Outcome<Entry[]>>;
  /** The loads of a trip, or null when the trip is cancelled. Never rejected either. */
  listLoads: (tripId: string) => Promise<Outcome<Entry[] | null>>;
  loadDetail: (loadId: string) => Promise<Outcome<LoadDetail>>;
  tripPdf: (tripId: string) => Promise<Outcome<Buffer>>;
  licenceOf: (plate: string) => Promise<Outcome<Licence>>;
  /** Gives the last day of the inspection's validity, if it can be read. */
  inspectionOf: (plate: string) => Promise<Outcome<string | null>>;
  certificatesOf: (idNo: string) => Promise<Outcome<string[]>>;
}

/** Success without the thing that was asked for leaves us knowing nothing. */
function valued<Value>(reply: WireResult, value: Value | undefined): Outcome<Value> {
  if (!isSuccess(reply)) return rejection(reply);
  return value === undefined ? setback('unknown', 'Incomplete reply') : accepted(value);
}

const plain = (reply: WireResult): Outcome => valued(reply, null);

const neverRejected = <Value>(result: Outcome<Value>): Outcome<Value> =>
  result.outcome === 'rejected' ? { ...result, outcome: 'unknown' } : result;

// Whatever is not plainly cancelled counts as live, since the other mistake would file it twice.
const isCancelled = (state = ''): boolean => fold(state).startsWith('iptal');

function liveEntries(rows: { durum?: string; id?: string; number?: string }[]): Outcome<Entry[]> {
  const live = rows.filter(({ durum }) => !isCancelled(durum));
  const entries = live.flatMap(({ id, number = null }) => (id ? [{ id, number }] : []));
  return entries.length === live.length
    ? accepted(entries)
    : setback('unknown', 'Incomplete reply');
}

function readTrips(reply: ReplyOf<'seferListesiV3'>): Outcome<Entry[]> {
  // How the service says "no trips" is not documented: an empty list, or a refusal in these words.
  if (!isSuccess(reply) && !fold(reply.sonucMesaji ?? '').includes('bulunamadi'))
    return rejection(reply);
  return liveEntries(
    reply.seferListesi.map((row) => ({ ...row, id: row.seferId, number: row.firmaSeferNo })),
  );
}

function readLoads(reply: ReplyOf<'seferDetayiV3'>): Outcome<Entry[] | null> {
  if (reply.sonucKodu === resultCodes.tripCancelled || isCancelled(reply.seferDetayi?.durum))
    return accepted(null);
  if (!isSuccess(reply)) return rejection(reply);
  return liveEntries(
    reply.yukListesi.map((row) => ({ ...row, id: row.yukId, number: row.firmaYukNo })),
  );
}

/** Each load's own result counts, whatever the outer code says. */
function readAddedLoads(
  reply: ReplyOf<'sefereYukEkleV3'>,
  loads: FiledLoad[],
): Outcome<Outcome<string>[]> {
  const results = reply.uetdsEsyaSonuc;
  if (results.length === 0) return valued<never>(reply, undefined);
  // Positions seem to start at 1, but that is not documented.
  const firstPosition = results.some(({ sira }) => sira === '0') ? 0 : 1;
  return accepted(
    loads.map(({ number }, index) => {
      const own = results.find(({ firmaYukNo, sira }) =>
        firmaYukNo ? firmaYukNo === number : Number(sira) === index + firstPosition,
      );
      return own ? valued(own, own.yukId) : setback('unknown', 'Incomplete reply');
    }),
  );
}

function readPdf(reply: ReplyOf<'seferRaporuV3'>): Outcome<Buffer> {
  const bytes = Buffer.from(reply.sonucPdf ?? '', 'base64');
  return valued(reply, bytes.subarray(0, 1024).includes('%PDF-') ? bytes : undefined);
}

export function createUetdsClient(connection: Connection): UetdsClient {
  const send = connect(connection);
  const sent = (plate: string): string => plateFor(connection.url, plate);
  const sentTrip = ({ plate, trailerPlate, ...trip }: FiledTrip): WireTrip =>
    wireTrip({ ...trip, plate: sent(plate), trailerPlate: trailerPlate && sent(trailerPlate) });
  return {
    testAccount: () => send('ipListele', {}, plain),
    addTrip: (trip) =>
      send('yeniSeferEkleV3', { seferBilgileriInput: sentTrip(trip) }, (reply) =>
        valued(reply, reply.seferId),
      ),
    editTrip: (seferId, trip) =>
      send('seferDuzenleV3', { seferId, seferBilgileriInput: sentTrip(trip) }, plain),
    cancelTrip: (seferId, { code, note }) =>
      send(
        'seferIptalEtV3',
        { seferId, seferIptalTurKodu: code, seferIptalAciklama: note },
        (reply) => (reply.sonucKodu === resultCodes.tripCancelled ? accepted(null) : plain(reply)),
      ),
    addLoads: (seferId, loads) =>
      send('sefereYukEkleV3', { seferId, yukBilgileriInputList: loads.map(wireLoad) }, (reply) =>
        readAddedLoads(reply, loads),
      ),
    editLoad: (yukId, load) =>
      send('yukDuzenleV3', { yukId, yukBilgileriInput: wireLoad(load) }, plain),
    cancelLoad: (yukId, { code, note }) =>
      send('yukIptalEtV3', { yukId, yukIptalTurKodu: code, yukIptalAciklama: note }, plain),
    listTrips: async (plate, day) =>
      neverRejected(
        await send(
          'seferListesiV3',
          { seferBaslangicTarihi: wireDay(day), plaka: sent(plate) },
          readTrips,
        ),
      ),
    listLoads: async (seferId) =>
      neverRejected(await send('seferDetayiV3', { seferId }, readLoads)),
    loadDetail: (yukId) =>
      send('yukDetayiV3', { yukId }, (reply) => valued(reply, reply.yukDetayi)),
    tripPdf: (seferId) => send('seferRaporuV3', { seferId }, readPdf),
    licenceOf: (plate) =>
      send('yetkiBelgesiKontrol', { plaka: sent(plate) }, (reply) =>
        valued(reply, {
          kind: reply.belgeTuru ?? null,
          holder: reply.unetNo ?? null,
          validUntil: readDay(reply.belgeGecerlilikTarihi),
        }),
      ),
    inspectionOf: (plate) =>
      send('aracMuayeneSorgula', { plaka: sent(plate) }, (reply) =>
        valued(reply, readDay(reply.muayeneGecerlilikTarihi)),
      ),
    certificatesOf: (kimlikNo) =>
      send('meslekiYeterlilikSorgula', { kimlikNo }, (reply) => valued(reply, reply.belgeListesi)),
  };
}
