// Figures are written the Turkish way in both languages, so that what is shown can be typed back.
import type { Language } from './language';

/** 25000.5 gives "25.000,5". Written by hand because Hermes' Intl output varies by phone. */
export function formatNumber(value: number, maxDecimals = 2): string {
  const [whole = '', decimals = ''] = value.toFixed(maxDecimals).split('.');
  const kept = decimals.replace(/0+$/, '');
  return whole.replace(/\B(?=(\d{3})+$)/g, '.') + (kept && `,${kept}`);
}

export const formatKg = (kg: number): string => `${formatNumber(kg)} kg`;
export const formatTonnes = (kg: number): string => `${formatNumber(kg / 1000, 5)} ton`;
export const formatM3 = (m3: number): string => `${formatNumber(m3)} m³`;
export const formatKm = (km: number): string => `${formatNumber(km, km < 10 ? 1 : 0)} km`;

export function formatTry(lira: number): string {
  return `${formatNumber(lira).replace(/,\d$/, '$&0')} TL`;
}

const durationUnits = { tr: ['sa', 'dk'], en: ['h', 'min'] } as const;

export function formatDuration(minutes: number, language: Language): string {
  const [hourUnit, minuteUnit] = durationUnits[language];
  const total = Math.round(minutes);
  const [hours, rest] = [Math.floor(total / 60), total % 60];
  if (hours === 0) return `${rest} ${minuteUnit}`;
  return rest === 0 ? `${hours} ${hourUnit}` : `${hours} ${hourUnit} ${rest} ${minuteUnit}`;
}
