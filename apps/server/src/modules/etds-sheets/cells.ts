// Reads one cell. Each reader gives a value, or an `Unclear` that says how to put the cell right.
import {
  inLanguage,
  isVkn,
  MAX_TEXT_LENGTH,
  typedKg,
  type CodeEntry,
  type Language,
  type Text,
} from '@freight-match/core';
import type * as z from 'zod';
import { keyOf } from './columns';
import type { Cell } from './files';

const VKN_LENGTH = 10;
const MOST_CHOICES_NAMED = 15;

export class Unclear {
  constructor(readonly text: Text) {}
}

const placeholder = /^([-–—]+|n\/a|null)$/i;
const formulaError = /^#(n\/a|yok|[\p{L}/0]+[!?]|#+)$/iu;

/** The cell as plain text, without what keeps a spreadsheet from reading it as a formula or number. */
export function textOf(cell: Cell | undefined): string {
  if (cell instanceof Date)
    return Number.isNaN(cell.getTime()) ? '' : cell.toISOString().slice(0, 16).replace('T', ' ');
  if (typeof cell !== 'string') return String(cell ?? '');
  const text = cell
    .slice(0, MAX_TEXT_LENGTH)
    .normalize()
    .replace(/(?!\u200d)\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^="(.*)"$|^'(?=[-=+@\d])/, '$1');
  return placeholder.test(text) ? '' : text;
}

export function parsed<Value>(schema: z.ZodType<Value>, input: unknown): Value | Unclear {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const message = (language: Language): string =>
    schema.safeParse(input, inLanguage(language)).error?.issues[0]?.message ?? '';
  return new Unclear({ tr: message('tr'), en: message('en') });
}

export const isFormulaError = (cell: Cell): boolean => formulaError.test(textOf(cell));

export function readText(cell: Cell): string | Unclear {
  if (!isFormulaError(cell)) return textOf(cell);
  return new Unclear({
    tr: 'Hücrede bir formül hatası var. Değeri elle yazın.',
    en: 'The cell holds a formula error. Type the value.',
  });
}

export function readIdNo(cell: Cell): string | Unclear {
  const text = textOf(cell).replace(/ |[.,]0+$/g, '');
  if (/^\d[.,]\d+e\+?\d+$/i.test(text))
    return new Unclear({
      tr: 'Excel numarayı kısaltmış. Sütunu “Metin” olarak biçimlendirip numarayı yeniden yazın.',
      en: 'Excel has shortened the number. Format the column as Text and type it again.',
    });
  // A spreadsheet drops a tax number's leading zeros. The checksum says whether it did.
  const padded = text.padStart(VKN_LENGTH, '0');
  return text.length >= VKN_LENGTH - 3 && isVkn(padded) ? padded : text;
}

/** A number cell has no separators to misread: 12.5 is twelve and a half, and "12.500" is not. */
export function readKg(cell: Cell, unit: 'kg' | 'ton'): number | Unclear {
  if (typeof cell === 'number') return Number((cell * (unit === 'ton' ? 1000 : 1)).toFixed(3));
  const text = textOf(cell);
  return parsed(typedKg, /\d$/.test(text) ? `${text} ${unit}` : text);
}

/** An entry of one of the ministry's lists: by its name, a part of a name such as "Ev / Büro", or its id. */
export function readCode(cell: Cell, list: CodeEntry[]): string | Unclear {
  const text = textOf(cell);
  const key = keyOf(text);
  const exact = list.find(({ id, name }) => id === text || keyOf(name) === key);
  const inPart = list.filter(({ name }) => name.split(/[/;]/).map(keyOf).includes(key));
  const found = exact ?? (inPart.length === 1 ? inPart[0] : undefined);
  if (found) return found.id;
  if (list.length === 0 && /^\d+$/.test(text)) return text;
  if (list.length === 0)
    return new Unclear({
      tr: 'Bakanlığın listesi henüz alınmadı. Önce U-ETDS hesabınızı ekleyin ya da hücreyi boş bırakın.',
      en: "The ministry's list has not been fetched yet. Add your U-ETDS account first, or leave the cell empty.",
    });
  const choices = (inPart.length > 0 ? inPart : list)
    .slice(0, MOST_CHOICES_NAMED)
    .map(({ name }) => `“${name}”`)
    .join(', ');
  return new Unclear({
    tr: `Bakanlığın listesindeki adlardan birini yazın: ${choices}.`,
    en: `Type one of the names in the ministry's list: ${choices}.`,
  });
}
