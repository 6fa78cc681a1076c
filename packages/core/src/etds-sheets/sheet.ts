import * as z from 'zod';
import { fileDownload, fileUpload, freeText, id, route, timestamp } from '../api';
import { reportFilter, reportStatus, shownLoad } from '../etds';
import { formatNumber, type Text } from '../text';
import { MINUTE_MS } from '../time';

/** For an import and an export alike. A row is one load. */
export const MAX_SHEET_ROWS = 5000;
export const MAX_SHEET_MEGABYTES = 5;
export const MAX_SHEET_BYTES = MAX_SHEET_MEGABYTES * 2 ** 20;
/** An .xlsx is a zip archive. A full export unpacks to about 5 MB. */
export const MAX_UNPACKED_SHEET_MEGABYTES = 50;
export const PREVIEWED_TRIPS_PER_VERDICT = 50;
export const PREVIEWED_FAULTS = 200;
/** Covers the upload of the largest file on a slow mobile line. */
export const SHEET_CALL_TIMEOUT_MS = 2 * MINUTE_MS;

export const sheetTooLarge: Text = {
  tr: `Dosya en çok ${MAX_SHEET_MEGABYTES} MB olabilir. Seferleri birkaç dosyaya bölün.`,
  en: `The file must be at most ${MAX_SHEET_MEGABYTES} MB. Split the trips over several files.`,
};

export const sheetTooLong: Text = {
  tr: `Bir dosyada en çok ${formatNumber(MAX_SHEET_ROWS)} satır olabilir. Seferleri birkaç dosyaya bölün.`,
  en: `A file can hold at most ${formatNumber(MAX_SHEET_ROWS)} rows. Split the trips over several files.`,
};

export const sheetFormat = z.enum(['xlsx', 'csv']);
export type SheetFormat = z.output<typeof sheetFormat>;

export const sheetMediaTypes: Record<SheetFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

/**
 * What an import does with a trip. Only a `new` one is queued. A `saved` one has a report already,
 * and a `changed` one has a report that says something else.
 */
export const tripVerdict = z.enum(['new', 'saved', 'changed', 'invalid']);
export type TripVerdict = z.output<typeof tripVerdict>;

const tripCounts = z.record(tripVerdict, z.int());
export type TripCounts = z.output<typeof tripCounts>;

export const sheetFault = z.object({
  /** As the spreadsheet numbers it. */
  row: z.int(),
  /** The heading, as the file has it. */
  column: z.string(),
  /** Such as "F12". Null when the file lacks the column. */
  cell: z.string().nullable(),
  value: z.string(),
  message: z.string(),
});
export type SheetFault = z.output<typeof sheetFault>;

export const previewedTrip = z.object({
  verdict: tripVerdict.exclude(['invalid']),
  rows: z.array(z.int()),
  plate: z.string(),
  startsAt: timestamp,
  /** As the file has it. Null when a row of a trip that has a report cannot be read. */
  reading: z
    .object({
      endsAt: timestamp,
      driverIdNo: z.string(),
      loads: z.array(
        shownLoad.pick({
          sender: true,
          receiver: true,
          origin: true,
          destination: true,
          goodsKindName: true,
          weightKg: true,
        }),
      ),
    })
    .nullable(),
  report: z.object({ id, status: reportStatus, test: z.boolean() }).nullable(),
  /** Worth a look, but no bar to importing. */
  warnings: z.array(z.enum(['started', 'overlaps', 'shipment'])),
});
export type PreviewedTrip = z.output<typeof previewedTrip>;

export const sheetPreview = z.object({
  /** The worksheet that was read, and all of those that hold trips. A CSV file has none. */
  sheet: z.string().nullable(),
  sheets: z.array(z.string()),
  ignoredColumns: z.array(z.string()),
  /** Totals, notes and repeated headings. */
  ignoredRows: z.array(z.int()),
  counts: tripCounts,
  /** The first of each verdict. */
  trips: z.array(previewedTrip),
  /** The first of `faultCount`. */
  faults: z.array(sheetFault),
  faultCount: z.int(),
});
export type SheetPreview = z.output<typeof sheetPreview>;

const formatQuery = z.object({ format: sheetFormat.default('xlsx') });
const sheetQuery = z.object({
  /** The worksheet to read. The first that holds trips, unless given. */
  sheet: freeText(100).optional(),
});

const sheets = { access: 'carrier', topics: [] } as const;

export const reportSheetRoutes = {
  template: route({
    ...sheets,
    method: 'GET',
    path: '/etds/sheets/template',
    summary: 'An empty sheet with the headings that an import reads',
    query: formatQuery,
    response: fileDownload,
  }),
  preview: route({
    ...sheets,
    method: 'POST',
    path: '/etds/sheets/preview',
    summary: 'What importing this .xlsx or CSV file would do; saves nothing',
    query: sheetQuery,
    body: fileUpload,
    response: sheetPreview,
  }),
  import: route({
    ...sheets,
    method: 'POST',
    path: '/etds/sheets/import',
    summary: "Queue the file's new trips for U-ETDS; repeating it files nothing twice",
    topics: ['etds'],
    query: sheetQuery.extend({
      /** What a file with an invalid trip does: nothing and 422, or import the rest. */
      invalid: z.enum(['refuse', 'skip']).default('refuse'),
    }),
    body: fileUpload,
    response: z.object({ counts: tripCounts }),
  }),
  export: route({
    ...sheets,
    method: 'GET',
    path: '/etds/sheets/export',
    summary: 'My reports as a sheet, one row for each load, newest first',
    query: formatQuery.extend(reportFilter.shape),
    response: fileDownload,
  }),
};
