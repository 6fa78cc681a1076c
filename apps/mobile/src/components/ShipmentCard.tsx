import {
  formatKg,
  formatMoment,
  formatPlate,
  formatTry,
  formatWindow,
  laneLabel,
  type Shipment,
  type ShipmentStatus,
} from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../i18n';
import type { StatusTone } from '../theme';
import { ListCard, Row, StatusChip, Tag } from '../ui';
import { loadCaption } from './LoadCard';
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

/** The one time that matters at this stage of a shipment. */
function useKeyTime(shipment: Shipment): { label: string; value: string } {
  const { t } = useTranslation();
  const language = useLanguage();
  const { status, load, etaAt, deliveredAt, cancelledAt } = shipment;
  if (status === 'assigned')
    return {
      label: t('loads.facts.pickup'),
      value: formatWindow(load.pickupFrom, load.pickupTo, language),
    };
  const endedAt = deliveredAt ?? cancelledAt;
  if (!endedAt && etaAt) return { label: t('shipments.eta'), value: formatMoment(etaAt, language) };
  return {
    label: t(`shipments.status.${status}`),
    value: formatMoment(endedAt ?? shipment.loadedAt ?? shipment.createdAt, language),
  };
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
      label={[load.description, t(`shipments.status.${status}`), lane, time.label, time.value].join(
        ', ',
      )}
      title={lane}
      chip={<ShipmentChip status={status} />}
      caption={loadCaption(load)}
      figure={{ label: t('shipments.price'), value: formatTry(shipment.priceTry) }}
      onPress={() => navigation.navigate('ShipmentDetail', { id })}
    >
      <Row gap="tight" wrap>
        <Tag icon={Clock} label={`${time.label}: ${time.value}`} />
        <Tag icon={Weight} label={formatKg(load.weightKg)} />
        {vehicle.plate && (
          <Tag icon={vehicleIcons[vehicle.type]} label={formatPlate(vehicle.plate)} />
        )}
      </Row>
    </ListCard>
  );
}
