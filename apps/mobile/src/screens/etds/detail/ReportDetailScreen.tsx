import { formatPlate, reportRoutes, type EtdsReport } from '@freight-match/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasReference, Reference } from '../../../components/etds/Reference';
import { ReportStatusChip } from '../../../components/etds/ReportStatusChip';
import { StandingNotice } from '../../../components/etds/StandingNotice';
import { useStatusPoll } from '../../../components/etds/use-status-poll';
import type { ScreenProps } from '../../../navigation/types';
import { useQuery } from '../../../store';
import { Card, Columns, Loaded, Screen, useLayout } from '../../../ui';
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
          {hasReference(report) && (
            <Card>
              <Reference large report={report} />
              <PdfButton report={report} />
            </Card>
          )}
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
