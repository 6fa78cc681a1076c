import {
  epochMs,
  PREVIEWED_FAULTS,
  PREVIEWED_TRIPS_PER_VERDICT,
  previewedTrip,
  tripVerdict,
  type PreviewedTrip,
  type SheetFault,
  type SheetPreview,
  type TripCounts,
} from '@freight-match/core';
import { Refusal } from '../../http';
import { saveReports } from '../etds';
import { slicesOf } from './pacing';
import { overlappingSpans } from './queries';
import type { TripSheet } from './table';
import { judgeTrips, type Importer, type JudgedTrip } from './verdicts';

function countsOf(trips: JudgedTrip[]): TripCounts {
  const counts = { new: 0, saved: 0, changed: 0, invalid: 0 };
  for (const { verdict } of trips) counts[verdict]++;
  return counts;
}

const faultsOf = (trips: JudgedTrip[]): SheetFault[] =>
  trips
    .filter(({ verdict }) => verdict === 'invalid')
    .flatMap(({ rows }) => rows.flatMap(({ faults }) => faults))
    .toSorted((a, b) => a.row - b.row);

async function warningsFor(
  { services }: Importer,
  trips: JudgedTrip[],
): Promise<Map<JudgedTrip, PreviewedTrip['warnings']>> {
  const now = services.clock().getTime();
  const warned = new Map<JudgedTrip, PreviewedTrip['warnings']>();
  const fresh = trips.flatMap((trip) => (trip.toSave ? { ...trip.toSave.prepared, trip } : []));
  for (const slice of slicesOf(fresh)) {
    const overlapping = await overlappingSpans(services.db, slice);
    for (const [index, { trip, startsAt }] of slice.entries()) {
      const warnings: PreviewedTrip['warnings'] = [];
      if (overlapping.has(index)) warnings.push('overlaps');
      if (trip.resemblesShipment) warnings.push('shipment');
      if (epochMs(startsAt) < now) warnings.push('started');
      if (warnings.length > 0) warned.set(trip, warnings);
    }
  }
  return warned;
}

export async function previewImport(importer: Importer, sheet: TripSheet): Promise<SheetPreview> {
  const trips = await judgeTrips(importer, sheet);
  const warnings = await warningsFor(importer, trips);
  const warnedFirst = [...warnings.keys(), ...trips.filter((trip) => !warnings.has(trip))];
  const shown = tripVerdict.exclude(['invalid']).options.flatMap((verdict) =>
    warnedFirst
      .filter((trip) => trip.verdict === verdict)
      .slice(0, PREVIEWED_TRIPS_PER_VERDICT)
      .map((trip): PreviewedTrip => {
        const { plate = '', startsAt = '' } = trip.fields;
        const reading = { ...trip.fields, loads: trip.rows.map(({ load }) => load) };
        return {
          verdict,
          plate,
          startsAt,
          rows: trip.rows.map(({ row }) => row.number),
          reading: previewedTrip.shape.reading.safeParse(reading).data ?? null,
          report: trip.report ?? null,
          warnings: warnings.get(trip) ?? [],
        };
      }),
  );
  const faults = faultsOf(trips);
  return {
    sheet: sheet.name,
    sheets: sheet.names,
    ignoredColumns: sheet.ignoredColumns,
    ignoredRows: sheet.ignoredRows,
    counts: countsOf(trips),
    trips: shown,
    faults: faults.slice(0, PREVIEWED_FAULTS),
    faultCount: faults.length,
  };
}

function refusalFor(faults: SheetFault[]): Refusal {
  const fields = faults
    .slice(0, PREVIEWED_FAULTS)
    .map(({ row, column, value, message }): [string, string] => [
      `${row}.${column}`,
      value ? `“${value}”: ${message}` : message,
    ]);
  return new Refusal(
    422,
    'invalid',
    {
      tr: `Dosyada ${faults.length} hatalı hücre var. Hiçbir sefer kaydedilmedi.`,
      en: `The file has faulty cells (${faults.length}). No trip was saved.`,
    },
    { fields: Object.fromEntries(fields) },
  );
}

/**
 * Saves in short transactions, so that a large file holds nobody up. If it is cut short, importing
 * the file again adds the rest.
 */
export async function importTrips(
  importer: Importer,
  sheet: TripSheet,
  invalid: 'refuse' | 'skip',
): Promise<TripCounts> {
  const { services, carrierId } = importer;
  const trips = await judgeTrips(importer, sheet);
  const counts = countsOf(trips);
  if (counts.invalid > 0 && invalid === 'refuse') throw refusalFor(faultsOf(trips));

  let queued = 0;
  for (const reports of slicesOf(trips.flatMap(({ toSave }) => toSave ?? []))) {
    const ids = await services.transact((tx) =>
      saveReports(tx, services, carrierId, reports, { warned: queued > 0 }),
    );
    queued += ids.length;
  }
  return { ...counts, new: queued, saved: counts.saved + counts.new - queued };
}
