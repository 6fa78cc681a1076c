import { formatPlate, type Vehicle } from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n';
import { IconTile, ListCard, StatusChip } from '../../ui';
import { Photo } from '../photos/Photo';
import { vehicleIcons, vehicleSummary } from './look';

/** One of the carrier's own vehicles. Pressing it opens its form. */
export function VehicleCard(props: { vehicle: Vehicle; actions?: ReactNode }): ReactNode {
  const { vehicle, actions } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const plate = formatPlate(vehicle.plate);
  const summary = vehicleSummary(vehicle, language);
  return (
    <ListCard
      title={plate}
      caption={summary}
      label={`${t('vehicles.editNamed', { plate })}, ${summary}`}
      testID={`vehicle-${vehicle.id}`}
      onPress={() => navigation.navigate('VehicleForm', { id: vehicle.id })}
      leading={
        vehicle.photoUrl ? (
          <Photo url={vehicle.photoUrl} label={plate} frame="tile" />
        ) : (
          <IconTile icon={vehicleIcons[vehicle.type]} />
        )
      }
      chip={vehicle.holds.length > 0 && <StatusChip tone="waiting" label={t('vehicles.booked')} />}
      actions={actions}
    />
  );
}
