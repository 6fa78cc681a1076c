import { loadRoutes, type LoadDetail } from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { VehiclesThatFit } from '../../../components/availability/VehiclesThatFit';
import { LoadFacts, LoadRoute, LoadScreen, WithLoad } from '../../../components/loads/LoadScreen';
import type { ScreenProps } from '../../../navigation/types';
import { Button, Columns, Notice, toast, useLayout } from '../../../ui';
import { ReceivedOffers } from './ReceivedOffers';

export function OwnerLoadDetail({ route }: ScreenProps<'LoadDetail'>): ReactNode {
  return <WithLoad id={route.params.id}>{(load) => <OwnLoad load={load} />}</WithLoad>;
}

function OwnLoad({ load }: { load: LoadDetail }): ReactNode {
  const { wide } = useLayout();
  const isOpen = load.status === 'open';
  const details = (
    <>
      <LoadFacts load={load} />
      {isOpen && <Cancellation id={load.id} />}
    </>
  );
  // On a phone the offers come before the facts, which the owner wrote and already knows.
  return (
    <LoadScreen load={load}>
      <Columns
        first={
          <>
            <LoadRoute load={load} />
            {wide && details}
          </>
        }
        second={
          <>
            {!isOpen && <Ended load={load} />}
            <ReceivedOffers load={load} />
            {isOpen && <VehiclesThatFit load={load} />}
            {!wide && details}
          </>
        }
      />
    </LoadScreen>
  );
}

function Ended({ load }: { load: LoadDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAssigned = load.status === 'assigned';
  return (
    <>
      <Notice
        tone={isAssigned ? 'success' : 'info'}
        text={t(isAssigned ? 'loads.detail.assigned' : 'loads.detail.closed')}
      />
      <Button
        variant={isAssigned ? 'soft' : 'main'}
        icon={RotateCcw}
        label={t(isAssigned ? 'loads.detail.postSimilar' : 'loads.detail.postAgain')}
        testID="post-again"
        onPress={() => navigation.navigate('PostLoad', { copyOf: load.id })}
      />
    </>
  );
}

function Cancellation({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionButton
      variant="danger"
      label={t('loads.detail.cancel')}
      testID="cancel-load"
      route={loadRoutes.cancel}
      input={{ params: { id } }}
      question={{ title: t('loads.detail.cancelTitle'), message: t('loads.detail.cancelMessage') }}
      onDone={() => toast.success(t('loads.detail.cancelled'))}
    />
  );
}
