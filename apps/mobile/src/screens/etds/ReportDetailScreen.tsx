import {
  formatKg,
  formatMoment,
  formatPlate,
  laneLabel,
  referenceLabel,
  reportRoutes,
  type EtdsReport,
  type ShownLoad,
} from '@freight-match/core';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useQuery } from '../../store';
import { Card, FactCard, Loaded, Notice, Screen, Section, Stack, Text } from '../../ui';
import { BlockNotice } from './ConnectionNotice';
import { OtherActions, SendActions } from './ReportActions';
import { ReportStatusChip, STATUS_POLL_MS } from './ReportStatusChip';

interface OfReport {
  report: EtdsReport;
}

export function ReportDetailScreen({ route }: ScreenProps<'ReportDetail'>): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(
    reportRoutes.get,
    { params: { id: route.params.id } },
    { pollMs: useIsFocused() ? STATUS_POLL_MS : 0 },
  );
  return (
    <Screen
      title={t('etds.detail.title')}
      testID="report-detail"
      actions={query.data && <ReportStatusChip status={query.data.status} />}
    >
      <Loaded query={query}>
        {(report) => (
          <>
            <Standing report={report} />
            <SendActions report={report} />
            <TripFacts report={report} />
            {report.payload.loads.map((load, at) => (
              <LoadFacts key={load.id} load={load} number={at + 1} />
            ))}
            {report.timeline.length > 0 && <Attempts report={report} />}
            <OtherActions report={report} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function Standing({ report }: OfReport): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { status, error, blockedBy, nextTryAt, cancellation, reference } = report;
  const isSettled = status === 'accepted' || status === 'cancelled';
  const unfinished = reference ? 'changePending' : 'notFiled';
  return (
    <>
      {error && (
        <Notice
          tone="danger"
          title={status === 'accepted' ? t('etds.detail.cancelRefused') : undefined}
          text={error}
          testID="report-error"
        />
      )}
      {blockedBy && <BlockNotice block={blockedBy} />}
      {!isSettled && (
        <Notice
          tone="info"
          title={
            nextTryAt ? t('etds.nextTry', { time: formatMoment(nextTryAt, language) }) : undefined
          }
          text={t(`etds.detail.${cancellation ? 'cancelling' : unfinished}`)}
          testID="report-unfinished"
        />
      )}
      {cancellation?.filedByHand && (
        <Notice tone="info" text={t('etds.detail.filedByHand')} testID="report-filed-by-hand" />
      )}
    </>
  );
}

function TripFacts({ report }: OfReport): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const trip = report.payload;
  return (
    <FactCard
      title={t('etds.form.trip')}
      facts={[
        {
          label: t('etds.reference'),
          value: referenceLabel(report, language),
          testID: 'report-reference',
        },
        { label: t('etds.detail.cancelReason'), value: report.cancellation?.reason },
        { label: t('etds.form.vehicle'), value: formatPlate(trip.plate) },
        {
          label: t('etds.form.trailerPlate'),
          value: trip.trailerPlate && formatPlate(trip.trailerPlate),
        },
        { label: t('etds.form.driverName'), value: trip.driverName },
        { label: t('etds.form.driverIdNo'), value: trip.driverIdNo },
        { label: t('etds.form.secondDriverIdNo'), value: trip.secondDriverIdNo },
        { label: t('etds.form.startsAt'), value: formatMoment(trip.startsAt, language) },
        { label: t('etds.form.endsAt'), value: formatMoment(trip.endsAt, language) },
      ]}
    />
  );
}

function LoadFacts({ load, number }: { load: ShownLoad; number: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <FactCard
      title={t('etds.form.load', { number })}
      facts={[
        { label: t('etds.detail.route'), value: laneLabel(load.origin, load.destination) },
        ...(['sender', 'receiver'] as const).map((side) => ({
          label: t(`etds.form.${side}.name`),
          value: `${load[side].name} (${load[side].taxOrIdNo})`,
        })),
        { label: t('etds.form.goodsKind'), value: load.goodsKindName },
        { label: t('etds.form.goodsNote'), value: load.goodsNote },
        { label: t('etds.form.weight'), value: formatKg(load.weightKg) },
      ]}
    >
      {load.error && <Notice tone="danger" text={load.error} />}
    </FactCard>
  );
}

function Attempts({ report }: OfReport): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Section title={t('etds.detail.attempts')} testID="report-attempts">
      <Card gap="md">
        {report.timeline.map(({ at, purpose, outcome, message }, index) => (
          <Stack key={index} gap="hair">
            <Text variant="strong">{`${t(`etds.purpose.${purpose}`)}: ${t(`etds.outcome.${outcome}`)}`}</Text>
            <Text variant="caption">
              {[formatMoment(at, language), message].filter(Boolean).join(' · ')}
            </Text>
          </Stack>
        ))}
      </Card>
    </Section>
  );
}
