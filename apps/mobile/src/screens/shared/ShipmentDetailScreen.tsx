import {
  activeStatuses,
  laneLabel,
  POSITION_POLL_MS,
  shipmentRoutes,
  type Shipment,
} from '@freight-match/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ShipmentReport } from '../../components/etds/ShipmentReport';
import { Contacts } from '../../components/shipment/Contacts';
import { DriverStep } from '../../components/shipment/DriverStep';
import {
  CancelledNotice,
  CancelShipment,
  ConfirmWithoutCode,
} from '../../components/shipment/endings';
import { OwnerCodes } from '../../components/shipment/OwnerCodes';
import { referenceOf } from '../../components/shipment/reference';
import { ShareLinkCard } from '../../components/shipment/ShareLinkCard';
import { ShipmentFacts } from '../../components/shipment/ShipmentFacts';
import { ShipmentMap } from '../../components/shipment/ShipmentMap';
import { StatusTimeline } from '../../components/shipment/StatusTimeline';
import { useHeaderStatus } from '../../components/ShipmentCard';
import type { ScreenProps } from '../../navigation/types';
import { SharingStatus } from '../../sharing';
import { useQuery, useSocketConnected, useUser } from '../../store';
import { Columns, Loaded, Screen, useLayout } from '../../ui';

function Detail({
  shipment,
  onDelivered,
}: {
  shipment: Shipment;
  onDelivered: () => void;
}): ReactNode {
  const { wide } = useLayout();
  const isDriver = useUser().role === 'carrier';
  const isActive = activeStatuses.includes(shipment.status);

  const sharing = isDriver && shipment.status === 'in_transit' && (
    <SharingStatus shipment={shipment} />
  );
  const nextStep = isDriver ? (
    <DriverStep shipment={shipment} onDelivered={onDelivered} />
  ) : (
    <>
      <OwnerCodes shipment={shipment} />
      <ShareLinkCard shipmentId={shipment.id} />
    </>
  );
  const report = isDriver && <ShipmentReport shipment={shipment} />;
  // The report is due before the truck leaves, so it stands above Start trip.
  const isReportFirst = shipment.status === 'loaded';
  const record = (
    <>
      <StatusTimeline shipment={shipment} />
      <ShipmentFacts shipment={shipment} />
    </>
  );
  // On a desk the record fills whichever column the next step leaves shorter.
  const isRecordFirst = wide && isActive;

  return (
    <>
      <CancelledNotice shipment={shipment} />
      <Columns
        first={
          <>
            {!wide && sharing}
            <ShipmentMap shipment={shipment} />
            {isRecordFirst && record}
            {wide && !isActive && <Contacts shipment={shipment} />}
          </>
        }
        second={
          <>
            {wide && sharing}
            {isReportFirst && report}
            {isActive && nextStep}
            {!isReportFirst && report}
            {!isRecordFirst && record}
            {(!wide || isActive) && <Contacts shipment={shipment} />}
            <ConfirmWithoutCode shipment={shipment} />
            <CancelShipment shipment={shipment} />
          </>
        }
      />
    </>
  );
}

export function ShipmentDetailScreen({
  route,
  navigation,
}: ScreenProps<'ShipmentDetail'>): ReactNode {
  const { id } = route.params;
  const { t } = useTranslation();
  const isPushed = useSocketConnected();
  const query = useQuery(
    shipmentRoutes.get,
    { params: { id } },
    { pollMs: isPushed ? undefined : POSITION_POLL_MS },
  );
  const shipment = query.data;
  const status = useHeaderStatus(shipment?.status);

  return (
    <Screen
      testID="shipment-detail"
      width="wide"
      title={
        shipment
          ? laneLabel(shipment.load.origin, shipment.load.destination)
          : t('shipments.detail.title')
      }
      caption={shipment && t('shipments.detail.reference', { reference: referenceOf(id) })}
      {...status}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>
        {(loaded) => (
          <Detail shipment={loaded} onDelivered={() => navigation.replace('Delivered', { id })} />
        )}
      </Loaded>
    </Screen>
  );
}
