import { shipmentRoutes, type Shipment } from '@freight-match/core';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isFinal } from '../api/failure';
import { useAction, useUser } from '../store';
import { beginTrip } from '../tracking/sharing';
import { Button, Stack } from '../ui';
import { useLocationGate } from './use-location-gate';

/** Starts a loaded shipment's trip, but only once its location can be shared. */
export function StartTrip({ shipment }: { shipment: Pick<Shipment, 'id'> }): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const gate = useLocationGate();
  const start = useAction(shipmentRoutes.start);
  const [isAsking, setAsking] = useState(false);

  async function startTrip(): Promise<void> {
    setAsking(true);
    const mayShare = await gate.ask();
    setAsking(false);
    if (!mayShare) return;
    const outcome = await start.run({ params: { id: shipment.id } });
    // With no answer the trip may have started. If it has not, the first upload ends the sharing.
    if (outcome.ok || !isFinal(outcome.error)) await beginTrip(user.id, shipment.id);
  }

  return (
    <Stack>
      {gate.guidance}
      <Button
        needsConnection
        icon={Navigation}
        label={t('tracking.startTrip')}
        testID="start-trip"
        busy={isAsking || start.isBusy}
        onPress={startTrip}
      />
    </Stack>
  );
}
