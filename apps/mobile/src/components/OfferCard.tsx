import { formatTry, laneLabel, type OwnOffer } from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../ui';
import { loadCaption } from './LoadCard';
import { LoadTags } from './loads/LoadTags';
import { OfferStatusChip } from './loads/status-chips';

/** One of the carrier's own offers, with its outcome. Pressing it opens the load. */
export function OfferCard({ offer }: { offer: OwnOffer }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { load } = offer;
  return (
    <ListCard
      title={laneLabel(load.origin, load.destination)}
      caption={loadCaption(load)}
      testID={`offer-${offer.id}`}
      onPress={() => navigation.navigate('LoadDetail', { id: load.id })}
      chip={<OfferStatusChip status={offer.status} />}
      figure={{ label: t('offers.yourPrice'), value: formatTry(offer.priceTry) }}
    >
      <LoadTags load={load} />
    </ListCard>
  );
}
