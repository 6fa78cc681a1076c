import { readDeliveryQr } from '@freight-match/core';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Scanner } from '../../platform/scanner';
import { Button, FullModal, Notice } from '../../ui';

interface ScanDeliveryQrProps {
  shipmentId: string;
  disabled: boolean;
  /** Only ever given a code from this shipment's own QR. */
  onCode: (code: string) => void;
}

export function ScanDeliveryQr({ shipmentId, disabled, onCode }: ScanDeliveryQrProps): ReactNode {
  const { t } = useTranslation();
  const [state, setState] = useState<'closed' | 'aim' | 'notOurs' | 'otherShipment'>('closed');

  function judge(text: string): void {
    const qr = readDeliveryQr(text);
    if (qr?.shipmentId !== shipmentId) return setState(qr ? 'otherShipment' : 'notOurs');
    setState('closed');
    onCode(qr.code);
  }

  return (
    <>
      <Button
        icon={ScanLine}
        label={t('shipments.scanner.open')}
        testID="scan-qr"
        disabled={disabled}
        onPress={() => setState('aim')}
      />
      {state !== 'closed' && (
        <FullModal
          open
          title={t('shipments.scanner.title')}
          testID="scanner"
          width="narrow"
          scroll={false}
          onClose={() => setState('closed')}
          footer={
            <Notice
              tone={state === 'aim' ? 'info' : 'danger'}
              text={t(`shipments.scanner.${state}`)}
              testID="scanner-notice"
            />
          }
        >
          <Scanner onRead={judge} />
        </FullModal>
      )}
    </>
  );
}
