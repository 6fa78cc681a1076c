import { offerRoutes, type Offer } from '@freight-match/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferTerms } from '../../../components/loads/OfferTerms';
import { useAction } from '../../../store';
import { Button, Card, confirm, Section, Text, toast } from '../../../ui';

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
  const withdrawal = useAction(offerRoutes.withdraw);

  async function withdraw(): Promise<void> {
    const agreed = await confirm({
      title: t('offers.withdrawTitle'),
      message: t('offers.withdrawMessage'),
      confirmLabel: t('offers.withdraw'),
      danger: true,
    });
    if (agreed && (await withdrawal.run({ params: { id: offer.id } })).ok)
      toast.success(t('offers.withdrawn'));
  }

  return (
    <>
      <Text variant="caption">{t('offers.waiting')}</Text>
      <Button
        compact
        needsConnection
        variant="danger"
        label={t('offers.withdraw')}
        testID="withdraw-offer"
        busy={withdrawal.isBusy}
        onPress={withdraw}
      />
    </>
  );
}
