// The ways in which a shipment ends other than by its delivery code.
import { canTakeStep, shipmentRoutes, type Shipment } from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, useUser } from '../../store';
import { Button, confirm, Link, Notice } from '../../ui';

interface EndingProps {
  shipment: Shipment;
}

export function CancelShipment({ shipment: { id, status } }: EndingProps): ReactNode {
  const { t } = useTranslation();
  const { role } = useUser();
  const cancel = useAction(shipmentRoutes.cancel);
  if (!canTakeStep('cancel', status, role)) return null;

  async function ask(): Promise<void> {
    const agreed = await confirm({
      danger: true,
      title: t('shipments.cancel.title'),
      message: t(`shipments.cancel.message.${role}`),
      confirmLabel: t('shipments.cancel.button'),
    });
    if (agreed) await cancel.run({ params: { id } });
  }

  return (
    <Button
      needsConnection
      variant="danger"
      label={t('shipments.cancel.button')}
      testID="cancel-shipment"
      busy={cancel.isBusy}
      onPress={ask}
    />
  );
}

export function ConfirmWithoutCode({ shipment: { id, status } }: EndingProps): ReactNode {
  const { t } = useTranslation();
  const { role } = useUser();
  const deliver = useAction(shipmentRoutes.confirmDelivery);
  if (!canTakeStep('confirm', status, role)) return null;

  async function ask(): Promise<void> {
    const agreed = await confirm({
      title: t('shipments.confirm.title'),
      message: t('shipments.confirm.message'),
      confirmLabel: t('shipments.confirm.yes'),
    });
    if (agreed) await deliver.run({ params: { id } });
  }

  return (
    <Button
      needsConnection
      variant="soft"
      label={t('shipments.confirm.button')}
      testID="confirm-without-code"
      busy={deliver.isBusy}
      onPress={ask}
    />
  );
}

export function CancelledNotice({ shipment: { cancelledBy, load } }: EndingProps): ReactNode {
  const { t } = useTranslation();
  const { role } = useUser();
  const navigation = useNavigation();
  if (!cancelledBy) return null;

  const isClosed = load.status === 'cancelled' || load.status === 'expired';
  return (
    <Notice
      tone="warning"
      testID="shipment-cancelled"
      title={t(`shipments.detail.cancelledBy.${cancelledBy}`)}
      text={t('shipments.detail.codesDead')}
    >
      {role === 'cargo' && (
        <Link
          label={t(isClosed ? 'loads.detail.postAgain' : 'shipments.detail.openLoad')}
          testID={isClosed ? 'post-again' : 'open-load'}
          onPress={() =>
            isClosed
              ? navigation.navigate('PostLoad', { copyOf: load.id })
              : navigation.navigate('LoadDetail', { id: load.id })
          }
        />
      )}
    </Notice>
  );
}
