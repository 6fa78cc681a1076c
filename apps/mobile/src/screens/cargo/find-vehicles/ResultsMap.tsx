import {
  formatKm,
  formatNumber,
  pointText,
  townLabel,
  townName,
  type FoundVehicle,
  type Point,
} from '@freight-match/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MapView, type MapCircle, type MapMarker } from '../../../platform/map';
import { radius } from '../../../theme';
import { InvitableCard } from './InvitableCard';
import { SpotPreview } from './SpotPreview';
import type { Inviting } from './use-inviting';

const KG_IN_TONNE = 1000;
/** The ring around the pickup that is always in view, in degrees. */
const LEAST_VIEW = 0.25;
const TURKIYE: Point[] = [
  { lat: 36, lng: 26 },
  { lat: 42, lng: 44.8 },
];

interface ResultsMapProps {
  pickup: Point | undefined;
  results: FoundVehicle[];
  inviting: Inviting;
}

const around = ({ lat, lng }: Point): Point[] =>
  [-LEAST_VIEW, LEAST_VIEW].map((by) => ({ lat: lat + by, lng: lng + by }));

export function ResultsMap({ pickup, results, inviting }: ResultsMapProps): ReactNode {
  const { t } = useTranslation();
  // Carriers who chose the same town share one point, so a marker stands for all that are there.
  const [opened, setOpened] = useState<{ spot: string; at: number }>();
  const close = (): void => setOpened(undefined);
  const spots = useMemo(() => {
    const found = new Map<string, FoundVehicle[]>();
    for (const each of results) {
      const id = pointText(each.areaCenter);
      found.set(id, [...(found.get(id) ?? []), each]);
    }
    return found;
  }, [results]);
  const spot = opened?.spot;
  const there = (spot ? spots.get(spot) : undefined) ?? [];
  const at = Math.min(opened?.at ?? 0, there.length - 1);
  const shown = there[at];
  const [lat, lng] = [pickup?.lat, pickup?.lng];

  const markers = useMemo((): MapMarker[] => {
    const vehicles = [...spots].flatMap(([id, [first, ...others]]): MapMarker[] => {
      if (!first) return [];
      const label =
        others.length > 0
          ? t('availability.find.vehicles', { count: others.length + 1 })
          : `${formatNumber(first.freeCapacityKg / KG_IN_TONNE, 1)} t`;
      return [{ id, point: first.areaCenter, kind: 'vehicle', label, selected: id === spot }];
    });
    if (lat === undefined || lng === undefined) return vehicles;
    return [{ id: 'pickup', point: { lat, lng }, kind: 'origin', hub: true }, ...vehicles];
  }, [spots, spot, lat, lng, t]);

  const circles = useMemo(
    (): MapCircle[] =>
      shown ? [{ id: shown.id, centre: shown.areaCenter, radiusKm: shown.radiusKm }] : [],
    [shown],
  );

  return (
    <MapView
      label={t('availability.find.map')}
      testID="vehicles-map"
      fallback={results
        .map((found) => `${townLabel(found)} (${formatKm(found.distanceKm)})`)
        .join(' · ')}
      markers={markers}
      circles={circles}
      fit={pickup ? [...around(pickup), ...results.map((found) => found.areaCenter)] : TURKIYE}
      fitKey={[lat, lng, ...spots.keys()].join()}
      onMarkerPress={(id) => setOpened({ spot: id, at: 0 })}
      onPress={close}
      style={{ borderRadius: radius.panel }}
    >
      {spot && shown && (
        <SpotPreview
          town={townName(shown)}
          at={at}
          count={there.length}
          onTurn={(next) => setOpened({ spot, at: next })}
          onClose={close}
        >
          <InvitableCard found={shown} inviting={inviting} />
        </SpotPreview>
      )}
    </MapView>
  );
}
