import { formatKg, formatMoment, formatPlate, type EtdsReport } from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasReference, Reference } from '../../../components/etds/Reference';
import { ReportStatusChip } from '../../../components/etds/ReportStatusChip';
import { isPlainlyAccepted, standingOf, standingTones } from '../../../components/etds/standing';
import { lanesOf } from '../../../components/etds/wording';
import { useLanguage } from '../../../i18n';
import { Divider, ListCard, Row, Stack, Text } from '../../../ui';
import { PdfButton } from '../PdfButton';

export function ReportCard({ report }: { report: EtdsReport }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { id, payload, status, nextTryAt, error } = report;
  const { loads } = payload;
  const plate = formatPlate(payload.plate);
  const lanes = lanesOf(report);
  const weight = formatKg(loads.reduce((sum, { weightKg }) => sum + weightKg, 0));
  const customer =
    loads.length > 1 ? t('etds.list.loads', { count: loads.length }) : loads[0]?.sender.name;
  const caption = `${formatMoment(payload.startsAt, language)} · ${weight}\n${customer}`;
  const standing = standingOf(report);
  const headline = t(`etds.standing.${standing}.title`);

  return (
    <ListCard
      title={plate}
      label={[plate, headline, lanes, caption].join(', ')}
      testID={`report-${id}`}
      caption={caption}
      route={lanes}
      chip={<ReportStatusChip status={status} />}
      onPress={() => navigation.navigate('ReportDetail', { id })}
      actions={
        hasReference(report) && (
          <>
            <Divider />
            <Row wrap justify="between">
              <Reference report={report} />
              <PdfButton brief report={report} />
            </Row>
          </>
        )
      }
    >
      {!isPlainlyAccepted(report) && (
        <>
          <Divider />
          <Stack gap="hair">
            <Text variant="label" color={standingTones[standing] === 'danger' ? 'error' : 'ink'}>
              {headline}
            </Text>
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
          </Stack>
        </>
      )}
    </ListCard>
  );
}
