// Finds the trips in a file: which worksheet, where its headings are, and which rows are loads.
import {
  fold,
  MAX_SHEET_ROWS,
  plate,
  sheetTooLong,
  type Language,
  type Text,
} from '@freight-match/core';
import { isFormulaError, textOf } from './cells';
import { columnHeaded, headings, neededColumns, type Column } from './columns';
import {
  fileRefusal,
  HEADING_ROWS,
  MOST_ROWS_READ,
  type Cell,
  type Row,
  type Table,
} from './files';
import { pacedMap } from './pacing';

const FEWEST_HEADINGS = 3;
const MOST_CELLS_OF_A_TOTAL = 4;
const totalLabel = /^((genel|ara|grand|sub) ?)?(toplam|total|sum)\b|\b(toplami?|total):?$/;

/** A row that describes a load. Its empty cells are left out. */
export interface LoadRow {
  number: number;
  cells: Partial<Record<Column, NonNullable<Cell>>>;
  /** It goes on past the last heading, so its cells may have shifted. */
  overflows: boolean;
}

export interface TripSheet {
  name: string | null;
  /** Every worksheet that holds trips. */
  names: string[];
  columns: Map<Column, { heading: string; letter: string }>;
  rows: LoadRow[];
  ignoredColumns: string[];
  ignoredRows: number[];
}

interface Headed {
  table: Table;
  /** Of the headings, among the table's rows. */
  index: number;
  known: number;
}

const columnOf = (cell: Cell): Column | undefined =>
  typeof cell === 'string' ? columnHeaded(cell) : undefined;

const headingsIn = ({ cells }: Row): number =>
  new Set(cells.flatMap((c) => columnOf(c) ?? [])).size;

function findHeadings(table: Table): Headed {
  const counts = table.rows.slice(0, HEADING_ROWS).map(headingsIn);
  const known = Math.max(0, ...counts);
  return { table, known, index: counts.indexOf(known) };
}

const letterOf = (index: number): string =>
  (index < 26 ? '' : letterOf(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

function lacking(columns: Column[]): Text {
  const list = (language: Language): string =>
    columns.map((column) => `“${headings[column][language]}”`).join(', ');
  return {
    tr: `Şu sütun başlıkları bulunamadı: ${list('tr')}. Şablondaki başlıkları kullanın.`,
    en: `These column headings were not found: ${list('en')}. Use the template's headings.`,
  };
}

function placeColumns({ number, cells }: Row): TripSheet['columns'] {
  const columns: TripSheet['columns'] = new Map();
  for (const [index, cell] of cells.entries()) {
    const column = columnOf(cell);
    if (!column) continue;
    const [heading, letter] = [textOf(cell), letterOf(index)];
    const first = columns.get(column)?.letter;
    if (first)
      throw fileRefusal(422, {
        tr: `${first}${number} ve ${letter}${number} başlıkları aynı bilgiyi gösteriyor: “${heading}”. Birini silin ya da adını değiştirin.`,
        en: `The headings in ${first}${number} and ${letter}${number} mean the same: “${heading}”. Delete or rename one.`,
      });
    columns.set(column, { heading, letter });
  }
  const missing = neededColumns.filter((group) => !group.some((column) => columns.has(column)));
  if (missing.length > 0) throw fileRefusal(422, lacking(missing.map(([column]) => column)));
  return columns;
}

/**
 * False for a total, a note, the headings of a later page, and formulas that were filled down past
 * the last load. Anything with a plate is a load.
 */
function isLoad(row: Row, { cells }: LoadRow): boolean {
  const plateText = textOf(cells.plate);
  if (columnHeaded(plateText) === 'plate') return false;
  const filled = Object.values(cells).filter((cell) => !isFormulaError(cell)).length;
  if (filled > MOST_CELLS_OF_A_TOTAL || plate.safeParse(plateText).success) return true;
  return filled > 1 && !row.cells.some((cell) => totalLabel.test(fold(textOf(cell))));
}

async function chooseTable(tables: Table[], name?: string): Promise<[Headed, string[]]> {
  const headed = (await pacedMap(tables, findHeadings)).filter(
    ({ known }) => known >= FEWEST_HEADINGS,
  );
  const complete = headed.filter(
    ({ known, table, index }) => known >= neededColumns.length && table.rows.length > index + 1,
  );
  const chosen = name
    ? headed.find(({ table }) => table.name === name)
    : (complete[0] ?? headed.toSorted((a, b) => b.known - a.known)[0]);
  if (chosen) return [chosen, complete.flatMap(({ table }) => table.name ?? [])];
  throw fileRefusal(
    422,
    name
      ? {
          tr: `Dosyada sefer içeren “${name}” adlı bir sayfa yok.`,
          en: `The file has no worksheet of trips named “${name}”.`,
        }
      : lacking(neededColumns.map(([column]) => column)),
  );
}

export async function findTripSheet(tables: Table[], name?: string): Promise<TripSheet> {
  const [{ table, index }, names] = await chooseTable(tables, name);
  if (table.rows.length === MOST_ROWS_READ) throw fileRefusal(413, sheetTooLong);
  const [top = { number: 0, cells: [] }, ...body] = table.rows.slice(index);
  const columns = placeColumns(top);
  const order = top.cells.map(columnOf);

  const rows: LoadRow[] = [];
  const ignoredRows: number[] = [];
  await pacedMap(body, (row) => {
    const overflows = row.cells.slice(order.length).some(textOf);
    const load: LoadRow = { number: row.number, cells: {}, overflows };
    for (const [at, column] of order.entries()) {
      const cell = row.cells[at] ?? '';
      const value = typeof cell === 'string' ? textOf(cell) : cell;
      if (column && value !== '') load.cells[column] = value;
    }
    if (isLoad(row, load)) rows.push(load);
    else ignoredRows.push(row.number);
  });

  if (rows.length > MAX_SHEET_ROWS) throw fileRefusal(413, sheetTooLong);
  if (rows.length === 0)
    throw fileRefusal(422, {
      tr: 'Başlıkların altında sefer yok. Her yük için bir satır doldurun.',
      en: 'There are no trips under the headings. Fill in one row for each load.',
    });
  const ignoredColumns = top.cells.filter((_, at) => !order[at]).map(textOf);
  return {
    name: table.name,
    names,
    columns,
    rows,
    ignoredColumns: ignoredColumns.filter(Boolean),
    ignoredRows,
  };
}
