import { newerOf, POSITION_POLL_MS, trackingRoutes, type LivePosition } from '@freight-match/core';
import { useState } from 'react';
import { skipToken, useQuery, useSocketEvent } from '../store';
import { useRoom } from './use-room';

/** A shipment's newest position: pushed while the socket is up, and polled while it is not. */
export function useLivePosition(shipmentId: string | null): LivePosition | null {
  const [heard, setHeard] = useState<LivePosition | null>(null);
  const isPushed = useRoom(shipmentId ? { shipmentId } : null, () => latest.refetch());
  const latest = useQuery(
    trackingRoutes.latest,
    shipmentId ? { params: { id: shipmentId } } : skipToken,
    { pollMs: isPushed ? undefined : POSITION_POLL_MS },
  );

  const ofThisShipment = (position: LivePosition | null): LivePosition | null =>
    position?.shipmentId === shipmentId ? position : null;

  useSocketEvent('position', (position: LivePosition) => {
    if (ofThisShipment(position)) setHeard((shown) => newerOf(ofThisShipment(shown), position));
  });

  return newerOf(ofThisShipment(heard), latest.data?.position ?? null);
}
