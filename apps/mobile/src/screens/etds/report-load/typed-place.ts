import { isMernisCode, provinceCode, type ReportedEnd } from '@freight-match/core';

export type TypedPlace =
  | { is: 'name'; name: string }
  /** A province's code, and perhaps the start of one of its districts' names. */
  | { is: 'province'; provinceCode: number; district: string }
  | { is: 'codes'; end: ReportedEnd }
  /** Digits that name no place yet. */
  | { is: 'unfinished' };

/** Reads "Gebze", "41", "41 geb", "41 1338", "411338" and "TR-41-1338". */
export function readPlace(typed: string): TypedPlace {
  const text = typed.trim().replace(/^TR[\s/-]*(?=\d)/i, '');
  const [, province, district = ''] =
    /^(\d{1,2})(\d{4})$/.exec(text) ?? /^(\d+)[\s/,.-]*(.*)$/.exec(text) ?? [];
  if (!province) return { is: 'name', name: text };
  const code = provinceCode.safeParse(Number(province)).data;
  if (!code || province.length > 2) return { is: 'unfinished' };
  if (isMernisCode(district)) return { is: 'codes', end: { provinceCode: code, district } };
  return /^\d+$/.test(district)
    ? { is: 'unfinished' }
    : { is: 'province', provinceCode: code, district };
}
