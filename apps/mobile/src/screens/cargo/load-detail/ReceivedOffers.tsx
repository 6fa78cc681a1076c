import { formatTry, offerRoutes, type Load, type Offer } from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferTerms } from '../../../components/loads/OfferTerms';
import { useAction, useList } from '../../../store';
import {
  Avatar,
  Button,
  Card,
  confirm,
  EmptyState,
  Pending,
  Row,
  Section,
  Stack,
  Tag,
  Text,
} from '../../../ui';

const isLive = ({ status }: Offer): boolean => status === 'pending' || status === 'accepted';

export function ReceivedOffers({ load }: { load: Load }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offers = useList(offerRoutes.ofLoad, { params: { id: load.id } });
  const acceptance = useAction(offerRoutes.accept);
  const live = offers.items.filter(isLive);
  const isEmpty = offers.firstPage?.items.length === 0;
  if (isEmpty && load.status !== 'open') return null;

  async function accept({ id, priceTry, carrier }: Offer): Promise<void> {
    const agreed = await confirm({
      title: t('offers.acceptTitle', { price: formatTry(priceTry) }),
      message: t('offers.acceptMessage', { carrier: carrier.companyName ?? carrier.name }),
      confirmLabel: t('offers.accept'),
    });
    if (!agreed) return;
    const accepted = await acceptance.run({ params: { id } });
    if (accepted.ok) navigation.navigate('ShipmentDetail', { id: accepted.data.id });
    else offers.refetch();
  }

  return (
    <Section
      title={t('offers.title')}
      testID="offers"
      action={live.length > 1 && <Text variant="caption">{t('offers.cheapestFirst')}</Text>}
    >
      {!offers.firstPage && <Pending query={offers} />}
      {isEmpty && (
        <EmptyState
          filled
          icon={HandCoins}
          title={t('offers.noneTitle')}
          caption={t('offers.none')}
          testID="no-offers"
        />
      )}
      {[...live, ...offers.items.filter((offer) => !isLive(offer))].map((offer, index) => (
        <Card key={offer.id} testID={`received-offer-${offer.id}`}>
          <Carrier {...offer.carrier} />
          <OfferTerms offer={offer}>
            {index === 0 && live.length > 1 && <Tag tint="success" label={t('offers.cheapest')} />}
          </OfferTerms>
          {offer.status === 'pending' && (
            <Button
              compact
              needsConnection
              variant={index === 0 ? 'main' : 'second'}
              label={t('offers.accept')}
              testID={`accept-offer-${offer.id}`}
              busy={acceptance.isBusy}
              onPress={() => accept(offer)}
            />
          )}
        </Card>
      ))}
      {offers.hasMore && (
        <Button
          variant="soft"
          label={t('offers.more')}
          testID="more-offers"
          busy={offers.isLoadingMore}
          onPress={offers.loadMore}
        />
      )}
    </Section>
  );
}

function Carrier({ name, companyName, completedTrips }: Offer['carrier']): ReactNode {
  const { t } = useTranslation();
  const record = completedTrips
    ? t('offers.trips', { count: completedTrips })
    : t('offers.noTrips');
  return (
    <Row gap="md">
      <Avatar name={companyName ?? name} />
      <Stack gap="none" grow>
        <Text variant="cardTitle" lines={2}>
          {companyName ?? name}
        </Text>
        <Text variant="caption">{companyName ? `${name} · ${record}` : record}</Text>
      </Stack>
    </Row>
  );
}
