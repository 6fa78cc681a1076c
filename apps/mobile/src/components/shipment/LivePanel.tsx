import {
  dayOf,
  decodePolyline,
  formatClock,
  formatDay,
  formatKm,
  formatMoment,
  formatNumber,
  formatPlate,
  type LivePosition,
  type Place,
  type TrailLeg,
} from '@freight-match/core';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n';
import { MapView, markerColors, type MapLine, type MapMarker } from '../../platform/map';
import { useNow } from '../../store';
import { mapColors, mapSizes, radius } from '../../theme';
import { Card, Figure, Grid, Row, Stack, Text } from '../../ui';
import { endPins, townsLabel } from '../RoutePreview';
import { AGEING_TICK_MS, describeFreshness, isOverdue, markerKinds, stateOf } from './freshness';
import { LineKey } from './LineKey';
import { MapPill } from './MapPill';

export interface LivePanelProps {
  origin: Place;
  destination: Place;
  routePolyline: string;
  routeEstimated?: boolean;
  plate: string | null;
  position: LivePosition | null;
  /** The plan, which holds until there is a position. */
  etaAt: string | null;
  trail?: TrailLeg[];
}

export const trailLines = (trail: TrailLeg[]): MapLine[] =>
  trail.map(({ line, gap }, index) => ({
    id: `trail-${index}`,
    kind: gap ? 'gap' : 'trail',
    points: line,
  }));

/** A vehicle on its way: the map, and under it the same facts in words. */
export function LivePanel(props: LivePanelProps): ReactNode {
  const { origin, destination, routePolyline, plate, position, trail } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow(AGEING_TICK_MS);
  const state = stateOf(position, now);
  const kind = markerKinds[state];
  const freshness = describeFreshness(position, now, language);
  const speed = state === 'fresh' ? position?.speedKmh : null;
  const etaAt = position?.etaAt ?? props.etaAt;

  const planned = useMemo(() => decodePolyline(routePolyline), [routePolyline]);
  const lines = useMemo(
    (): MapLine[] => [
      { id: 'planned', kind: 'planned', points: planned },
      ...trailLines(trail ?? []),
    ],
    [planned, trail],
  );
  const markers = useMemo((): MapMarker[] => {
    const pins = endPins(origin, destination);
    const label = formatPlate(plate ?? '');
    return position
      ? [...pins, { id: 'vehicle', kind, point: position, label, selected: true }]
      : pins;
  }, [origin, destination, position, kind, plate]);

  function arrival(): { value: string; caption?: string } {
    if (!etaAt) return { value: '–' };
    if (!isOverdue(etaAt, now))
      return { value: formatClock(etaAt), caption: formatDay(dayOf(etaAt), language) };
    const time = formatMoment(etaAt, language);
    return { value: t('shipments.etaUnknown'), caption: t('shipments.etaWas', { time }) };
  }

  return (
    <Card
      padding="none"
      gap="none"
      testID="live-panel"
      style={{ borderRadius: radius.panel, overflow: 'hidden' }}
    >
      <MapView
        inPage
        label={t('shipments.live.map')}
        testID="live-map"
        fallback={`${townsLabel(props)} · ${freshness}`}
        lines={lines}
        markers={markers}
        fitKey={String(position !== null)}
        style={{ height: mapSizes.live }}
      >
        <MapPill
          testID="live-freshness"
          dot={markerColors[kind]}
          label={
            speed
              ? `${freshness} · ${t('shipments.live.speed', { kmh: formatNumber(speed, 0) })}`
              : freshness
          }
        />
      </MapView>
      <Stack padding="lg">
        <Stack gap="hair">
          <Text variant="overline">{t('shipments.live.nextStop')}</Text>
          <Text variant="section">{destination.label}</Text>
        </Stack>
        <Grid gap="sm">
          <Figure label={t('shipments.eta')} testID="live-eta" {...arrival()} />
          <Figure
            label={t('shipments.live.kmLeft')}
            testID="live-km-left"
            value={position ? formatKm(position.kmLeft) : '–'}
            caption={
              position ? t('shipments.live.asOf', { time: formatClock(position.at) }) : undefined
            }
          />
        </Grid>
        {trail && (
          <Row gap="md" wrap>
            <LineKey
              color={mapColors.route}
              label={t(`shipments.live.${props.routeEstimated ? 'plannedEstimate' : 'planned'}`)}
            />
            {trail.some(({ gap }) => !gap) && (
              <LineKey color={mapColors.trail} label={t('shipments.live.driven')} />
            )}
            {trail.some(({ gap }) => gap) && (
              <LineKey dashed color={mapColors.trail} label={t('shipments.live.gap')} />
            )}
          </Row>
        )}
      </Stack>
    </Card>
  );
}
