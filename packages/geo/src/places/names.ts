import { fold } from '@freight-match/core';

export const wordsOf = (text: string): string[] => fold(text).match(/[a-z0-9]+/g) ?? [];

/** Equal for "Mustafakemalpaşa" and "MUSTAFA KEMAL PASA". */
export const keyOf = (text: string): string => wordsOf(text).join('');

/** By plate code. */
const provinceAliases: Readonly<Record<number, string[]>> = {
  3: ['Afyon'],
  27: ['Antep', 'G.Antep'],
  33: ['İçel'],
  46: ['Maraş', 'K.Maraş'],
  62: ['Dersim'],
  63: ['Urfa', 'Ş.Urfa'],
};

/** Former names and common short forms. Each of these districts has a name of its own. */
const districtAliases: Readonly<Record<string, string[]>> = {
  '19 Mayıs': ['Ondokuzmayıs'],
  Aziziye: ['Ilıca'],
  Çağlayancerit: ['Çağlıyancerit'],
  Doğubayazıt: ['Doğubeyazıt'],
  Eyüpsultan: ['Eyüp'],
  Gaziosmanpaşa: ['G.O.Paşa'],
  Kahramankazan: ['Kazan'],
  Marmaraereğlisi: ['M.Ereğlisi'],
  Mustafakemalpaşa: ['M.Kemalpaşa'],
  Şereflikoçhisar: ['Ş.Koçhisar'],
  Tillo: ['Aydınlar'],
};

export const aliasesOfProvince = (code: number): string[] => provinceAliases[code] ?? [];
export const aliasesOfDistrict = (name: string): string[] => districtAliases[name] ?? [];
