import { formatTry, laneLabel, townName, type Load } from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../store';
import { ListCard, Tag } from '../ui';
import { LoadTags } from './loads/LoadTags';
import { LoadStatusChip } from './loads/status-chips';

interface LoadCardProps {
  load: Load & { pendingOffers?: number };
  /** The vehicle that the carrier's offer form starts with. */
  vehicleId?: string;
  /** Where that vehicle starts, as `lat,lng`. */
  from?: string;
  selected?: boolean;
  /** More Tags, after the load's own. */
  children?: ReactNode;
}

/** "Gebze → Çankaya · 18 palet seramik" */
export const loadCaption = ({ origin, destination, description }: Load): string =>
  [
    origin.provinceCode !== destination.provinceCode &&
      `${townName(origin)} → ${townName(destination)}`,
    description,
  ]
    .filter(Boolean)
    .join(' · ');

/** A load in a list. Pressing it opens Load Detail. */
export function LoadCard({ load, selected, children, ...start }: LoadCardProps): ReactNode {
  const { t } = useTranslation();
  const { role } = useUser();
  const navigation = useNavigation();
  const { id, status, targetPriceTry, pendingOffers = 0 } = load;
  return (
    <ListCard
      title={laneLabel(load.origin, load.destination)}
      caption={loadCaption(load)}
      testID={`load-${id}`}
      selected={selected}
      onPress={() => navigation.navigate('LoadDetail', { id, ...start })}
      chip={(role === 'cargo' || status !== 'open') && <LoadStatusChip status={status} />}
      figure={{
        label: t('loads.targetPrice'),
        value: targetPriceTry === null ? t('loads.openToOffers') : formatTry(targetPriceTry),
      }}
      aside={
        pendingOffers > 0 && (
          <Tag tint="accent" label={t('loads.offerCount', { count: pendingOffers })} />
        )
      }
    >
      <LoadTags load={load}>{children}</LoadTags>
    </ListCard>
  );
}
