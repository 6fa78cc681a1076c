import { CODE_TRIES, shipmentRoutes, type CodeKind, type Shipment } from '@freight-match/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, useForm } from '../../forms';
import { useLocationGate } from '../../sharing';
import { useAction, useOnline } from '../../store';
import { Button, Card, Stack, Text } from '../../ui';
import { LockNotice, useCodeLock } from './code-lock';
import { ScanDeliveryQr } from './ScanDeliveryQr';

interface CodeEntryProps {
  shipment: Shipment;
  kind: CodeKind;
  onAccepted?: () => void;
}

const routes = {
  loading: shipmentRoutes.enterLoadingCode,
  delivery: shipmentRoutes.enterDeliveryCode,
};

function CodeForm(props: CodeEntryProps & { triesLeft: number }): ReactNode {
  const { shipment, kind, triesLeft, onAccepted } = props;
  const { t } = useTranslation();
  const online = useOnline();
  const gate = useLocationGate();
  const form = useForm(routes[kind].body, { code: '' });
  const enter = useAction(routes[kind], { silent: true });
  const [isAsking, setAsking] = useState(false);
  const isBusy = isAsking || enter.isBusy;

  async function send(code: string): Promise<void> {
    // The keyboard's Done key is not disabled with the button, and each press would cost a try.
    if (isBusy) return;
    // Loading cannot be undone, so a driver who cannot share a location must find out first.
    setAsking(true);
    const mayGoOn = kind === 'delivery' || (await gate.ask());
    setAsking(false);
    if (!mayGoOn) return;

    const outcome = await enter.run({ params: { id: shipment.id }, body: { code } });
    if (outcome.ok) return onAccepted?.();
    if (outcome.error.code === 'wrong_code') form.reset();
    form.setError('code', { message: outcome.error.message });
  }
  const submit = form.handleSubmit(({ code }) => send(code));

  return (
    <>
      {kind === 'delivery' && (
        <ScanDeliveryQr
          shipmentId={shipment.id}
          disabled={!online || isBusy}
          onCode={(code) => void send(code)}
        />
      )}
      <TextField
        code
        control={form.control}
        name="code"
        label={t('shipments.codes.field')}
        testID="code-input"
        hint={
          triesLeft < CODE_TRIES ? t('shipments.codes.triesLeft', { count: triesLeft }) : undefined
        }
        inputMode="numeric"
        autoComplete="off"
        returnKeyType="done"
        editable={online}
        onSubmitEditing={() => void submit()}
      />
      {gate.guidance}
      <Button
        variant={kind === 'delivery' ? 'second' : 'main'}
        label={t(`shipments.codes.submit.${kind}`)}
        testID="code-submit"
        busy={isBusy}
        reason={online ? undefined : t(`shipments.codes.offline.${kind}`)}
        onPress={submit}
      />
    </>
  );
}

/** Where the driver proves a handover. */
export function CodeEntry(props: CodeEntryProps): ReactNode {
  const { shipment, kind } = props;
  const { t } = useTranslation();
  const { triesLeft, timeLeft } = useCodeLock(shipment.codeEntry[kind]);
  return (
    <Card testID={`${kind}-entry`}>
      <Stack gap="xs">
        <Text variant="section" heading={2}>
          {t(`shipments.codes.${kind}`)}
        </Text>
        <Text variant="caption">{t(`shipments.codes.askFor.${kind}`)}</Text>
      </Stack>
      {timeLeft ? (
        <LockNotice timeLeft={timeLeft} />
      ) : (
        <CodeForm {...props} triesLeft={triesLeft} />
      )}
    </Card>
  );
}
