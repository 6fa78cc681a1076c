import * as z from 'zod';
import { says } from '../text';

export const MAX_TEXT_LENGTH = 2000;
export const MAX_NAME_LENGTH = 120;
export const MAX_WEIGHT_KG = 40_000;
export const MAX_VOLUME_M3 = 200;
export const MAX_PRICE_TRY = 100_000_000;

export const id = z.guid().toLowerCase();
export const idParams = z.object({ id });
export const done = z.object({ ok: z.literal(true) });

// PostgreSQL cannot store a NUL or half a surrogate pair, and XML cannot carry control characters.
const unstorable = /[^\P{Cc}\t\n\r]|\p{Cs}|[\ufffe\uffff]/u;

/** Trimmed text that every database, page and document can hold. */
export function freeText(maxLength = MAX_TEXT_LENGTH): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, { abort: true })
    .refine(
      (text) => !unstorable.test(text),
      says({
        tr: 'Metinde görünmeyen denetim karakterleri var. Silip yeniden yazın.',
        en: 'The text holds invisible control characters. Clear it and type it again.',
      }),
    );
}

/** The name of a person, firm or place. */
export const properName = freeText(MAX_NAME_LENGTH).min(1);

const inThisCentury = [
  (text: string): boolean => text.startsWith('20'),
  says({ tr: 'Yıl 2000 ile 2099 arasında olmalı.', en: 'The year must be from 2000 to 2099.' }),
] as const;

/** A time that a client sends: ISO 8601 with any offset. */
export const instant = z.iso.datetime({ offset: true, abort: true }).refine(...inThisCentury);

/** `YYYY-MM-DD` in Europe/Istanbul. */
export const day = z.iso.date({ abort: true }).refine(...inThisCentury);

/** A time that the server sends. It is our own output, so it is described and not checked. */
export const timestamp = z.string().meta({ format: 'date-time' });

export const weightKg = z.number().positive().max(MAX_WEIGHT_KG);
export const volumeM3 = z.number().positive().max(MAX_VOLUME_M3);

export const toKurus = (lira: number): number => Math.round(lira * 100);
export const toLira = (kurus: number): number => kurus / 100;

export const priceTry = z
  .number()
  .positive({ abort: true })
  .max(MAX_PRICE_TRY, { abort: true })
  .refine(
    (lira) => toLira(toKurus(lira)) === lira,
    says({ tr: 'Kuruş en çok iki haneli olabilir.', en: 'Use at most two decimals.' }),
  );

/** A number in a query string. Unlike `z.coerce`, it does not read an empty value as zero. */
export function queryNumber(schema: z.ZodNumber): z.ZodType<number, number | string> {
  return z.preprocess(
    (value: number | string) => (typeof value === 'string' && value.trim() ? Number(value) : value),
    schema,
  );
}

/** A list in a query string, written with commas. */
export function queryList<T extends z.ZodType>(
  item: T,
): z.ZodType<z.output<T>[], z.input<T>[] | string> {
  return z.preprocess(
    (value: z.input<T>[] | string) => (typeof value === 'string' ? value.split(',') : value),
    z.array(item).max(100),
  );
}
