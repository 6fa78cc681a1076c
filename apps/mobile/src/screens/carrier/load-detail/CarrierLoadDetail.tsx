import { offerRoutes, type LoadDetail } from '@freight-match/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InviteNotice } from '../../../components/availability/InviteNotice';
import { LoadFacts, LoadRoute, LoadScreen, WithLoad } from '../../../components/loads/LoadScreen';
import type { ScreenProps } from '../../../navigation/types';
import { useQuery } from '../../../store';
import { Button, Columns, Notice, Pending, useLayout } from '../../../ui';
import { OfferFields } from './OfferFields';
import { OwnOffers } from './OwnOffers';
import { useOffering, type OfferStart } from './use-offering';

export function CarrierLoadDetail({ route }: ScreenProps<'LoadDetail'>): ReactNode {
  const { id, ...start } = route.params;
  return (
    <WithLoad id={id}>{(load) => <OfferedLoad key={id} load={load} start={start} />}</WithLoad>
  );
}

function OfferedLoad({ load, start }: { load: LoadDetail; start: OfferStart }): ReactNode {
  const { t } = useTranslation();
  const { wide } = useLayout();
  const offers = useQuery(offerRoutes.ofLoad, { params: { id: load.id } });
  const offering = useOffering(load, start);
  const isOpen = load.status === 'open';
  const mayOffer = isOpen && offers.data?.items.every(({ status }) => status !== 'pending');

  const button = mayOffer && offering.chosen && (
    <Button
      needsConnection
      label={t('offers.make')}
      testID="make-offer"
      busy={offering.isBusy}
      reason={offering.chosen.reason}
      onPress={offering.send}
    />
  );
  return (
    <LoadScreen load={load} footer={!wide && button}>
      <InviteNotice loadId={load.id} />
      {!isOpen && !load.shipmentId && (
        <Notice text={t('loads.detail.closed')} testID="load-closed" />
      )}
      <Columns
        first={
          <>
            <LoadRoute load={load} />
            <LoadFacts load={load} />
          </>
        }
        second={
          <>
            {mayOffer && <OfferFields offering={offering} />}
            {wide && button}
            {offers.data ? <OwnOffers offers={offers.data.items} /> : <Pending query={offers} />}
          </>
        }
      />
    </LoadScreen>
  );
}
