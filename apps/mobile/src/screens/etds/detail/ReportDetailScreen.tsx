import { formatPlate, referenceLabel, reportRoutes, type EtdsReport } from '@freight-match/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportStatusChip } from '../../../components/etds/ReportStatusChip';
import { StandingNotice } from '../../../components/etds/StandingNotice';
import { useStatusPoll } from '../../../components/etds/use-status-poll';
import { useLanguage } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/types';
import { useQuery } from '../../../store';
import { Card, Columns, Loaded, Screen, Stack, Text, useLayout } from '../../../ui';
import { PdfButton } from '../PdfButton';
import { Cancellation } from './Cancellation';
import { MoreActions, SendActions } from './actions';
import { LoadFacts, TripFacts } from './facts';
import { Timeline } from './Timeline';

export function ReportDetailScreen({ route }: ScreenProps<'ReportDetail'>): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(reportRoutes.get, { params: { id: route.params.id } }, useStatusPoll());
  const report = query.data;
  return (
    <Screen
      title={t('etds.detail.title')}
      caption={report && formatPlate(report.payload.plate)}
      testID="report-detail"
      width="wide"
      actions={report && <ReportStatusChip status={report.status} />}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>{(loaded) => <Detail report={loaded} />}</Loaded>
    </Screen>
  );
}

function Detail({ report }: { report: EtdsReport }): ReactNode {
  const { wide } = useLayout();
  const followUp = (
    <>
      <Timeline report={report} />
      <MoreActions report={report} />
      <Cancellation report={report} />
    </>
  );
  return (
    <Columns
      first={
        <>
          <StandingNotice report={report} />
          <SendActions report={report} />
          <Reference report={report} />
          {wide && followUp}
        </>
      }
      second={
        <>
          <TripFacts report={report} />
          {report.payload.loads.map((load) => (
            <LoadFacts key={load.id} report={report} load={load} />
          ))}
          {!wide && followUp}
        </>
      }
    />
  );
}

function Reference({ report }: { report: EtdsReport }): ReactNode {
  const { t } = useTranslation();
  const reference = referenceLabel(report, useLanguage());
  if (!reference || report.status === 'cancelled') return null;
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="overline" heading={2}>
          {t('etds.reference')}
        </Text>
        <Text selectable variant="price" testID="report-reference">
          {reference}
        </Text>
      </Stack>
      <PdfButton report={report} />
    </Card>
  );
}
