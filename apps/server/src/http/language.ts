import { defaultLanguage, languages, type Language } from '@freight-match/core';

const MAX_HEADER_LENGTH = 200;

/** The language that an `Accept-Language` header likes best, among ours. */
export function languageOf(header: string | undefined): Language {
  if (!header) return defaultLanguage;
  let best = { language: defaultLanguage, weight: 0 };
  for (const choice of header.slice(0, MAX_HEADER_LENGTH).toLowerCase().split(',')) {
    const [tag = '', quality = '1'] = choice.split(';q=');
    const language = languages.find((ours) => ours === tag.trim().split('-')[0]);
    if (language && Number(quality) > best.weight) best = { language, weight: Number(quality) };
  }
  return best.language;
}
