// The ways in which a shipment ends other than by its delivery code.
import { canTakeStep, shipmentRoutes, type Shipment } from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../store';
import { Link, Notice } from '../../ui';
import { ActionButton } from '../ActionButton';

interface EndingProps {
  shipment: Shipment;
}

export function CancelShipment({ shipment: { id, status } }: EndingProps): ReactNode {
  const { t } = useTranslation();
  const { role } = useUser();
  if (!canTakeStep('cancel', status, role)) return null;
  return (
    <ActionButton
      variant="danger"
      label={t('shipments.cancel.button')}
      testID="cancel-shipment"
      route={shipmentRoutes.cancel}
      input={{ params: { id } }}
      question={{
        title: t('shipments.cancel.title'),
        message: t(`shipments.cancel.message.${role}`),
      }}
    />
  );
}

export function ConfirmWithoutCode({ shipment: { id, status } }: EndingProps): ReactNode {
  const { t } = useTranslation();
  const { role } = useUser();
  if (!canTakeStep('confirm', status, role)) return null;
  return (
    <ActionButton
      variant="soft"
      label={t('shipments.confirm.button')}
      testID="confirm-without-code"
      route={shipmentRoutes.confirmDelivery}
      input={{ params: { id } }}
      question={{
        title: t('shipments.confirm.title'),
        message: t('shipments.confirm.message'),
        confirmLabel: t('shipments.confirm.yes'),
      }}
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
