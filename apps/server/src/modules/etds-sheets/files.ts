// The server's side of sheet-worker.js.
import {
  MAX_SHEET_ROWS,
  MAX_UNPACKED_SHEET_MEGABYTES,
  MINUTE_MS,
  SECOND_MS,
  sheetTooLong,
  type Text,
} from '@freight-match/core';
import { Mutex } from 'async-mutex';
import type { Options as CsvOptions } from 'csv-stringify';
import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { Refusal } from '../../http';
import { neededColumns } from './columns';

const JOB_LIMIT_MS = 30 * SECOND_MS;
const IDLE_LIMIT_MS = 5 * MINUTE_MS;
const HEAP_LIMIT_MB = 256;

/** How far down the headings may be, below titles and notes. */
export const HEADING_ROWS = 50;
/** Leaves room for as many totals as there are loads. */
export const MOST_ROWS_READ = 2 * MAX_SHEET_ROWS + HEADING_ROWS;
const MOST_COLUMNS_READ = 200;
/** From A1 to a worksheet's last filled row and column. Even an empty one takes memory. */
const MOST_CELLS = 5_000_000;

/** A date cell holds what the spreadsheet shows, as if it were UTC. */
export type Cell = string | number | boolean | Date | null;

export interface Row {
  number: number;
  cells: Cell[];
}

/** A worksheet without its empty rows. CSV has no name. */
export interface Table {
  name: string | null;
  rows: Row[];
}

export interface Worksheet {
  sheet: string;
  /** The first is the headings. */
  rows: Cell[][];
  columns: { width: number }[];
  /** By column. A spreadsheet leaves what is typed into a text column as it is. */
  isText: boolean[];
}

export interface ReadJob {
  task: 'read';
  bytes: Uint8Array;
  headingRows: number;
  minColumns: number;
  maxColumns: number;
  maxRows: number;
  maxCells: number;
  maxUnpackedBytes: number;
}

export type WriteJob =
  { task: 'csv'; rows: Cell[][]; options: CsvOptions } | { task: 'xlsx'; sheets: Worksheet[] };

export type Job = ReadJob | WriteJob;

export interface Outcome {
  tables?: Table[];
  bytes?: Uint8Array;
  failure?: keyof typeof failures;
  error?: Error;
}

export interface SheetFiles {
  read: (bytes: Uint8Array) => Promise<Table[]>;
  write: (job: WriteJob) => Promise<Buffer>;
  close: () => Promise<void>;
}

export const fileRefusal = (status: 413 | 422, text: Text): Refusal =>
  new Refusal(status, status === 413 ? 'too_large' : 'invalid', text, { field: 'file' });

const failures = {
  unreadable: (): Refusal =>
    fileRefusal(422, {
      tr: 'Dosya okunamadı. Excel’de açıp parolasız bir .xlsx ya da CSV olarak kaydedin.',
      en: 'The file cannot be read. Open it in Excel and save it as .xlsx or CSV, with no password.',
    }),
  open_quote: (): Refusal =>
    fileRefusal(422, {
      tr: 'Dosyada kapanmamış bir tırnak (") var. Tırnağı kapatın ya da dosyayı .xlsx olarak kaydedin.',
      en: 'The file has a quotation mark (") that is never closed. Close it, or save the file as .xlsx.',
    }),
  too_long: (): Refusal => fileRefusal(413, sheetTooLong),
  too_big: (): Refusal =>
    fileRefusal(413, {
      tr: `Dosya açıldığında çok büyüyor (sınır ${MAX_UNPACKED_SHEET_MEGABYTES} MB) ya da tablonun çok uzağında dolu hücreler var. Yalnızca seferleri yeni bir dosyaya kopyalayın.`,
      en: `The file is too large once unpacked (the limit is ${MAX_UNPACKED_SHEET_MEGABYTES} MB), or has filled cells far from the table. Copy just the trips into a new file.`,
    }),
};

/** Running out of memory or time ends it by a signal. Any other end is our own fault. */
const lastWords = (code: number | null): Outcome =>
  code === null
    ? { failure: 'too_big' }
    : { error: new Error(`The sheet worker stopped with code ${code}`) };

/** One process does one job at a time. It starts when needed, and ends when idle or overwhelmed. */
export function openSheetFiles(): SheetFiles {
  const turns = new Mutex();
  let worker: ChildProcess | undefined;
  let idle: NodeJS.Timeout | undefined;

  function stop(): void {
    clearTimeout(idle);
    worker?.kill('SIGKILL');
    worker = undefined;
  }

  async function runAlone(job: Job): Promise<Outcome> {
    clearTimeout(idle);
    if (!worker?.connected)
      worker = fork(new URL('./sheet-worker.js', import.meta.url), {
        env: {},
        execArgv: [`--max-old-space-size=${HEAP_LIMIT_MB}`],
        serialization: 'advanced',
        stdio: 'ignore',
      });
    const ended = new AbortController();
    const overdue = setTimeout(stop, JOB_LIMIT_MS);
    try {
      worker.send(job);
      const [outcome] = (await Promise.race([
        once(worker, 'message', ended),
        once(worker, 'exit', ended).then(([code]) => [lastWords(code as number | null)]),
      ])) as [Outcome];
      if (outcome.error) throw outcome.error;
      if (outcome.failure) throw failures[outcome.failure]();
      return outcome;
    } finally {
      ended.abort();
      clearTimeout(overdue);
      idle = setTimeout(stop, IDLE_LIMIT_MS);
    }
  }

  const run = (job: Job): Promise<Outcome> => turns.runExclusive(() => runAlone(job));

  return {
    read: async (bytes) => {
      const { tables = [] } = await run({
        task: 'read',
        bytes,
        headingRows: HEADING_ROWS,
        minColumns: Math.ceil(neededColumns.length / 2),
        maxColumns: MOST_COLUMNS_READ,
        maxRows: MOST_ROWS_READ,
        maxCells: MOST_CELLS,
        maxUnpackedBytes: MAX_UNPACKED_SHEET_MEGABYTES * 2 ** 20,
      });
      return tables;
    },
    write: async (job) => Buffer.from((await run(job)).bytes ?? []),
    close: () => turns.runExclusive(stop),
  };
}
