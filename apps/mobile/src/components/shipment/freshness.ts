import {
  formatAgo,
  formatMoment,
  freshnessNames,
  freshnessOf,
  SECOND_MS,
  type Freshness,
  type Language,
  type Moment,
} from '@freight-match/core';
import { i18n } from '../../i18n';
import type { MapMarker } from '../../platform/map';

/** How often markers are looked at again, since they age with no new event. */
export const AGEING_TICK_MS = 10 * SECOND_MS;

export const markerKinds: Record<Freshness, MapMarker['kind']> = {
  fresh: 'vehicle',
  ageing: 'ageing',
  silent: 'stale',
};

/** A vehicle that has sent nothing yet counts as silent. */
export const stateOf = (position: { at: string } | null, now: Moment): Freshness =>
  position ? freshnessOf(position.at, now) : 'silent';

/** "Canlı", or "Son görülme: 12 dakika önce". */
export function describeFreshness(
  position: { at: string } | null,
  now: Moment,
  language: Language,
): string {
  if (!position) return i18n.t('shipments.live.waiting');
  const state = freshnessOf(position.at, now);
  const name = freshnessNames[state][language];
  return state === 'fresh' ? name : `${name}: ${formatAgo(position.at, now, language)}`;
}

/** Each fix moves the ETA past its own time, so only a silent vehicle's falls this far behind. */
export const isOverdue = (etaAt: string, now: Moment): boolean =>
  freshnessOf(etaAt, now) === 'silent';

/** "Tahmini varış: 7 Oca Per 14:30", or that the time has passed. */
export const describeEta = (etaAt: string, now: Moment, language: Language): string =>
  isOverdue(etaAt, now)
    ? i18n.t('shipments.etaPassed')
    : `${i18n.t('shipments.eta')}: ${formatMoment(etaAt, language)}`;
