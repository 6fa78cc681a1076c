// Reads a row's cells into the fields of a report, and notes each cell that it cannot read.
import {
  plate,
  type CodeEntry,
  type CodeLists,
  type Language,
  type ReportedEnd,
  type SheetFault,
  type ShownLoad,
  type Text,
} from '@freight-match/core';
import type { Services } from '../../services';
import { parsed, readCode, readIdNo, readKg, readText, textOf, Unclear } from './cells';
import { headings, type Column } from './columns';
import type { Cell } from './files';
import { isMonthFirst, momentOf, readDate, readTime } from './moments';
import { readPlace, readProvince } from './places';
import type { LoadRow, TripSheet } from './table';

const LONGEST_VALUE_SHOWN = 80;

type Unsure<Fields> = { [Name in keyof Fields]?: Fields[Name] | null };

/** A field is absent when its cell is empty or cannot be read. */
export type TripFields = Partial<Record<keyof typeof tripFieldColumns, string>>;
export type LoadFields = Unsure<Omit<ShownLoad, 'sender' | 'receiver' | 'dangerous'>> & {
  sender: Partial<ShownLoad['sender']>;
  receiver: Partial<ShownLoad['receiver']>;
  dangerous?: Unsure<NonNullable<ShownLoad['dangerous']>> | null;
};

export interface ReadRow {
  row: LoadRow;
  trip: TripFields;
  load: LoadFields;
  faults: SheetFault[];
  /** Keeps only the first fault of a cell. */
  fault: (column: Column, message: Text | string) => void;
}

export const tripFieldColumns = {
  plate: 'plate',
  startsAt: 'startDate',
  endsAt: 'endDate',
  driverIdNo: 'driverIdNo',
  driverName: 'driverName',
  secondDriverIdNo: 'secondDriverIdNo',
  secondDriverName: 'secondDriverName',
  trailerPlate: 'trailerPlate',
} as const satisfies Record<string, Column>;

const shifted: Text = {
  tr: 'Bu satırda başlıklardan çok hücre var. Virgül ya da noktalı virgül içeren değerleri tırnak içine alın.',
  en: 'This row has more cells than there are headings. Put quotation marks around values with a comma or semicolon.',
};

const readPlate = (cell: Cell): string | Unclear => parsed(plate, textOf(cell));

export function rowReader(
  services: Services,
  sheet: TripSheet,
  lists: CodeLists,
  language: Language,
): (row: LoadRow) => ReadRow {
  const amongMonthFirst = sheet.rows.some(({ cells }) =>
    [cells.startDate, cells.endDate].some(isMonthFirst),
  );
  // A fleet's sheet repeats its places, days and kinds of goods on row after row.
  const seen = new Map<string, unknown>();
  function remembered<Value>(key: unknown[], work: () => Value): Value {
    const name = JSON.stringify(key);
    if (!seen.has(name)) seen.set(name, work());
    return seen.get(name) as Value;
  }

  return (row) => {
    const { cells, number } = row;
    const faults: SheetFault[] = [];

    const fault: ReadRow['fault'] = (column, message) => {
      const { heading = headings[column][language], letter } = sheet.columns.get(column) ?? {};
      if (faults.some((each) => each.column === heading)) return;
      faults.push({
        row: number,
        column: heading,
        cell: letter ? letter + number : null,
        value: textOf(cells[column]).slice(0, LONGEST_VALUE_SHOWN),
        message: typeof message === 'string' ? message : message[language],
      });
    };

    function sure<Value>(column: Column, value: Value | Unclear): Value | undefined {
      return value instanceof Unclear ? void fault(column, value.text) : value;
    }

    function read<Value>(column: Column, as: (cell: Cell) => Value | Unclear): Value | undefined {
      const cell = cells[column];
      return cell === undefined ? undefined : sure(column, as(cell));
    }

    function moment(dateColumn: Column, timeColumn?: Column): string | undefined {
      const date = read(dateColumn, (cell) =>
        remembered(['date', typeof cell, cell], () => readDate(cell, amongMonthFirst)),
      );
      const time = timeColumn && read(timeColumn, readTime);
      if (!date || (timeColumn && cells[timeColumn] !== undefined && !time)) return undefined;
      return sure(timeColumn ?? dateColumn, momentOf(date, time));
    }

    function place(side: 'origin' | 'destination'): ReportedEnd | undefined {
      const provinceColumn = `${side}Province` as const;
      const code = read(provinceColumn, (cell) => readProvince(services.geo, textOf(cell)));
      const text = textOf(cells[side]);
      if (!code && (!text || cells[provinceColumn] !== undefined)) return undefined;
      return sure(
        side,
        remembered(['place', code, text], () => readPlace(services, text, code)),
      );
    }

    const code = (column: Column, list: CodeEntry[]): string | undefined =>
      read(column, (cell) => remembered([column, cell], () => readCode(cell, list)));

    if (row.overflows) fault('plate', shifted);
    const trip: TripFields = {
      plate: read('plate', readPlate),
      startsAt: moment('startDate', 'startTime'),
      endsAt: moment('endDate', 'endTime'),
      driverIdNo: read('driverIdNo', readIdNo),
      driverName: read('driverName', readText),
      secondDriverIdNo: read('secondDriverIdNo', readIdNo),
      secondDriverName: read('secondDriverName', readText),
      trailerPlate: read('trailerPlate', readPlate),
    };
    const goodsKindId = code('goodsKind', lists.goodsKinds);
    const goodsKind = lists.goodsKinds.find(({ id }) => id === goodsKindId);
    const load: LoadFields = {
      sender: { name: read('senderName', readText), taxOrIdNo: read('senderNo', readIdNo) ?? '' },
      receiver: {
        name: read('receiverName', readText),
        taxOrIdNo: read('receiverNo', readIdNo) ?? '',
      },
      origin: place('origin'),
      destination: place('destination'),
      goodsKindId,
      goodsKindName: goodsKind?.name ?? null,
      goodsNote: read('goodsNote', readText),
      perishableKindId: code('perishableKind', lists.perishableKinds),
      weightKg:
        read('weightKg', (cell) => readKg(cell, 'kg')) ??
        read('weightTonnes', (cell) => readKg(cell, 'ton')),
      loadsAt: moment('loadsAt'),
      unloadsAt: moment('unloadsAt'),
    };
    // Fleets use "Taşıma şekli" for other things too, so it counts only for dangerous goods.
    if (goodsKind?.dangerous || cells.unId !== undefined)
      load.dangerous = {
        unId: read('unId', readText),
        carriageMode: code('carriageMode', lists.carriageModes),
        exemption: code('exemption', lists.exemptions),
      };
    return { row, trip, load, faults, fault };
  };
}
