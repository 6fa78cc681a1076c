// What is filed must be what was meant, so a place is found by its exact name or not at all.
import {
  isMernisCode,
  provinceName,
  provinceNames,
  townLabel,
  type ReportedEnd,
} from '@freight-match/core';
import type { Geo } from '@freight-match/geo';
import type { Services } from '../../services';
import { resolveEnd } from '../etds';
import { Unclear } from './cells';

const MOST_WORDS = 6;

export function readProvince(geo: Geo, text: string): number | Unclear {
  const code = /^\d\d?$/.test(text) ? Number(text) : geo.findProvince(text);
  if (code && code <= provinceNames.length) return code;
  return new Unclear({
    tr: 'Böyle bir il yok. İlin adını ya da plaka kodunu yazın.',
    en: "There is no such province. Type the province's name or plate code.",
  });
}

/** The districts that the text can mean: alone, or with its province before or after. */
function districtsNamed(geo: Geo, text: string): ReportedEnd[] {
  const words = text.split(/[\s/,()–-]+/).filter(Boolean);
  if (words.length > MOST_WORDS) return [];
  const alone = provinceNames.flatMap((_, index) => geo.findDistrict(index + 1, text) ?? []);
  if (alone.length > 0) return alone;
  const within = (province: string[], district: string[]): ReportedEnd | never[] =>
    geo.findDistrict(geo.findProvince(province.join(' ')) ?? 0, district.join(' ')) ?? [];
  return words
    .flatMap((_, at) => {
      const [before, after] = [words.slice(0, at), words.slice(at)];
      return [within(before, after), within(after, before)].flat();
    })
    .slice(0, 1);
}

function whichDistrict(geo: Geo, provinceCode: number): Unclear {
  const [province, example] = [provinceName(provinceCode), geo.provinceSeat(provinceCode).district];
  return new Unclear({
    tr: `${province} ilinin hangi ilçesi? U-ETDS ilçeyi ister; “${example}” gibi yazın.`,
    en: `Which district of ${province}? U-ETDS needs it; type it like “${example}”.`,
  });
}

function whichProvince(found: ReportedEnd[]): Unclear {
  const choices = found.slice(0, 3).map((end) => `“${townLabel(end)}”`);
  return new Unclear({
    tr: `Bu ilçe birden çok ilde var. İlini de yazın: ${choices.join(' ya da ')}.`,
    en: `More than one province has this district. Add the province: ${choices.join(' or ')}.`,
  });
}

const noSuchDistrict = new Unclear({
  tr: 'Böyle bir ilçe bulunamadı. İl ve ilçeyi “Kocaeli / Gebze” gibi yazın.',
  en: 'No such district was found. Type the province and district like “Kocaeli / Gebze”.',
});

export function readPlace(
  services: Services,
  text: string,
  provinceCode: number | undefined,
): ReportedEnd | Unclear {
  const { geo } = services;
  const district = text || provinceName(provinceCode ?? 0);
  const found = isMernisCode(text) ? [] : districtsNamed(geo, district);
  const [only, ...others] = found.filter(
    (end) => end.provinceCode === (provinceCode ?? end.provinceCode),
  );
  if (others.length > 0) return whichProvince(found);
  if (only) return { provinceCode: only.provinceCode, district: only.district };

  // A metropolitan province has no central district to stand for it.
  const named = geo.findProvince(district);
  if (named && named === (provinceCode ?? named)) return whichDistrict(geo, named);
  if (!provinceCode) return noSuchDistrict;
  const resolved = resolveEnd(services, { provinceCode, district });
  return 'district' in resolved ? resolved : new Unclear(resolved);
}
