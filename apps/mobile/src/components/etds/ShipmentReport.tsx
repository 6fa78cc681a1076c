import {
  shipmentReportRoutes,
  type EtdsReport,
  type Shipment,
  type ShipmentReport as ReportState,
} from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuery } from '../../store';
import { Button, Card, FactRow, Link, Notice, Pending, Row, Text } from '../../ui';
import { AutomaticSwitch } from './AutomaticSwitch';
import { BlockNotice } from './ConnectionNotice';
import { LookalikeQuestion } from './LookalikeQuestion';
import { MissingDetailsForm } from './MissingDetailsForm';
import { hasReference, Reference } from './Reference';
import { ReportStatusChip } from './ReportStatusChip';
import { isPlainlyAccepted } from './standing';
import { StandingNotice } from './StandingNotice';
import { useStatusPoll } from './use-status-poll';
import { partyLabel } from './wording';

/** The carrier's view of a shipment's U-ETDS report, or of what stands between it and one. */
export function ShipmentReport({ shipment: { id, status } }: { shipment: Shipment }): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(shipmentReportRoutes.get, { params: { id } }, useStatusPoll());
  const state = query.data;
  const report = state?.report;
  if (status === 'cancelled') return null;

  function body(): ReactNode {
    if (!state) return <Pending query={query} />;
    if (report) return <Reported shipmentId={id} report={report} />;
    if (status === 'assigned') return <BeforeLoading state={state} />;
    if (status === 'delivered')
      return (
        <Notice
          tone="warning"
          title={t('etds.shipment.delivered.title')}
          text={t('etds.shipment.delivered.text')}
        />
      );
    return <Unreported shipmentId={id} state={state} />;
  }

  return (
    <Card testID="shipment-report">
      <Row>
        <Text variant="overline" heading={2} grow>
          {t('etds.shipment.title')}
        </Text>
        {report && <ReportStatusChip status={report.status} />}
      </Row>
      {body()}
    </Card>
  );
}

function Reported({ shipmentId, report }: { shipmentId: string; report: EtdsReport }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { loads } = report.payload;
  const load = loads.find((each) => each.shipmentId === shipmentId);
  const needsFixing = report.status === 'rejected' || report.status === 'failed';
  const Opener = needsFixing ? Button : Link;
  return (
    <>
      {!isPlainlyAccepted(report) && <StandingNotice report={report} />}
      {hasReference(report) && <Reference report={report} />}
      {load &&
        (['sender', 'receiver'] as const).map((side) => (
          <FactRow key={side} label={t(`reportForm.${side}.name`)} value={partyLabel(load[side])} />
        ))}
      {loads.length > 1 && (
        <Text variant="caption" testID="report-shared-trip">
          {t('etds.shipment.sharedTrip', { count: loads.length })}
        </Text>
      )}
      <Opener
        label={t('etds.shipment.open')}
        testID="open-report"
        onPress={() => navigation.navigate('ReportDetail', { id: report.id })}
      />
    </>
  );
}

function BeforeLoading({ state }: { state: ReportState }): ReactNode {
  const { t } = useTranslation();
  const { automatic, missing, blockedBy, lookalike } = state;
  if (blockedBy) return <BlockNotice block={blockedBy} />;
  if (lookalike) return <Text testID="report-plan">{t('etds.lookalike.plan')}</Text>;
  const details = missing.map((detail) => t(`etds.shipment.missing.${detail}`)).join(', ');
  const plan = automatic ? 'willFile' : 'willOffer';
  return (
    <>
      <Text testID="report-plan">
        {details ? t('etds.shipment.willAsk', { details }) : t(`etds.shipment.${plan}`)}
      </Text>
      {!automatic && <AutomaticSwitch value={automatic} />}
    </>
  );
}

function Unreported({ shipmentId, state }: { shipmentId: string; state: ReportState }): ReactNode {
  const { t } = useTranslation();
  const { blockedBy, missing, lookalike } = state;
  const [ruledOut, setRuledOut] = useState<string>();
  if (lookalike && lookalike.loadId !== ruledOut)
    return (
      <LookalikeQuestion
        {...lookalike}
        shipmentId={shipmentId}
        onOther={() => setRuledOut(lookalike.loadId)}
      />
    );

  const title = t('etds.shipment.unreported');
  // Nothing is worth typing while there is no account or no connection to send it with.
  const canFile = !blockedBy || blockedBy === 'account_held';
  return (
    <>
      {blockedBy ? (
        <BlockNotice block={blockedBy} title={title} />
      ) : (
        <Notice
          tone="warning"
          title={title}
          text={t(missing.length > 0 ? 'etds.shipment.incomplete' : 'etds.shipment.ready')}
        />
      )}
      {canFile && <MissingDetailsForm shipmentId={shipmentId} state={state} />}
    </>
  );
}
