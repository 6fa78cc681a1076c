import { loadRoutes, shipmentRoutes } from '@freight-match/core';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Package from 'lucide-react-native/icons/package';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HomeList } from '../../components/home/HomeList';
import { HomeScreen } from '../../components/home/HomeScreen';
import { LoadCard } from '../../components/LoadCard';
import { ShipmentCard } from '../../components/ShipmentCard';
import type { ScreenProps } from '../../navigation/types';
import { useList, useQuery } from '../../store';
import { Columns, EmptyState, FeatureCard, Grid, Pending, Shortcut } from '../../ui';
import { currentRecords } from '../shared/shipments/use-own-records';

export function CargoHome({ navigation }: ScreenProps<'Home'>): ReactNode {
  const { t } = useTranslation();
  const shipments = useList(shipmentRoutes.list, currentRecords);
  const loads = useList(loadRoutes.own, currentRecords);
  const awaited = [shipments, loads].find(({ firstPage }) => !firstPage);
  return (
    <HomeScreen testID="cargo-home">
      <Columns
        first={
          <FeatureCard
            overline={t('home.cargo.overline')}
            title={t('home.cargo.pitch')}
            label={t('home.cargo.post')}
            testID="post-load"
            onPress={() => navigation.navigate('PostLoad')}
          />
        }
        second={
          <Grid fill>
            <Shortcut
              icon={MapPinned}
              label={t('home.cargo.track')}
              caption={t('home.cargo.trackCaption')}
              testID="track-all"
              onPress={() => navigation.navigate('Tabs', { screen: 'Tracking' })}
            />
            <Shortcut
              icon={Truck}
              tint="accent"
              label={t('home.cargo.findVehicles')}
              caption={t('home.cargo.findVehiclesCaption')}
              testID="home-find-vehicles"
              onPress={() => navigation.navigate('Tabs', { screen: 'FindVehicles' })}
            />
          </Grid>
        }
      />
      <HomeList title={t('home.cargo.shipments')} testID="home-shipments" tab="Shipments">
        {shipments.items.map((shipment) => (
          <ShipmentCard key={shipment.id} shipment={shipment} />
        ))}
      </HomeList>
      <HomeList title={t('home.cargo.loads')} testID="home-loads" tab="Shipments">
        {loads.items.map((load) => (
          <LoadCard key={load.id} load={load} />
        ))}
      </HomeList>
      {awaited && <Pending query={awaited} />}
      {shipments.firstPage?.total === 0 && loads.firstPage?.total === 0 && <NothingUnderWay />}
    </HomeScreen>
  );
}

function NothingUnderWay(): ReactNode {
  const { t } = useTranslation();
  const everPosted = useQuery(loadRoutes.own, { query: { limit: 1 } });
  if (everPosted.isLoading) return null;
  return (
    <EmptyState
      filled
      icon={Package}
      title={t(everPosted.data?.total ? 'home.cargo.noneNowTitle' : 'home.cargo.noneTitle')}
      caption={t('home.cargo.none')}
      testID="home-empty"
    />
  );
}
