import { formatPlate, MAX_FLEET_POSTS, type Vehicle } from '@freight-match/core';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { vehicleIcons, vehicleSummary } from '../../../components/vehicles/look';
import { useLanguage } from '../../../i18n';
import { Card, Checkbox, Divider, IconTile, Link, Row, Stack, Text } from '../../../ui';

interface VehicleChoiceProps {
  fleet: Vehicle[];
  /** Those that already have a post on the chosen days. They cannot be ticked. */
  posted: string[];
  value: string[];
  /** Left out, the choice is fixed. */
  onChange?: (ids: string[]) => void;
}

/** The vehicle that the form was opened for, which unfolds into the whole fleet. */
export function VehicleChoice({ fleet, posted, value, onChange }: VehicleChoiceProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [unfolded, setUnfolded] = useState(value.length === 0);
  const only = fleet.find(({ id }) => id === value[0]);

  if (only && !unfolded)
    return (
      <Card tone="inset" padding="md" gap="none">
        <Row gap="md">
          <IconTile icon={vehicleIcons[only.type]} />
          <Stack gap="none" grow>
            <Text variant="cardTitle">{formatPlate(only.plate)}</Text>
            <Text variant="caption">{vehicleSummary(only, language)}</Text>
          </Stack>
        </Row>
        {onChange && fleet.length > 1 && (
          <Link
            icon={Plus}
            label={t('availability.post.moreVehicles')}
            testID="more-vehicles"
            onPress={() => setUnfolded(true)}
          />
        )}
      </Card>
    );

  const all = fleet
    .map(({ id }) => id)
    .filter((id) => !posted.includes(id))
    .slice(0, MAX_FLEET_POSTS);
  return (
    <Card padding="md" gap="xs" role="group" aria-label={t('availability.post.vehicles')}>
      <Checkbox
        label={t('availability.post.allVehicles')}
        testID="all-vehicles"
        value={all.length > 0 && all.every((id) => value.includes(id))}
        disabled={all.length === 0}
        onChange={(on) => onChange?.(on ? all : [])}
      />
      <Divider />
      {fleet.map((vehicle) => (
        <Checkbox
          key={vehicle.id}
          label={formatPlate(vehicle.plate)}
          caption={
            posted.includes(vehicle.id)
              ? t('availability.post.alreadyPosted')
              : vehicleSummary(vehicle, language)
          }
          disabled={posted.includes(vehicle.id) && !value.includes(vehicle.id)}
          testID={`post-vehicle-${vehicle.id}`}
          value={value.includes(vehicle.id)}
          onChange={(on) =>
            onChange?.(on ? [...value, vehicle.id] : value.filter((id) => id !== vehicle.id))
          }
        />
      ))}
    </Card>
  );
}
