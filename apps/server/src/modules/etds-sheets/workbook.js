// Readies an .xlsx for read-excel-file, which has no limit on rows, pads each worksheet to a full
// rectangle in memory, and reads a formula's error as an empty cell.
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

/** @import { ReadJob } from './files' */

export class TooBigError extends Error {}

const WORKSHEET = /^xl\/worksheets\/[^/]+\.xml$/;
const FILLED_CELL = /<(?:\w+:)?c\s[^<>]*?\br="([A-Z]+)(\d+)"[^<>]*(?<!\/)>\s*<(?!\/)/g;
const ERROR_TYPE = /(<(?:\w+:)?c\s[^<>]*?\bt=)"e"/g;
const END_OF_ROW = /<\/(?:\w+:)?row>/g;
const END_OF_ROWS = /<\/(?:\w+:)?sheetData>/;

/** @param {string} letters */
const columnNumber = (letters) =>
  letters.split('').reduce((number, letter) => 26 * number + letter.charCodeAt(0) - 64, 0);

/**
 * The worksheet up to its `maxRows`th filled row.
 * @param {string} xml
 * @param {ReadJob} job
 */
function firstRows(xml, { maxRows, maxCells }) {
  const rows = new Set();
  let width = 0;
  for (const { 1: letters = '', 2: row, index } of xml.matchAll(FILLED_CELL)) {
    width = Math.max(width, columnNumber(letters));
    if (width * Number(row) > maxCells) throw new TooBigError();
    if (rows.add(row).size < maxRows) continue;
    END_OF_ROW.lastIndex = index;
    END_OF_ROW.exec(xml);
    return xml.slice(0, END_OF_ROW.lastIndex) + xml.slice(xml.search(END_OF_ROWS));
  }
  return xml;
}

/**
 * @param {ReadJob} job
 * @returns {Blob}
 */
export function readyWorkbook(job) {
  let unpacked = 0;
  const parts = unzipSync(job.bytes, {
    filter({ originalSize }) {
      unpacked += originalSize;
      if (unpacked > job.maxUnpackedBytes) throw new TooBigError();
      return true;
    },
  });
  for (const [path, bytes] of Object.entries(parts))
    if (WORKSHEET.test(path))
      parts[path] = strToU8(firstRows(strFromU8(bytes), job).replace(ERROR_TYPE, '$1"str"'));
  return new Blob([zipSync(parts, { level: 0 })]);
}
