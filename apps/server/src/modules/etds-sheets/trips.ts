// Gathers rows into trips, and checks each by the rules of a report that is typed in.
import {
  epochMs,
  fold,
  inLanguage,
  MAX_LOADS_PER_REPORT,
  MINUTE_MS,
  reportInput,
  type Language,
  type ReportInput,
  type Text,
} from '@freight-match/core';
import { tripColumns, type Column } from './columns';
import { tripFieldColumns, type LoadFields, type ReadRow, type TripFields } from './reading';

export interface SheetTrip {
  rows: [ReadRow, ...ReadRow[]];
  fields: TripFields;
}

const ownFieldColumns: Record<string, Column> = tripFieldColumns;
const loadFieldColumns: Record<string, Column> = {
  'sender.name': 'senderName',
  'sender.taxOrIdNo': 'senderNo',
  'receiver.name': 'receiverName',
  'receiver.taxOrIdNo': 'receiverNo',
  origin: 'origin',
  destination: 'destination',
  goodsKindId: 'goodsKind',
  goodsNote: 'goodsNote',
  perishableKindId: 'perishableKind',
  'dangerous.carriageMode': 'carriageMode',
  'dangerous.exemption': 'exemption',
  dangerous: 'unId',
  loadsAt: 'loadsAt',
  unloadsAt: 'unloadsAt',
};

const faults = {
  unknownVehicle: {
    tr: 'Bu plaka araçlarınız arasında yok. Plakayı düzeltin ya da aracı Araçlar sekmesinden ekleyin.',
    en: 'This plate is not among your vehicles. Correct it, or add the vehicle on the Vehicles tab.',
  },
  tooManyLoads: {
    tr: `Bir seferde en çok ${MAX_LOADS_PER_REPORT} yük olabilir.`,
    en: `A trip can have at most ${MAX_LOADS_PER_REPORT} loads.`,
  },
  exported: {
    tr: 'Bu satır dışa aktarılmış bir bildirimden geliyor ve zaten bildirilmiş olabilir. Yeni bir seferse bu hücreyi boşaltın.',
    en: 'This row comes from an export, and may have been filed already. If it is a new trip, empty this cell.',
  },
  differs: (row: number): Text => ({
    tr: `Aynı seferin ${row}. satırında başka bir değer var. İkisini eşitleyin; ayrı bir seferse başlangıç saatini değiştirin.`,
    en: `Row ${row} of the same trip says something else. Make them agree, or change the start if this is another trip.`,
  }),
  repeats: (row: number): Text => ({
    tr: `${row}. satırın aynısı. Fazlaysa silin; ikinci bir yükse ağırlıkları tek satırda toplayın.`,
    en: `The same as row ${row}. Delete it, or if it is a second load, add the weights up in one row.`,
  }),
};

const minuteOf = (moment: string | null | undefined): number | null =>
  moment ? Math.floor(epochMs(moment) / MINUTE_MS) : null;

/** A vehicle starts one trip at a time, so this names a trip in any file and among the reports. */
export const tripKey = ({ plate, startsAt }: Pick<TripFields, 'plate' | 'startsAt'>): string =>
  `${plate} ${minuteOf(startsAt)}`;

const comparable = (values: unknown[]): string =>
  fold(JSON.stringify(values.map((value) => value || null))).replace(/\\[nrt]|\s/g, '');

const loadContent = (load: LoadFields): string =>
  comparable([
    ...[load.sender, load.receiver].flatMap(({ name, taxOrIdNo }) => [name, taxOrIdNo]),
    ...[load.origin, load.destination].flatMap((end) => [end?.provinceCode, end?.district]),
    ...[load.dangerous?.unId, load.dangerous?.carriageMode, load.dangerous?.exemption],
    ...[load.goodsKindId, load.goodsNote, load.perishableKindId, load.weightKg],
    ...[load.loadsAt, load.unloadsAt].map(minuteOf),
  ]);

/** Equal for two trips of one key that tell the ministry the same, whatever their loads' order. */
export function tripContent(
  trip: Partial<Record<keyof TripFields, string | null>>,
  loads: LoadFields[],
): string {
  const crew = [minuteOf(trip.endsAt), trip.driverIdNo, trip.secondDriverIdNo, trip.trailerPlate];
  return [comparable(crew), ...loads.map(loadContent).toSorted()].join();
}

export function gatherTrips(rows: ReadRow[]): SheetTrip[] {
  const trips = new Map<string | ReadRow, SheetTrip>();
  let above: SheetTrip | undefined;
  for (const read of rows) {
    const continues = tripColumns.every((column) => read.row.cells[column] === undefined);
    const key = read.trip.plate && read.trip.startsAt ? tripKey(read.trip) : read;
    const trip = continues ? above : trips.get(key);
    above = trip ?? { rows: [read], fields: { ...read.trip } };
    if (trip) join(trip, read);
    else trips.set(key, above);
  }
  return [...trips.values()];
}

function join(trip: SheetTrip, read: ReadRow): void {
  for (const field of Object.keys(tripFieldColumns) as (keyof TripFields)[]) {
    const value = read.trip[field];
    const agreed = (trip.fields[field] ??= value);
    if (value && agreed && fold(value) !== fold(agreed))
      read.fault(tripFieldColumns[field], faults.differs(trip.rows[0].row.number));
  }
  trip.rows.push(read);
}

/** Puts a fault in a report's field, such as `loads.1.sender.name`, on the cell that it came from. */
export function blame({ rows }: SheetTrip, field: string, message: Text | string): void {
  const [, index = 0, loadField] = /^loads\.(\d+)\.(.+)/.exec(field) ?? [];
  const { row, fault, faults: found } = rows[Number(index)] ?? rows[0];
  const column = loadField
    ? (loadFieldColumns[loadField] ??
      loadFieldColumns[loadField.split('.')[0] ?? ''] ??
      (row.cells.weightTonnes === undefined ? 'weightKg' : 'weightTonnes'))
    : (ownFieldColumns[field] ?? 'plate');
  // A field that is missing because another of its cells is unclear has been explained there.
  const isSplit = ['startsAt', 'endsAt', 'origin', 'destination'].includes(loadField ?? field);
  const isExplained = isSplit && row.cells[column] !== undefined && found.length > 0;
  if (!isExplained) fault(column, message);
}

export const isSound = ({ rows }: SheetTrip): boolean =>
  rows.every((read) => read.faults.length === 0);

/** The report that a new trip would be. Null when a fault has been noted on one of its rows. */
export function checkTrip(
  trip: SheetTrip,
  vehicleId: string | undefined,
  language: Language,
): ReportInput | null {
  const { rows, fields } = trip;
  if (fields.plate && !vehicleId) rows[0].fault('plate', faults.unknownVehicle);
  rows[MAX_LOADS_PER_REPORT]?.fault('plate', faults.tooManyLoads);
  const checked = rows.slice(0, MAX_LOADS_PER_REPORT);

  const contents = checked.map(({ load }) => loadContent(load));
  for (const [index, { row, fault }] of checked.entries()) {
    const first = checked[contents.indexOf(contents[index] ?? '')]?.row ?? row;
    if (row.cells.status !== undefined) fault('status', faults.exported);
    else if (first !== row) fault('senderName', faults.repeats(first.number));
  }

  const loads = checked.map(({ load }) => load);
  const result = reportInput.safeParse({ ...fields, vehicleId, loads }, inLanguage(language));
  for (const { path, message } of result.error?.issues ?? []) blame(trip, path.join('.'), message);
  return result.success && isSound(trip) ? result.data : null;
}
