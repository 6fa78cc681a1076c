import { defaultLanguage, languages, type Language } from '@freight-match/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createInstance } from 'i18next';
import { en } from './en';
import { tr } from './tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof tr };
  }
}

const STORAGE_KEY = 'language';

export const i18n = createInstance();

void i18n.init({
  lng: defaultLanguage,
  fallbackLng: defaultLanguage,
  resources: { tr: { translation: tr }, en: { translation: en } },
  initAsync: false,
  // React escapes what it shows, and a user's "$t(…)" or "{{…}}" must stay text.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

const known = (code: string | null): Language =>
  languages.find((language) => language === code) ?? defaultLanguage;

export const currentLanguage = (): Language => known(i18n.language);

export async function restoreLanguage(): Promise<void> {
  await i18n.changeLanguage(known(await AsyncStorage.getItem(STORAGE_KEY).catch(() => null)));
}

export async function chooseLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(STORAGE_KEY, language);
}
