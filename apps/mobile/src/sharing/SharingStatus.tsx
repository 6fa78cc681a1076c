import { formatNumber, type Shipment } from '@freight-match/core';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useUser } from '../store';
import { beginTrip } from '../tracking/sharing';
import { Button, Notice, Stack, Text } from '../ui';
import { useLocationGate } from './use-location-gate';
import { useSharing } from './use-sharing';

type WaitingFixesProps = { count: number } & Pick<ComponentProps<typeof Text>, 'color' | 'testID'>;

export function WaitingFixes({ count, ...look }: WaitingFixesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="caption" {...look}>
      {count === 0
        ? t('tracking.noneWaiting')
        : t('tracking.waiting', { count, figure: formatNumber(count) })}
    </Text>
  );
}

/** Tells the driver of a shipment in transit whether it is being shared, and what still waits. */
export function SharingStatus({ shipment }: { shipment: Pick<Shipment, 'id'> }): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const gate = useLocationGate();
  const { userId, shipmentIds, isOn, waiting } = useSharing();
  if (!userId) return null;

  const isOurs = shipmentIds.includes(shipment.id);
  const queue = <WaitingFixes count={waiting} color="ink" testID="sharing-waiting" />;

  if (isOurs && isOn)
    return (
      <Notice
        tone="success"
        icon={LocateFixed}
        testID="sharing-on"
        title={t('tracking.on')}
        text={t(Platform.OS === 'web' ? 'tracking.keepTabOpen' : 'tracking.keepAppRunning')}
      >
        {queue}
      </Notice>
    );

  async function share(): Promise<void> {
    if (await gate.ask()) await beginTrip(user.id, shipment.id);
  }

  return (
    <Stack>
      <Notice
        tone="warning"
        icon={LocateOff}
        testID="sharing-off"
        title={t('tracking.off')}
        text={t(isOurs ? 'tracking.interrupted' : 'tracking.elsewhere')}
      >
        {waiting > 0 && queue}
        <Button
          compact
          variant="second"
          label={t('tracking.shareHere')}
          testID="share-here"
          onPress={share}
        />
      </Notice>
      {gate.guidance}
    </Stack>
  );
}
