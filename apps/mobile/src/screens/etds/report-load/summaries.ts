import {
  formatPlate,
  formatWindow,
  isMernisCode,
  provinceName,
  townLabel,
  type EtdsReport,
  type Language,
  type ReportedEnd,
} from '@freight-match/core';
import { lanesOf } from '../../../components/etds/wording';
import { i18n } from '../../../i18n';

export const endLabel = (end: ReportedEnd): string =>
  isMernisCode(end.district)
    ? i18n.t('reportForm.place.coded', {
        province: provinceName(end.provinceCode),
        code: end.district,
      })
    : townLabel(end);

export const fromTo = (from: string | undefined, to: string | undefined): string =>
  from || to ? `${from || '…'} → ${to || '…'}` : '';

export const dotted = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** "34 ABC 123 · Işık Tekstil → Başkent Depo" */
export const partiesOf = ({ payload: { plate, loads } }: EtdsReport): string =>
  dotted(
    formatPlate(plate),
    fromTo(loads[0]?.sender.name, loads[0]?.receiver.name),
    loads.length > 1 && i18n.t('reportForm.moreLoads', { count: loads.length - 1 }),
  );

export const tripLine = (report: EtdsReport, language: Language): string =>
  dotted(lanesOf(report), formatWindow(report.payload.startsAt, report.payload.endsAt, language));

/** The first of those that look alike. */
export function distinctBy<Item>(items: readonly Item[], lookOf: (item: Item) => string): Item[] {
  const looks = items.map(lookOf);
  return items.filter((item, at) => looks.indexOf(lookOf(item)) === at);
}

/** One report of each run that a carrier repeats. */
export const distinctTrips = (reports: readonly EtdsReport[]): EtdsReport[] =>
  distinctBy(reports, (report) => lanesOf(report) + partiesOf(report));
