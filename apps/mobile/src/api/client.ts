import { createClient } from '@freight-match/core';
import { currentLanguage } from '../i18n/language';
import { tokenStore } from '../platform/token-store';
import { serverUrl } from './address';

/** Needs neither React nor Redux, so the background location task can use it. */
export const client = createClient({
  baseUrl: serverUrl,
  token: tokenStore.read,
  language: currentLanguage,
});
