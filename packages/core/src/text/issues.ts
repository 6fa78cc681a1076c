import type * as z from 'zod';
import { formatNumber } from './formats';
import type { Language, Text } from './language';

type Issue = z.core.$ZodRawIssue;

const required: Text = { tr: 'Bu alanı doldurun.', en: 'Fill in this field.' };
const invalid: Text = { tr: 'Bu değer geçerli değil.', en: 'This value is not valid.' };

/** The options of a `refine` that fails with these words, on the named field if one is given. */
export function says(text: Text, ...path: string[]): { params: { text: Text }; path: string[] } {
  return { params: { text }, path };
}

/** Fails a `transform` with these words. */
export function refuse(context: z.core.ParsePayload, text: Text): never {
  context.issues.push({ code: 'custom', input: context.value, params: { text } });
  return undefined as never;
}

function tooSmall({ origin, minimum, inclusive }: Issue & { code: 'too_small' }): Text {
  const least = formatNumber(Number(minimum));
  if (origin === 'string' && minimum === 1) return required;
  if (origin === 'string')
    return { tr: `En az ${least} karakter yazın.`, en: `Use at least ${least} characters.` };
  if (origin === 'array')
    return { tr: `En az ${least} tane seçin.`, en: `Give at least ${least}.` };
  return inclusive
    ? { tr: `En az ${least} olmalı.`, en: `Must be at least ${least}.` }
    : { tr: `${least} değerinden büyük olmalı.`, en: `Must be more than ${least}.` };
}

function tooBig({ origin, maximum }: Issue & { code: 'too_big' }): Text {
  const most = formatNumber(Number(maximum));
  if (origin === 'string')
    return { tr: `En çok ${most} karakter yazın.`, en: `Use at most ${most} characters.` };
  if (origin === 'array')
    return { tr: `En çok ${most} tane olabilir.`, en: `Give at most ${most}.` };
  return { tr: `En çok ${most} olabilir.`, en: `Must be at most ${most}.` };
}

function issueText(issue: Issue): Text {
  if (issue.code === 'custom') return (issue.params?.text as Text | undefined) ?? invalid;
  if (issue.input === undefined || issue.input === null || issue.input === '') return required;
  switch (issue.code) {
    case 'too_small':
      return tooSmall(issue);
    case 'too_big':
      return tooBig(issue);
    case 'invalid_value': {
      const choices = issue.values.map(String).join(', ');
      return { tr: `Şunlardan biri olmalı: ${choices}.`, en: `Must be one of: ${choices}.` };
    }
    default:
      return invalid;
  }
}

/** Parse options that word every issue for a user: `schema.safeParse(value, inLanguage('tr'))`. */
export function inLanguage(language: Language): { error: (issue: Issue) => string } {
  return { error: (issue) => issueText(issue)[language] };
}
