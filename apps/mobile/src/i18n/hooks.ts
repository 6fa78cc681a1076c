import type { Language, Text } from '@freight-match/core';
import { useCallback } from 'react';
import { setI18n, useTranslation } from 'react-i18next';
import { currentLanguage, i18n } from './language';

setI18n(i18n);

export function useLanguage(): Language {
  useTranslation();
  return currentLanguage();
}

/** Picks the reader's language from words that core carries in every language. */
export function useText(): (text: Text) => string {
  const language = useLanguage();
  return useCallback((text) => text[language], [language]);
}
