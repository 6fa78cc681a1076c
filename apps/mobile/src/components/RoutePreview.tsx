import {
  decodePolyline,
  formatDuration,
  formatKm,
  placeRoutes,
  pointText,
  type Place,
  type RoadRoute,
  type VehicleType,
} from '@freight-match/core';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../i18n';
import { MapView, type MapLine, type MapMarker } from '../platform/map';
import { skipToken, useQuery } from '../store';
import { mapSizes } from '../theme';
import { Card, Link, Row, Stack, Text, useLayout } from '../ui';

interface RoutePreviewProps {
  origin: Place;
  destination: Place;
  /** Asked of the server when left out. */
  route?: RoadRoute;
  vehicleType?: VehicleType;
  /** The road that was really taken, drawn over the plan. */
  driven?: MapLine[];
}

/** "Gebze OSB", of "Gebze OSB, Gebze, Kocaeli". */
const shortName = ({ label }: Place): string => label.replace(/,.*/, '');

export function endPins(origin: Place, destination: Place): MapMarker[] {
  return [
    { id: 'origin', kind: 'origin', point: origin, label: shortName(origin) },
    { id: 'destination', kind: 'destination', point: destination, label: shortName(destination) },
  ];
}

/** "Gebze → Ankara" */
export const townsLabel = ({
  origin,
  destination,
}: Pick<RoutePreviewProps, 'origin' | 'destination'>): string =>
  `${shortName(origin)} → ${shortName(destination)}`;

export function RoutePreview(props: RoutePreviewProps): ReactNode {
  const { origin, destination, vehicleType, driven } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const { roomy } = useLayout();
  const query = { from: pointText(origin), to: pointText(destination), vehicleType };
  const asked = useQuery(placeRoutes.route, props.route ? skipToken : { query });
  const route = props.route ?? asked.data;

  const polyline = route?.polyline;
  const lines = useMemo(
    (): MapLine[] =>
      polyline
        ? [{ id: 'route', kind: 'route', points: decodePolyline(polyline) }, ...(driven ?? [])]
        : [],
    [polyline, driven],
  );
  const markers = useMemo(() => endPins(origin, destination), [origin, destination]);

  return (
    <Card padding="none" gap="none" testID="route-preview" style={{ overflow: 'hidden' }}>
      <MapView
        still
        label={t('places.route.map', { from: origin.label, to: destination.label })}
        testID="route-map"
        fallback={`${origin.label} → ${destination.label}`}
        lines={lines}
        markers={markers}
        fitKey={`${query.from} ${query.to} ${polyline}`}
        style={{ height: roomy ? (mapSizes.preview + mapSizes.live) / 2 : mapSizes.preview }}
      />
      <Stack padding="md" gap="hair">
        <Row justify="between" gap="xs" wrap>
          <Text variant="strong">{townsLabel(props)}</Text>
          {route && (
            <Text variant="value" testID="route-figures">
              {formatKm(route.distanceKm)} ·{' '}
              {t('places.route.driving', { duration: formatDuration(route.durationMin, language) })}
            </Text>
          )}
        </Row>
        {route?.estimated && (
          <Text variant="small" testID="route-estimate">
            {t('places.route.estimate')}
          </Text>
        )}
        {!route && (
          <Text variant="small" color={asked.error ? 'error' : 'secondary'} testID="route-missing">
            {asked.error?.message ?? t('places.route.finding')}
          </Text>
        )}
        {!route && asked.error && asked.error.status !== 422 && (
          <Link label={t('common.retry')} testID="route-retry" onPress={asked.refetch} />
        )}
      </Stack>
    </Card>
  );
}
