import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoVehicles } from '../../../components/vehicles/NoVehicles';
import { useVehicles } from '../../../components/vehicles/use-vehicles';
import { useUser } from '../../../store';
import { Button, EmptyState, Spinner } from '../../../ui';

interface NothingCurrentProps {
  /** The user has no past records either. */
  isNew: boolean;
}

function NoLoads({ isNew }: NothingCurrentProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Package}
      title={t(isNew ? 'home.cargo.noneTitle' : 'home.cargo.noneNowTitle')}
      caption={t('home.cargo.none')}
    >
      <Button
        label={t('loads.post.title')}
        testID="list-post-load"
        onPress={() => navigation.navigate('PostLoad')}
      />
    </EmptyState>
  );
}

function NoTrips({ isNew }: NothingCurrentProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const vehicles = useVehicles();
  if (vehicles.isLoading) return <Spinner />;
  if (vehicles.firstPage?.items.length === 0) return <NoVehicles />;
  return (
    <EmptyState
      icon={Route}
      title={t(isNew ? 'shipments.list.noTripsTitle' : 'shipments.list.noneCurrent')}
      caption={t('shipments.list.noTrips')}
    >
      <Button
        label={t('common.tabs.findLoads')}
        testID="list-find-loads"
        onPress={() => navigation.navigate('Tabs', { screen: 'FindLoads' })}
      />
    </EmptyState>
  );
}

export function NothingCurrent(props: NothingCurrentProps): ReactNode {
  return useUser().role === 'cargo' ? <NoLoads {...props} /> : <NoTrips {...props} />;
}
