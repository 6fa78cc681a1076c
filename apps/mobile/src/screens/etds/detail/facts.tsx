import {
  codeListRoutes,
  formatKg,
  formatMoment,
  formatPlate,
  referenceLabel,
  type CodeEntry,
  type EtdsReport,
  type ShownLoad,
} from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { partyLabel } from '../../../components/etds/wording';
import { useLanguage } from '../../../i18n';
import { skipToken, useQuery } from '../../../store';
import { FactCard, Link, Notice } from '../../../ui';
import { endLabel } from '../report-load/summaries';

const driverLabel = (name: string | null, idNo: string | null): string | null =>
  name && idNo ? partyLabel({ name, taxOrIdNo: idNo }) : idNo;

export function TripFacts({ report }: { report: EtdsReport }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { payload: trip, status, cancellation } = report;
  return (
    <FactCard
      title={t('reportForm.trip')}
      facts={[
        { label: t('reportForm.startsAt'), value: formatMoment(trip.startsAt, language) },
        { label: t('reportForm.endsAt'), value: formatMoment(trip.endsAt, language) },
        { label: t('reportForm.vehicle'), value: formatPlate(trip.plate) },
        { label: t('reportForm.trailerPlate'), value: formatPlate(trip.trailerPlate ?? '') },
        { label: t('etds.detail.driver'), value: driverLabel(trip.driverName, trip.driverIdNo) },
        {
          label: t('etds.detail.secondDriver'),
          value: driverLabel(trip.secondDriverName, trip.secondDriverIdNo),
        },
        {
          label: t('etds.cancel.reason'),
          value: cancellation?.filedByHand ? null : cancellation?.reason,
        },
        {
          label: t('etds.detail.formerReference'),
          value: status === 'cancelled' ? referenceLabel(report, language) : null,
        },
      ]}
    />
  );
}

const nameIn = (list: CodeEntry[] | undefined, id?: string | null): string | null | undefined =>
  list?.find((entry) => entry.id === id)?.name ?? id;

export function LoadFacts({ report, load }: { report: EtdsReport; load: ShownLoad }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { loads } = report.payload;
  const { dangerous, perishableKindId, shipmentId } = load;
  const lists = useQuery(codeListRoutes.all, dangerous || perishableKindId ? {} : skipToken).data;
  const moment = (at: string | null): string | null =>
    at && loads.length > 1 ? formatMoment(at, language) : null;
  return (
    <FactCard
      title={
        loads.length > 1
          ? t('reportForm.load', { number: loads.indexOf(load) + 1 })
          : t('reportForm.onlyLoad')
      }
      facts={[
        { label: t('reportForm.origin'), value: endLabel(load.origin) },
        { label: t('reportForm.loadsAt'), value: moment(load.loadsAt) },
        { label: t('reportForm.destination'), value: endLabel(load.destination) },
        { label: t('reportForm.unloadsAt'), value: moment(load.unloadsAt) },
        { label: t('reportForm.sender.name'), value: partyLabel(load.sender) },
        { label: t('reportForm.receiver.name'), value: partyLabel(load.receiver) },
        { label: t('reportForm.goodsKind'), value: load.goodsKindName },
        {
          label: t('reportForm.perishableKind'),
          value: nameIn(lists?.perishableKinds, perishableKindId),
        },
        { label: t('reportForm.dangerous.unId'), value: dangerous?.unId },
        {
          label: t('reportForm.dangerous.carriageMode'),
          value: nameIn(lists?.carriageModes, dangerous?.carriageMode),
        },
        {
          label: t('reportForm.dangerous.exemption'),
          value: nameIn(lists?.exemptions, dangerous?.exemption),
        },
        { label: t('reportForm.goodsNote'), value: load.goodsNote },
        { label: t('reportForm.weight'), value: formatKg(load.weightKg) },
      ]}
    >
      {load.error && (
        <Notice
          tone="danger"
          title={t('reportForm.loadRefused')}
          text={load.error}
          testID="load-error"
        />
      )}
      {shipmentId && (
        <Link
          label={t('loads.detail.openShipment')}
          testID={`open-shipment-${shipmentId}`}
          onPress={() => navigation.navigate('ShipmentDetail', { id: shipmentId })}
        />
      )}
    </FactCard>
  );
}
