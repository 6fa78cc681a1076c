import { formatKg, formatKm, type FoundVehicle, type Shortfall } from '@freight-match/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PostFacts } from '../../../components/availability/PostFacts';
import {
  carrierName,
  choiceName,
  kindName,
  roomName,
} from '../../../components/availability/wording';
import { vehicleIcons } from '../../../components/vehicles/look';
import { Card, IconTile, ProgressBar, Row, Stack, Tag, Text, useLayout } from '../../../ui';

function ShortfallTag({ shortfall: { reason, by } }: { shortfall: Shortfall }): ReactNode {
  const { t } = useTranslation();
  const label =
    reason === 'later' || reason === 'earlier'
      ? t(`availability.shortfall.${reason}`, { count: by })
      : t(`availability.shortfall.${reason}`, {
          amount: reason === 'short' ? formatKg(by) : formatKm(by),
        });
  return <Tag icon={TriangleAlert} tint="accent" label={label} testID="shortfall" />;
}

function CapacityBar({ found }: { found: FoundVehicle }): ReactNode {
  const { t } = useTranslation();
  const { freeCapacityKg, freeVolumeM3, vehicle } = found;
  const free = t('availability.card.free', { amount: roomName(freeCapacityKg, freeVolumeM3) });
  return (
    <Stack gap="tight">
      <Row justify="between" align="baseline" wrap gap="xs">
        <Text variant="strong" testID={`free-${found.id}`}>
          {free}
        </Text>
        <Text variant="small">
          {t('availability.card.of', { amount: formatKg(vehicle.capacityKg) })}
        </Text>
      </Row>
      <ProgressBar label={free} value={freeCapacityKg / vehicle.capacityKg} color="success" />
    </Stack>
  );
}

interface FoundVehicleCardProps {
  found: FoundVehicle & { shortfall?: Shortfall };
  selected?: boolean;
  /** At the start and at the end of the card's last row. */
  tick?: ReactNode;
  action?: ReactNode;
}

export function FoundVehicleCard({
  found,
  selected,
  tick,
  action,
}: FoundVehicleCardProps): ReactNode {
  const { t } = useTranslation();
  const { id, vehicle, carrier, shortfall } = found;
  const { narrow } = useLayout();
  return (
    <Card selected={selected} testID={`${shortfall ? 'near' : 'found'}-${id}`}>
      {shortfall && (
        <Row>
          <ShortfallTag shortfall={shortfall} />
        </Row>
      )}
      <Row gap="md" align="start">
        {!narrow && (
          <IconTile icon={vehicleIcons[vehicle.type]} tint={shortfall ? 'neutral' : 'action'} />
        )}
        <Stack gap="none" grow>
          <Text variant="cardTitle">{kindName(vehicle)}</Text>
          <Text variant="caption" lines={1}>
            {carrierName(carrier)}
          </Text>
          <Text variant="caption">
            {vehicle.plate} · {t('availability.card.trips', { count: carrier.completedTrips })}
          </Text>
        </Stack>
        <Stack gap="none" align="end">
          <Text variant="price">{formatKm(found.distanceKm)}</Text>
          <Text variant="small">{t('availability.card.toPickup')}</Text>
        </Stack>
      </Row>
      <CapacityBar found={found} />
      <PostFacts post={found} />
      <Row>
        {tick}
        <Row gap="xs" wrap grow>
          {found.canTake.map((loadType) => (
            <Tag key={loadType} label={choiceName(loadType)} />
          ))}
        </Row>
        {action}
      </Row>
    </Card>
  );
}
