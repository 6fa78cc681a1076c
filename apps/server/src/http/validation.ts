import { inLanguage, type Language, type Text } from '@freight-match/core';
import * as z from 'zod';
import { notFound, Refusal } from './refusal';

const MAX_FIELDS_NAMED = 50;

const invalid: Text = {
  tr: 'Bazı bilgiler eksik ya da hatalı.',
  en: 'Some details are missing or wrong.',
};

const compilations = new WeakMap<z.ZodType, z.ZodType>();

/** The same schema, several times faster on valid data. It is compiled at first use, not at start. */
export function compiled(schema: z.ZodType): z.ZodType {
  const fast = compilations.get(schema) ?? z.compile(schema);
  compilations.set(schema, fast);
  return fast;
}

/** Parses one part of a request, or refuses it and names the fields at fault. */
export function parsePart(
  part: 'params' | 'query' | 'body',
  schema: z.ZodType | undefined,
  value: unknown,
  language: Language,
): unknown {
  if (!schema) return undefined;
  const result = compiled(schema).safeParse(value, inLanguage(language));
  if (result.success) return result.data;

  const faults = new Map<string, string>();
  for (const { path, message } of result.error.issues.slice(0, MAX_FIELDS_NAMED)) {
    const field = path.join('.') || part;
    if (!faults.has(field)) faults.set(field, message);
  }
  // A path with a malformed id names nothing.
  const { status, code, text } =
    part === 'params' ? notFound() : { status: 422, code: 'invalid', text: invalid };
  throw new Refusal(status, code, text, { fields: Object.fromEntries(faults) });
}
