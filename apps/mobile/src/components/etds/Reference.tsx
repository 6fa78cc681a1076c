import { testMark, type EtdsReport } from '@freight-match/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useText } from '../../i18n';
import { Stack, Text } from '../../ui';

/** A cancelled report keeps its number, but that no longer stands for a filing. */
export const hasReference = ({ reference, status }: EtdsReport): boolean =>
  reference !== null && status !== 'cancelled';

export function Reference({ report, large }: { report: EtdsReport; large?: boolean }): ReactNode {
  const { t } = useTranslation();
  const text = useText();
  return (
    <Stack gap="hair">
      <Text variant="small">{t('etds.reference')}</Text>
      <Stack gap="none" testID="report-reference">
        <Text selectable variant={large ? 'section' : 'strong'}>
          {report.test ? `${report.reference} ` : report.reference}
        </Text>
        {report.test && (
          <Text variant="chip" color="warning">
            {text(testMark)}
          </Text>
        )}
      </Stack>
    </Stack>
  );
}
