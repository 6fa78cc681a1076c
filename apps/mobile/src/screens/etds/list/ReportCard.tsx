import {
  formatKg,
  formatMoment,
  formatPlate,
  referenceLabel,
  type EtdsReport,
} from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportStatusChip } from '../../../components/etds/ReportStatusChip';
import { standingOf, standingTones } from '../../../components/etds/standing';
import { lanesOf } from '../../../components/etds/wording';
import { useLanguage } from '../../../i18n';
import { Divider, ListCard, Stack, Text } from '../../../ui';
import { PdfButton } from '../PdfButton';

export function ReportCard({ report }: { report: EtdsReport }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { id, payload, status, nextTryAt, error } = report;
  const { loads } = payload;
  const plate = formatPlate(payload.plate);
  const lanes = lanesOf(report);
  const caption = [
    formatMoment(payload.startsAt, language),
    formatKg(loads.reduce((sum, { weightKg }) => sum + weightKg, 0)),
    ...(loads.length > 1 ? [t('etds.list.loads', { count: loads.length })] : []),
  ].join(' · ');
  const standing = standingOf(report);
  const headline = t(`etds.standing.${standing}.title`);
  const reference = status !== 'cancelled' && referenceLabel(report, language);
  const isFiled = status === 'accepted' && !error;

  return (
    <ListCard
      title={plate}
      label={[plate, headline, lanes, caption].join(', ')}
      testID={`report-${id}`}
      caption={caption}
      route={lanes}
      chip={<ReportStatusChip status={status} />}
      onPress={() => navigation.navigate('ReportDetail', { id })}
      actions={status === 'accepted' && <PdfButton report={report} />}
    >
      <Divider />
      <Stack gap="hair">
        {!isFiled && (
          <Text variant="label" color={standingTones[standing] === 'danger' ? 'error' : 'ink'}>
            {headline}
          </Text>
        )}
        {error && (
          <Text variant="caption" lines={3}>
            {error}
          </Text>
        )}
        {error && nextTryAt && (
          <Text variant="caption">
            {t('etds.nextTry', { time: formatMoment(nextTryAt, language) })}
          </Text>
        )}
        {reference && (
          <>
            <Text variant="small">{t('etds.reference')}</Text>
            <Text variant="value">{reference}</Text>
          </>
        )}
      </Stack>
    </ListCard>
  );
}
