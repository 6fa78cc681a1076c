import type { Shipment } from '@freight-match/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StartTrip } from '../../sharing';
import { Card, Stack, Text } from '../../ui';
import { NavigateButton } from '../NavigateButton';
import { CodeEntry } from './CodeEntry';

interface DriverStepProps {
  shipment: Shipment;
  onDelivered: () => void;
}

/** The one thing that the driver of an active shipment does next, and the way there. */
export function DriverStep({ shipment, onDelivered }: DriverStepProps): ReactNode {
  const { t } = useTranslation();
  const { status, load } = shipment;

  if (status === 'assigned')
    return (
      <>
        <CodeEntry key="loading" kind="loading" shipment={shipment} />
        <NavigateButton to={load.origin} title={t('shipments.detail.toPickup')} />
      </>
    );
  if (status === 'in_transit')
    return (
      <>
        <NavigateButton to={load.destination} title={t('shipments.detail.toDrop')} />
        <CodeEntry key="delivery" kind="delivery" shipment={shipment} onAccepted={onDelivered} />
      </>
    );
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="section" heading={2}>
          {t('shipments.start.title')}
        </Text>
        <Text variant="caption">{t('shipments.start.message')}</Text>
      </Stack>
      <StartTrip shipment={shipment} />
    </Card>
  );
}
