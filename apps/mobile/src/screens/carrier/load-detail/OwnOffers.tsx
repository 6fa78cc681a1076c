import { offerRoutes, type Offer } from '@freight-match/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { OfferTerms } from '../../../components/loads/OfferTerms';
import { Card, Section, Text, toast } from '../../../ui';

/** The carrier's offers on one load, newest first, with how each ended. */
export function OwnOffers({ offers }: { offers: readonly Offer[] }): ReactNode {
  const { t } = useTranslation();
  if (offers.length === 0) return null;
  const newestFirst = [...offers].sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  return (
    <Section title={t('offers.yours')} testID="own-offers">
      {newestFirst.map((offer) => (
        <Card key={offer.id}>
          <OfferTerms offer={offer} />
          {offer.status === 'pending' && <Withdrawal offer={offer} />}
        </Card>
      ))}
    </Section>
  );
}

function Withdrawal({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="caption">{t('offers.waiting')}</Text>
      <ActionButton
        compact
        variant="danger"
        label={t('offers.withdraw')}
        testID="withdraw-offer"
        route={offerRoutes.withdraw}
        input={{ params: { id: offer.id } }}
        question={{ title: t('offers.withdrawTitle'), message: t('offers.withdrawMessage') }}
        onDone={() => toast.success(t('offers.withdrawn'))}
      />
    </>
  );
}
