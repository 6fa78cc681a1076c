import {
  addDays,
  dayOf,
  formatDay,
  formatKg,
  formatM3,
  loadTypeNames,
  provinceName,
  type FitCount,
  type FoundVehicle,
  type LoadChoice,
} from '@freight-match/core';
import { currentLanguage, i18n } from '../../i18n/language';
import { vehicleKind } from '../vehicles/look';

export const today = (): string => dayOf(Date.now());

export function dayName(day: string): string {
  if (day === today()) return i18n.t('availability.today');
  if (day === addDays(today(), 1)) return i18n.t('availability.tomorrow');
  return formatDay(day, currentLanguage());
}

/** "Bugün – 9 Oca Cmt", leaving out the days that have passed. */
export function daysName({ date, dateTo }: { date: string; dateTo: string }): string {
  const first = date < today() && today() <= dateTo ? today() : date;
  return first === dateTo ? dayName(first) : `${dayName(first)} – ${dayName(dateTo)}`;
}

/** "6.000 kg · 20 m³" */
export const roomName = (kg: number, m3: number | null): string =>
  m3 === null ? formatKg(kg) : `${formatKg(kg)} · ${formatM3(m3)}`;

export const destinationsName = (codes: readonly number[]): string =>
  codes.map(provinceName).join(', ') || i18n.t('availability.anywhere');

export const choiceName = (choice: LoadChoice): string =>
  choice === 'both' ? i18n.t('availability.both') : loadTypeNames[choice][currentLanguage()];

export const kindName = ({ type, body }: FoundVehicle['vehicle']): string =>
  vehicleKind(type, [body], currentLanguage());

export const carrierName = ({ name, companyName }: FoundVehicle['carrier']): string =>
  companyName ?? name;

/** "7 araç uygun" */
export function fitCountName({ count, more }: FitCount): string {
  if (count === 0) return i18n.t('availability.find.none');
  return i18n.t(more ? 'availability.find.foundMore' : 'availability.find.found', { count });
}
