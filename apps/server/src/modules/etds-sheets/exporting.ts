import {
  dayOf,
  formatClock,
  formatInIstanbul,
  formatNumber,
  formatPlate,
  MAX_SHEET_ROWS,
  provinceName,
  referenceLabel,
  sheetMediaTypes,
  type CodeEntry,
  type CodeLists,
  type EtdsReport,
  type Language,
  type ReportFilter,
  type ReportStatus,
  type SheetFormat,
  type ShownLoad,
  type Text,
} from '@freight-match/core';
import { Refusal, type DownloadedFile } from '../../http';
import { listReports, type Reader } from '../etds';
import {
  exportColumns,
  headings,
  templateColumns,
  type Column,
  type ExportColumn,
} from './columns';
import type { Cell, SheetFiles, Worksheet, WriteJob } from './files';
import { pacedMap } from './pacing';

const REPORTS_PER_QUERY = 250;
/** Rows of the template that are formatted ahead, so that a typed number keeps its zeros. */
const TEMPLATE_ROWS = 200;
const [NARROWEST, WIDEST] = [14, 45];

const notText: Column[] = ['startDate', 'endDate', 'weightKg'];

const statusNames: Record<ReportStatus, Text> = {
  queued: { tr: 'Sırada, henüz bildirilmedi', en: 'Queued, not filed yet' },
  sending: { tr: 'Gönderiliyor', en: 'Sending' },
  accepted: { tr: 'Kabul edildi', en: 'Accepted' },
  rejected: { tr: 'Reddedildi', en: 'Rejected' },
  failed: { tr: 'Gönderilemedi', en: 'Failed' },
  cancelled: { tr: 'İptal edildi', en: 'Cancelled' },
};

const words = {
  trips: { tr: 'Seferler', en: 'Trips' },
  lists: { tr: 'Listeler', en: 'Lists' },
  filedByHand: { tr: 'e-Devlet’ten bildirildi', en: 'Filed on e-Devlet' },
  tooMany: {
    tr: `Bir dosyaya en çok ${formatNumber(MAX_SHEET_ROWS)} satır sığar. Daha kısa bir tarih aralığı seçin.`,
    en: `A file holds at most ${formatNumber(MAX_SHEET_ROWS)} rows. Choose a shorter range of dates.`,
  },
} satisfies Record<string, Text>;

export interface Writer {
  files: SheetFiles;
  format: SheetFormat;
  language: Language;
  lists: CodeLists;
}

function statusOf({ status, cancellation, test }: EtdsReport, language: Language): string {
  const byHand = status === 'cancelled' && cancellation?.filedByHand;
  const name = (byHand ? words.filedByHand : statusNames[status])[language];
  return status === 'accepted' && test ? `${name} (TEST)` : name;
}

function cellsOf(
  report: EtdsReport,
  load: ShownLoad,
  { format, language, lists }: Writer,
): Record<ExportColumn, Cell> {
  const trip = report.payload;
  const named = (list: CodeEntry[], code: string | null = null): Cell =>
    list.find(({ id }) => id === code)?.name ?? code;
  const date = (moment: string): Cell =>
    format === 'csv' ? formatInIstanbul(moment, 'DD.MM.YYYY') : new Date(dayOf(moment));
  const moment = (at: string | null): Cell => at && formatInIstanbul(at, 'DD.MM.YYYY HH:mm');
  return {
    plate: formatPlate(trip.plate),
    driverIdNo: trip.driverIdNo,
    startDate: date(trip.startsAt),
    startTime: formatClock(trip.startsAt),
    endDate: date(trip.endsAt),
    endTime: formatClock(trip.endsAt),
    senderName: load.sender.name,
    senderNo: load.sender.taxOrIdNo,
    receiverName: load.receiver.name,
    receiverNo: load.receiver.taxOrIdNo,
    originProvince: provinceName(load.origin.provinceCode),
    origin: load.origin.district,
    destinationProvince: provinceName(load.destination.provinceCode),
    destination: load.destination.district,
    goodsKind: load.goodsKindName ?? load.goodsKindId,
    weightKg: format === 'csv' ? String(load.weightKg).replace('.', ',') : load.weightKg,
    driverName: trip.driverName,
    trailerPlate: trip.trailerPlate && formatPlate(trip.trailerPlate),
    secondDriverIdNo: trip.secondDriverIdNo,
    secondDriverName: trip.secondDriverName,
    goodsNote: load.goodsNote,
    perishableKind: named(lists.perishableKinds, load.perishableKindId),
    unId: load.dangerous?.unId ?? null,
    carriageMode: named(lists.carriageModes, load.dangerous?.carriageMode),
    exemption: named(lists.exemptions, load.dangerous?.exemption),
    loadsAt: moment(load.loadsAt),
    unloadsAt: moment(load.unloadsAt),
    status: statusOf(report, language),
    reference: referenceLabel(report, language),
    error: load.error ?? report.error,
  };
}

function worksheet(name: Text, columns: Column[], body: Cell[][], language: Language): Worksheet {
  const rows = [columns.map((column) => headings[column][language]), ...body];
  const longest = (index: number): number =>
    Math.max(...rows.map(({ [index]: cell }) => (typeof cell === 'string' ? cell.length : 0)));
  return {
    sheet: name[language],
    rows,
    columns: columns.map((_, index) => ({
      width: Math.min(Math.max(longest(index) + 2, NARROWEST), WIDEST),
    })),
    isText: columns.map((column) => !notText.includes(column)),
  };
}

/** CSV takes only the first worksheet, and is written as a Turkish Excel opens it. */
async function download(
  { files, format }: Writer,
  name: string,
  sheets: [Worksheet, ...Worksheet[]],
): Promise<DownloadedFile> {
  const job: WriteJob =
    format === 'xlsx'
      ? { task: format, sheets }
      : {
          task: format,
          rows: sheets[0].rows.filter((cells) => cells.some(Boolean)),
          options: {
            delimiter: ';',
            record_delimiter: 'windows',
            bom: true,
            escape_formulas: true,
          },
        };
  return {
    bytes: await files.write(job),
    contentType: sheetMediaTypes[format],
    filename: `${name}.${format}`,
  };
}

export function writeTemplate(writer: Writer): Promise<DownloadedFile> {
  const { language, lists } = writer;
  const blanks = Array.from({ length: TEMPLATE_ROWS }, () => templateColumns.map(() => null));
  const choices = [lists.goodsKinds, lists.perishableKinds, lists.carriageModes, lists.exemptions];
  const names = Array.from({ length: Math.max(...choices.map(({ length }) => length)) }, (_, row) =>
    choices.map((list) => list[row]?.name ?? null),
  );
  const listed: Column[] = ['goodsKind', 'perishableKind', 'carriageMode', 'exemption'];
  return download(writer, 'u-etds-template', [
    worksheet(words.trips, templateColumns, blanks, language),
    ...(names.length > 0 ? [worksheet(words.lists, listed, names, language)] : []),
  ]);
}

export async function exportReports(
  writer: Writer,
  reader: Reader,
  filter: ReportFilter,
): Promise<DownloadedFile> {
  const loads: [EtdsReport, ShownLoad][] = [];
  let cursor: string | undefined;
  do {
    const page = await listReports(reader, { ...filter, cursor, limit: REPORTS_PER_QUERY });
    for (const report of page.items)
      for (const load of report.payload.loads) loads.push([report, load]);
    if (loads.length > MAX_SHEET_ROWS)
      throw new Refusal(413, 'too_large', words.tooMany, { field: 'from' });
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

  const rows = await pacedMap(loads, ([report, load]) => {
    const cells = cellsOf(report, load, writer);
    return exportColumns.map((column) => cells[column]);
  });
  return download(writer, 'u-etds', [worksheet(words.trips, exportColumns, rows, writer.language)]);
}
