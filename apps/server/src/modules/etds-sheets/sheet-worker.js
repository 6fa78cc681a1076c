// Turns bytes into rows and back. A large sheet takes a second and a strange one any amount of
// memory, so this is a process of its own. It is JavaScript so that Node 20 runs it unbuilt.
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { unzipSync } from 'fflate';
import { chardet } from 'jschardet';
import readWorkbook from 'read-excel-file/universal';
import writeWorkbook from 'write-excel-file/node';

/** @import { Cell, Job, Outcome, ReadJob, Row, Table } from './files' */

const DELIMITERS = [';', '\t', ',', '|'];

/**
 * @param {Cell[][]} grid
 * @param {ReadJob} job
 * @returns {Row[]}
 */
function filledRows(grid, { maxRows, maxColumns }) {
  return grid
    .map((cells, index) => ({ number: index + 1, cells: cells.slice(0, maxColumns) }))
    .filter(({ cells }) => cells.some((cell) => cell !== null && cell !== ''))
    .slice(0, maxRows);
}

/**
 * One table for each delimiter that gives a row wide enough to be the headings.
 * @param {string} text
 * @param {ReadJob} job
 * @returns {Table[]}
 */
function textTables(text, job) {
  const relaxed = {
    relax_quotes: true,
    relax_column_count: true,
    record_delimiter: ['\r\n', '\n', '\r'],
  };
  /** @param {string} delimiter */
  const isWide = (delimiter) =>
    parse(text, { ...relaxed, delimiter, quote: false, to: job.headingRows }).some(
      (cells) => cells.length >= job.minColumns,
    );
  return DELIMITERS.filter(isWide).map((delimiter) => ({
    name: null,
    rows: filledRows(parse(text, { ...relaxed, delimiter }), job),
  }));
}

/** @param {Uint8Array} archive */
function unpackedSize(archive) {
  let total = 0;
  unzipSync(archive, { filter: ({ originalSize }) => ((total += originalSize), false) });
  return total;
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
  if (unpackedSize(bytes) > job.maxUnpackedBytes) return { failure: 'too_big' };
  const sheets = await readWorkbook(new Blob([/** @type {Uint8Array<ArrayBuffer>} */ (bytes)]));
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

process.on('message', (/** @type {Job} */ job) => {
  void perform(job)
    .catch((/** @type {Error & { code?: unknown }} */ error) =>
      // Whatever a reader stumbles on is in the file.
      job.task === 'read'
        ? { failure: error.code === 'CSV_QUOTE_NOT_CLOSED' ? 'open_quote' : 'unreadable' }
        : { error },
    )
    .then((outcome) => process.send?.(outcome));
});
