import type { Shipment } from '@freight-match/core';
import { useMemo, type ReactNode } from 'react';
import { useLivePosition } from '../../live/use-live-position';
import { useTrail } from '../../live/use-trail';
import { RoutePreview } from '../RoutePreview';
import { LivePanel, trailLines } from './LivePanel';

/** The planned route before a trip, the vehicle during it, and the road driven after it. */
export function ShipmentMap({ shipment }: { shipment: Shipment }): ReactNode {
  const { id, status, load, routePolyline, routeEstimated, distanceKm, durationMin } = shipment;
  const position = useLivePosition(status === 'in_transit' ? id : null);
  const trail = useTrail(shipment.startedAt ? id : null, position);
  const driven = useMemo(() => trailLines(trail), [trail]);
  const ends = { origin: load.origin, destination: load.destination };

  if (status !== 'in_transit')
    return (
      <RoutePreview
        {...ends}
        route={{ polyline: routePolyline, estimated: routeEstimated, distanceKm, durationMin }}
        driven={driven}
      />
    );
  return (
    <LivePanel
      {...ends}
      routePolyline={routePolyline}
      routeEstimated={routeEstimated}
      plate={shipment.vehicle.plate}
      etaAt={shipment.etaAt}
      position={position}
      trail={trail}
    />
  );
}
