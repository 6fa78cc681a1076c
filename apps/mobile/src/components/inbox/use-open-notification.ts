import { notificationRoutes } from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Navigation } from '../../navigation/types';
import type { PushMessage, TapListener } from '../../platform/push';
import { useAction } from '../../store';

function goTo({ navigate }: Navigation, subject: PushMessage['subject']): void {
  const { type, loadId, vehicleId, shipmentId, searchId, reportId } = subject;
  if (type === 'vehicle_match') navigate('VehicleSearch', searchId ? { searchId } : { loadId });
  else if (reportId) navigate('ReportDetail', { id: reportId });
  else if (shipmentId) navigate('ShipmentDetail', { id: shipmentId });
  else if (loadId) navigate('LoadDetail', { id: loadId, ...(type === 'invite' && { vehicleId }) });
  else if (type === 'etds_account' || type?.startsWith('report_')) navigate('Reports');
  else navigate('Inbox');
}

/** Opens the screen that a notification is about, and marks it as read. */
export function useOpenNotification(): TapListener {
  const navigation = useNavigation<Navigation>();
  const { run: markRead } = useAction(notificationRoutes.markRead, { silent: true });
  return useCallback(
    ({ id, subject }) => {
      if (subject.type) void markRead({ body: { ids: [id] } });
      goTo(navigation, subject);
    },
    [markRead, navigation],
  );
}
