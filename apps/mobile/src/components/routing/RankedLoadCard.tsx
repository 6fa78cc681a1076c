import { formatKm, laneLabel, type RankedLoad } from '@freight-match/core';
import Leaf from 'lucide-react-native/icons/leaf';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, Tag } from '../../ui';
import { loadCaption } from '../LoadCard';
import { LoadTags } from '../loads/LoadTags';

interface RankedLoadCardProps {
  load: RankedLoad;
  selected: boolean;
  onPress: () => void;
}

export function RankedLoadCard({ load, ...card }: RankedLoadCardProps): ReactNode {
  const { t } = useTranslation();
  const saved = t('routing.emptySaved', { km: formatKm(load.avoidedEmptyKm) });
  return (
    <ListCard
      {...card}
      title={laneLabel(load.origin, load.destination)}
      caption={loadCaption(load)}
      testID={`ranked-load-${load.id}`}
      // Three routes may add up to a little less than the direct one.
      figure={{ label: t('routing.detour'), value: formatKm(Math.max(0, load.detourKm)) }}
      aside={load.avoidedEmptyKm > 0 && <Tag tint="success" icon={Leaf} label={saved} />}
    >
      <LoadTags load={load}>
        <Tag icon={MapPin} label={t('routing.toPickup', { km: formatKm(load.toPickupKm) })} />
      </LoadTags>
    </ListCard>
  );
}
