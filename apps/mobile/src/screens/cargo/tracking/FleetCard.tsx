import { formatPlate, laneLabel, type TrackedVehicle } from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  describeEta,
  describeFreshness,
  markerKinds,
  stateOf,
} from '../../../components/shipment/freshness';
import { Dot } from '../../../components/shipment/MapPill';
import { useLanguage } from '../../../i18n';
import { markerColors } from '../../../platform/map';
import { Card, Divider, IconButton, MenuItem, Row, Stack, Text } from '../../../ui';

interface FleetCardProps {
  vehicle: TrackedVehicle;
  now: number;
  selected: boolean;
  onSelect: (vehicleId: string | null) => void;
}

/** A vehicle, and under it each shipment that it carries for the company. */
export const FleetCard = memo(function FleetCard(props: FleetCardProps): ReactNode {
  const { vehicle, now, selected, onSelect } = props;
  const { vehicleId, position } = vehicle;
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const plate = formatPlate(vehicle.plate);

  return (
    <Card padding="none" gap="none" selected={selected} testID={`fleet-vehicle-${vehicleId}`}>
      <Row padding="lg">
        <Stack gap="hair" grow>
          <Text variant="cardTitle">{plate}</Text>
          <Text variant="caption" lines={1}>
            {vehicle.carrierName}
          </Text>
          <Row gap="tight">
            <Dot color={markerColors[markerKinds[stateOf(position, now)]]} />
            <Text variant="label" testID={`fleet-freshness-${vehicleId}`}>
              {describeFreshness(position, now, language)}
            </Text>
          </Row>
        </Stack>
        <IconButton
          icon={selected ? X : LocateFixed}
          label={
            selected ? t('shipments.fleet.showAll') : t('shipments.fleet.showOnMap', { plate })
          }
          testID={`fleet-locate-${vehicleId}`}
          onPress={() => onSelect(selected ? null : vehicleId)}
        />
      </Row>
      {vehicle.shipments.map(({ id, origin, destination, etaAt }) => (
        <Stack key={id} gap="none">
          <Divider />
          <MenuItem
            label={laneLabel(origin, destination)}
            caption={etaAt ? describeEta(etaAt, now, language) : undefined}
            testID={`fleet-shipment-${id}`}
            onPress={() => navigation.navigate('ShipmentDetail', { id })}
          />
        </Stack>
      ))}
    </Card>
  );
});
