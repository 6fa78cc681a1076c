import { decodePolyline, shipmentRoutes, type TrackedVehicle } from '@freight-match/core';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { endPins } from '../../../components/RoutePreview';
import { trailLines } from '../../../components/shipment/LivePanel';
import { MapPill } from '../../../components/shipment/MapPill';
import { useTrail } from '../../../live/use-trail';
import { MapView, type MapLine } from '../../../platform/map';
import { skipToken, useQuery } from '../../../store';
import type { FleetView } from './use-fleet-view';

/** The plan and the trail of a vehicle's first shipment. */
function useTripLines(vehicle: TrackedVehicle | undefined): MapLine[] {
  const id = vehicle?.shipments[0]?.id;
  const polyline = useQuery(shipmentRoutes.get, id ? { params: { id } } : skipToken).data
    ?.routePolyline;
  const trail = useTrail(id ?? null, vehicle?.position ?? null);
  return useMemo(
    () => [
      { id: 'planned', kind: 'planned', points: decodePolyline(polyline ?? '') },
      ...trailLines(trail),
    ],
    [polyline, trail],
  );
}

interface FleetMapProps {
  view: FleetView;
  /** The height of the sheet that rests on the map, where there is one. */
  coveredFoot?: number;
}

export function FleetMap({ view, coveredFoot }: FleetMapProps): ReactNode {
  const { t } = useTranslation();
  const { selected, filter, search } = view;
  const vehicle = selected?.vehicle;
  const lines = useTripLines(vehicle);
  const pins = useMemo(
    () =>
      vehicle?.shipments.flatMap(({ origin, destination }) => endPins(origin, destination)) ?? [],
    [vehicle],
  );
  const markers = useMemo(() => [...pins, ...view.markers], [pins, view.markers]);
  const inView = selected
    ? [...pins, ...view.markers.filter((marker) => marker.selected)]
    : markers;

  return (
    <MapView
      framed={coveredFoot === undefined}
      label={t('shipments.fleet.map')}
      testID="fleet-map"
      fallback={t('shipments.fleet.fallback')}
      lines={lines}
      markers={markers}
      fit={inView.map(({ point }) => point)}
      fitKey={`${selected?.id} ${filter} ${search}`}
      inset={{ bottom: coveredFoot }}
      onMarkerPress={(id) => view.rows.some((row) => row.id === id) && view.select(id)}
    >
      <MapPill
        dark
        testID="fleet-count"
        label={t('shipments.fleet.count', { count: view.query.data?.length })}
      />
    </MapView>
  );
}
