// Numbers as people in Türkiye type them: the dot groups thousands and the comma starts decimals.
import * as z from 'zod';
import { fold } from './fold';
import { refuse } from './issues';
import type { Text } from './language';

/** The unit words that a field knows, folded, each with its multiplier. */
type Units = Readonly<Record<string, number>>;

const turkishStyle = /^(\d+|[1-9]\d{0,2}(?:\.\d{3})+|[1-9]\d{0,2}(?: \d{3})+)(?:,(\d+))?$/;
const dotDecimals = /^(\d+|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d{0,2}(?: \d{3})+)\.(\d{1,2})$/;
const belowOne = /^(0)\.(\d+)$/;
const oneSeparator = /^([1-9]\d{0,2})([.,])(\d{3})$/;

function whichOne(whole: string, rest: string): Text {
  const large = whole + rest;
  const small = `${whole},${rest}`.replace(/,?0+$/, '');
  const smallAsTyped = small.endsWith(rest) ? `${small}0` : small;
  return {
    tr: `${large} mi, ${small} mi? “${large}” ya da “${smallAsTyped}” olarak yazın.`,
    en: `Is that ${large} or ${small}? Type “${large}” or “${smallAsTyped}”.`,
  };
}

function readAmount(text: string, units: Units, unreadable: Text): number | Text {
  const [, figure = '', unit = ''] = /^([\d., ]*\d) ?(.*)$/.exec(text) ?? [];
  const multiplier = Object.hasOwn(units, unit) ? units[unit] : undefined;
  if (multiplier === undefined) return unreadable;

  // "12,000" may be an English twelve thousand, and "12.500 ton" an English twelve and a half.
  const [, whole = '', separator, rest = ''] = oneSeparator.exec(figure) ?? [];
  if (separator === ',' || (separator === '.' && multiplier > 1)) return whichOne(whole, rest);

  const parts = turkishStyle.exec(figure) ?? dotDecimals.exec(figure) ?? belowOne.exec(figure);
  if (!parts) return unreadable;
  const [, digits = '', decimals = '0'] = parts;
  const amount = Number(`${digits.replace(/\D/g, '')}.${decimals}`) * multiplier;
  return Number(amount.toFixed(6));
}

function typed(read: (text: string) => number | Text): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .min(1)
    .max(40)
    .transform((text, context) => {
      const result = read(fold(text).replace(/\s+/g, ' '));
      return typeof result === 'number' ? result : refuse(context, result);
    });
}

const weightUnits: Units = {
  '': 1,
  kg: 1,
  'kg.': 1,
  kilo: 1,
  kilogram: 1,
  t: 1000,
  tn: 1000,
  ton: 1000,
  tons: 1000,
  tonne: 1000,
  tonnes: 1000,
};

/** "12.000", "12 000 kg" and "12 ton" all give 12000. */
export const typedKg = typed((text) =>
  readAmount(text, weightUnits, {
    tr: 'Ağırlığı “12.000” ya da “12 ton” gibi yazın.',
    en: 'Type the weight like “12.000” or “12 ton”.',
  }),
);

export const typedM3 = typed((text) =>
  readAmount(
    text,
    { '': 1, m3: 1, 'm³': 1, metrekup: 1 },
    { tr: 'Hacmi “45” ya da “12,5” gibi yazın.', en: 'Type the volume like “45” or “12,5”.' },
  ),
);

export const typedKm = typed((text) =>
  readAmount(
    text,
    { '': 1, km: 1 },
    { tr: 'Mesafeyi “100” gibi yazın.', en: 'Type the distance like “100”.' },
  ),
);

/** "25.000,50 TL" gives 25000.5 and "25 bin" gives 25000. */
export const typedTry = typed((text) => {
  if (/[€$£]|eur|usd|dolar|avro/.test(text))
    return { tr: 'Fiyatı Türk lirası olarak yazın.', en: 'Give the price in Turkish lira.' };
  if (/\/|ton|kg|km/.test(text))
    return {
      tr: 'Birim fiyatı değil, taşımanın toplam fiyatını yazın.',
      en: 'Give the price of the whole job, not a price per unit.',
    };
  return readAmount(
    text.replace(/^(₺|tl) ?| ?(₺|tl\.?|try|lira)( ?\+ ?kdv)?$/g, ''),
    { '': 1, bin: 1000 },
    { tr: 'Fiyatı “25.000” ya da “25 bin” gibi yazın.', en: 'Type the price like “25.000,50”.' },
  );
});

/** A typed field that may be left empty. */
export function optionalTyped<T>(field: z.ZodType<T, string>): z.ZodType<T | undefined, string> {
  return z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(field.optional());
}
