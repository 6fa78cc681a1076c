import type { ErrorDetail, Language, Text } from '@freight-match/core';

export interface RefusalDetail {
  /** The field at fault. It gets the refusal's own words. */
  field?: string;
  fields?: Record<string, Text | string>;
  lockedUntil?: Date;
  triesLeft?: number;
  retryAfterMs?: number;
}

/** A "no" that the caller can act on. Thrown inside a transaction, it also rolls that back. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly text: Text,
    readonly detail: RefusalDetail = {},
  ) {
    super(text.en);
  }

  worded(language: Language): ErrorDetail {
    const { field, fields, lockedUntil, triesLeft } = this.detail;
    const faults = Object.entries({ ...(field && { [field]: this.text }), ...fields }).map(
      ([name, text]) => [name, typeof text === 'string' ? text : text[language]] as const,
    );
    return {
      code: this.code,
      message: this.text[language],
      fields: faults.length > 0 ? Object.fromEntries(faults) : undefined,
      lockedUntil: lockedUntil?.toISOString(),
      triesLeft,
    };
  }
}

/** Absent, or not the caller's to see: the two must look the same. */
export const notFound = (): Refusal =>
  new Refusal(404, 'not_found', { tr: 'Kayıt bulunamadı.', en: 'Nothing was found.' });

export const unauthenticated = (): Refusal =>
  new Refusal(401, 'unauthenticated', {
    tr: 'Oturumunuz kapalı. Yeniden giriş yapın.',
    en: 'You are signed out. Sign in again.',
  });

export const unavailable = (): Refusal =>
  new Refusal(
    503,
    'unavailable',
    {
      tr: 'Sunucu şu an hizmet veremiyor. Biraz sonra yeniden deneyin.',
      en: 'The server is unavailable just now. Try again shortly.',
    },
    { retryAfterMs: 5000 },
  );
