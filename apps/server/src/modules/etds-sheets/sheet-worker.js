// Turns bytes into rows and back. A large sheet takes a second and a strange one any amount of
// memory, so this is a process of its own. It is JavaScript so that Node 20 runs it unbuilt.
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { chardet } from 'jschardet';
import readWorkbook from 'read-excel-file/universal';
import writeWorkbook from 'write-excel-file/node';
import { readyWorkbook, TooBigError } from './workbook.js';

/** @import { Cell, Job, Outcome, ReadJob, Row, Table } from './files' */

class TooLongError extends Error {}

const DELIMITERS = [';', '\t', ',', '|'];
const RELAXED = {
  relax_quotes: true,
  relax_column_count: true,
  record_delimiter: ['\r\n', '\n', '\r'],
};

/** @param {Cell[]} cells */
const isFilled = (cells) => cells.some((cell) => cell !== null && cell !== '');

/**
 * @param {Cell[][]} grid
 * @param {ReadJob} job
 * @returns {Row[]}
 */
function filledRows(grid, { maxRows, maxColumns }) {
  return grid
    .map((cells, index) => ({ number: index + 1, cells: cells.slice(0, maxColumns) }))
    .filter(({ cells }) => isFilled(cells))
    .slice(0, maxRows);
}

/**
 * One table for each delimiter that gives a row wide enough to be the headings.
 * @param {string} text
 * @param {ReadJob} job
 * @returns {Table[]}
 */
function textTables(text, job) {
  /** @param {string} delimiter */
  const isWide = (delimiter) =>
    parse(text, { ...RELAXED, delimiter, quote: false, to: job.headingRows }).some(
      (cells) => cells.length >= job.minColumns,
    );
  return DELIMITERS.filter(isWide).map((delimiter) => {
    let filled = 0;
    // The option `to` would count empty rows, and so could drop the loads below them.
    const grid = parse(text, {
      ...RELAXED,
      delimiter,
      on_record(cells) {
        if (isFilled(cells) && ++filled >= job.maxRows) throw new TooLongError();
        return cells;
      },
    });
    return { name: null, rows: filledRows(grid, job) };
  });
}

/**
 * @param {ReadJob} job
 * @returns {Promise<Outcome>}
 */
async function read(job) {
  const { bytes } = job;
  const { encoding, mimeType } = chardet.detect(bytes, {
    includeEncodings: ['utf-8', 'utf-16', 'windows-1254'],
    noMatchEncoding: 'windows-1254',
    maxBytes: bytes.length + 1,
  });
  if (encoding) return { tables: textTables(new TextDecoder(encoding).decode(bytes), job) };

  if (!/zip|spreadsheetml/.test(mimeType ?? '')) return { failure: 'unreadable' };
  const sheets = await readWorkbook(readyWorkbook(job));
  return {
    tables: sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: filledRows(/** @type {Cell[][]} */ (data), job),
    })),
  };
}

/**
 * @param {Job} job
 * @returns {Promise<Outcome>}
 */
async function perform(job) {
  if (job.task === 'read') return read(job);
  if (job.task === 'csv') return { bytes: Buffer.from(stringify(job.rows, job.options)) };
  const sheets = job.sheets.map(({ rows: [headings = [], ...body], isText, ...sheet }) => ({
    ...sheet,
    stickyRowsCount: 1,
    dateFormat: 'dd.mm.yyyy',
    data: [
      headings.map((value) => ({
        value: String(value),
        fontWeight: /** @type {const} */ ('bold'),
      })),
      ...body.map((cells) =>
        cells.map((value, column) =>
          isText[column] ? { value: value ?? undefined, type: String, format: '@' } : value,
        ),
      ),
    ],
  }));
  return { bytes: await writeWorkbook(sheets).toBuffer() };
}

/**
 * Whatever a reader stumbles on is in the file.
 * @param {Error & { code?: unknown }} error
 * @returns {Outcome['failure']}
 */
function failureOf(error) {
  if (error instanceof TooLongError) return 'too_long';
  if (error instanceof TooBigError) return 'too_big';
  return error.code === 'CSV_QUOTE_NOT_CLOSED' ? 'open_quote' : 'unreadable';
}

process.on('message', (/** @type {Job} */ job) => {
  void perform(job)
    .catch((/** @type {Error} */ error) =>
      job.task === 'read' ? { failure: failureOf(error) } : { error },
    )
    .then((outcome) => process.send?.(outcome));
});
