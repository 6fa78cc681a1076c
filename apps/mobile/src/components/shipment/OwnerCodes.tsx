import { shipmentRoutes, type CodeKind, type Shipment } from '@freight-match/core';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors, stroke } from '../../theme';
import { Card, Link } from '../../ui';
import { usePressAction } from '../use-press-action';
import { LockNotice, useCodeLock } from './code-lock';
import { HandoverCode } from './HandoverCode';

function OwnerCode({ shipment, kind }: { shipment: Shipment; kind: CodeKind }): ReactNode {
  const { t } = useTranslation();
  const renew = usePressAction({
    route: shipmentRoutes.renewCode,
    input: { params: { id: shipment.id }, body: { kind } },
    question: {
      title: t('shipments.codes.renewTitle'),
      message: t('shipments.codes.renewMessage'),
      confirmLabel: t(`shipments.codes.renew.${kind}`),
    },
  });
  const { timeLeft } = useCodeLock(shipment.codeEntry[kind]);
  const code = shipment[`${kind}Code`];
  if (!code) return null;

  return (
    <>
      <HandoverCode
        kind={kind}
        code={code}
        shipmentId={shipment.id}
        caption={t(`shipments.codes.giveTo.${kind}`)}
      >
        <Link
          icon={RefreshCw}
          color="onDarkAction"
          label={t(`shipments.codes.renew.${kind}`)}
          testID={`renew-${kind}-code`}
          disabled={renew.isBusy}
          onPress={renew.press}
        />
      </HandoverCode>
      {timeLeft && <LockNotice timeLeft={timeLeft} />}
    </>
  );
}

/** The codes that the cargo side has still to hand over. */
export function OwnerCodes({ shipment }: { shipment: Shipment }): ReactNode {
  return (
    <Card tone="dark" padding="xl" testID="codes">
      {shipment.status === 'assigned' && (
        <>
          <OwnerCode shipment={shipment} kind="loading" />
          <View style={{ height: stroke.thin, backgroundColor: colors.onDarkFill }} />
        </>
      )}
      <OwnerCode shipment={shipment} kind="delivery" />
    </Card>
  );
}
