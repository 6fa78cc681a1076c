import { activeStatuses, shipmentRoutes } from '@freight-match/core';
import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useSharing } from '../sharing/use-sharing';
import { useOnline, useQuery, useUser } from '../store';
import { endTrips, flush, resumeSharing } from '../tracking/sharing';

/** Ends a trip once its shipment is over, whichever party or device ended it. */
function TripEnd({ userId, shipmentId }: { userId: string; shipmentId: string }): null {
  const { data, error } = useQuery(shipmentRoutes.get, { params: { id: shipmentId } });
  const isOver = data ? !activeStatuses.includes(data.status) : error?.status === 404;
  useEffect(() => {
    if (isOver) void endTrips(userId, [shipmentId]);
  }, [isOver, userId, shipmentId]);
  return null;
}

/** Mounted once while a user is signed in, inside the navigation container. */
export function TrackingEffects(): ReactNode {
  const { id: userId } = useUser();
  const { shipmentIds } = useSharing();
  const isOnline = useOnline();

  useEffect(() => {
    void resumeSharing(userId);
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') void resumeSharing(userId);
    });
    return () => {
      returns.remove();
      // Android also unmounts an app that is swiped away, so only a missing token stops sharing.
      void flush();
    };
  }, [userId]);

  useEffect(() => {
    if (isOnline) void flush();
  }, [isOnline]);

  return shipmentIds.map((id) => <TripEnd key={id} userId={userId} shipmentId={id} />);
}
