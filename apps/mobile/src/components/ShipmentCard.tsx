import {
  formatKg,
  formatMoment,
  formatPlate,
  formatTry,
  formatWindow,
  laneLabel,
  MINUTE_MS,
  type Shipment,
  type ShipmentStatus,
} from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../i18n';
import { useNow } from '../store';
import type { StatusTone } from '../theme';
import { ListCard, Row, StatusChip, Tag, useLayout } from '../ui';
import { loadCaption } from './LoadCard';
import { describeEta } from './shipment/freshness';
import { vehicleIcons } from './vehicles/look';

const tones: Record<ShipmentStatus, StatusTone> = {
  assigned: 'waiting',
  loaded: 'underWay',
  in_transit: 'underWay',
  delivered: 'done',
  cancelled: 'closed',
};

export function ShipmentChip(props: { status: ShipmentStatus; testID?: string }): ReactNode {
  const { status, testID } = props;
  const { t } = useTranslation();
  return (
    <StatusChip tone={tones[status]} label={t(`shipments.status.${status}`)} testID={testID} />
  );
}

/** Screen props that show a status beside the title, or under it where the title needs the room. */
export function useHeaderStatus(status: ShipmentStatus | undefined): {
  actions?: ReactNode;
  pinned?: ReactNode;
} {
  const { narrow } = useLayout();
  if (!status) return {};
  const chip = <ShipmentChip status={status} testID="shipment-status" />;
  return narrow ? { pinned: <Row>{chip}</Row> } : { actions: chip };
}

/** The one time that matters at this stage of a shipment. */
function useKeyTime(shipment: Shipment): string {
  const language = useLanguage();
  const now = useNow(MINUTE_MS);
  const { status, load, etaAt, deliveredAt, cancelledAt, loadedAt, createdAt } = shipment;
  if (status === 'assigned') return formatWindow(load.pickupFrom, load.pickupTo, language);
  const endedAt = deliveredAt ?? cancelledAt;
  if (!endedAt && etaAt) return describeEta(etaAt, now, language);
  return formatMoment(endedAt ?? loadedAt ?? createdAt, language);
}

export function ShipmentCard({ shipment }: { shipment: Shipment }): ReactNode {
  const { id, status, load, vehicle } = shipment;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const time = useKeyTime(shipment);
  const lane = laneLabel(load.origin, load.destination);

  return (
    <ListCard
      testID={`shipment-card-${id}`}
      label={[load.description, t(`shipments.status.${status}`), lane, time].join(', ')}
      title={lane}
      chip={<ShipmentChip status={status} />}
      caption={loadCaption(load)}
      figure={{ label: t('shipments.price'), value: formatTry(shipment.priceTry) }}
      onPress={() => navigation.navigate('ShipmentDetail', { id })}
    >
      <Row gap="tight" wrap>
        <Tag icon={Clock} label={time} />
        <Tag icon={Weight} label={formatKg(load.weightKg)} />
        {vehicle.plate && (
          <Tag icon={vehicleIcons[vehicle.type]} label={formatPlate(vehicle.plate)} />
        )}
      </Row>
    </ListCard>
  );
}
