import {
  formatKg,
  formatWindow,
  laneLabel,
  shipmentReportRoutes,
  type ShipmentReport,
} from '@freight-match/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n';
import { Button, Notice, Stack, Text } from '../../ui';
import { ActionButton } from '../ActionButton';

type LookalikeQuestionProps = NonNullable<ShipmentReport['lookalike']> & {
  shipmentId: string;
  onOther: () => void;
};

/** Asks whether a load that was typed or imported is this shipment's. */
export function LookalikeQuestion(props: LookalikeQuestionProps): ReactNode {
  const { report, loadId, shipmentId, onOther } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const { startsAt, endsAt, loads } = report.payload;
  const load = loads.find(({ id }) => id === loadId);
  return (
    <>
      <Notice tone="warning" title={t('etds.lookalike.title')} text={t('etds.lookalike.text')} />
      {load && (
        <Stack gap="hair" testID="lookalike">
          <Text variant="cardTitle">{`${laneLabel(load.origin, load.destination)} · ${formatKg(load.weightKg)}`}</Text>
          <Text>{`${load.sender.name} → ${load.receiver.name}`}</Text>
          <Text variant="caption">{formatWindow(startsAt, endsAt, language)}</Text>
        </Stack>
      )}
      <ActionButton
        variant="second"
        label={t('etds.lookalike.same')}
        testID="same-load"
        route={shipmentReportRoutes.file}
        input={{ params: { id: shipmentId }, body: { sameAsLoadId: loadId } }}
      />
      <Button
        variant="second"
        label={t('etds.lookalike.other')}
        testID="other-load"
        onPress={onOther}
      />
    </>
  );
}
