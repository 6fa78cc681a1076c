import type { Language } from '@freight-match/core';

/** Each in its own language, so that it can be found by someone who cannot read the other. */
export const languageNames: Record<Language, string> = { tr: 'Türkçe', en: 'English' };
