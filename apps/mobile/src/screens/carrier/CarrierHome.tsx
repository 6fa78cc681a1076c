import {
  activeStatuses,
  laneLabel,
  offerRoutes,
  shipmentRoutes,
  type Shipment,
} from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import FileCheck from 'lucide-react-native/icons/file-check';
import FilePlus from 'lucide-react-native/icons/file-plus';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Route from 'lucide-react-native/icons/route';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnfiledNotice } from '../../components/etds/UnfiledNotice';
import { HomeList } from '../../components/home/HomeList';
import { HomeScreen } from '../../components/home/HomeScreen';
import { OfferCard } from '../../components/OfferCard';
import { ShipmentCard, ShipmentChip } from '../../components/ShipmentCard';
import { NoVehicles } from '../../components/vehicles/NoVehicles';
import { useVehicles } from '../../components/vehicles/use-vehicles';
import { VehicleCard } from '../../components/vehicles/VehicleCard';
import type { ScreenProps } from '../../navigation/types';
import { useSharing, WaitingFixes } from '../../sharing';
import { useList, useOnline } from '../../store';
import {
  Columns,
  FeatureCard,
  Grid,
  Icon,
  Menu,
  MenuItem,
  Pending,
  Row,
  Shortcut,
  Text,
} from '../../ui';
import { currentRecords } from '../shared/shipments/use-own-records';

const furthestAlongFirst = (a: Shipment, b: Shipment): number =>
  activeStatuses.indexOf(b.status) - activeStatuses.indexOf(a.status) ||
  a.load.pickupFrom.localeCompare(b.load.pickupFrom);

export function CarrierHome({ navigation }: ScreenProps<'Home'>): ReactNode {
  const { t } = useTranslation();
  const vehicles = useVehicles();
  const shipments = useList(shipmentRoutes.list, currentRecords);
  const offers = useList(offerRoutes.own, currentRecords);
  const [trip, ...otherTrips] = [...shipments.items].sort(furthestAlongFirst);
  const awaited = [vehicles, shipments, offers].find(({ firstPage }) => !firstPage);
  const findLoads = (): void => navigation.navigate('Tabs', { screen: 'FindLoads' });

  return (
    <HomeScreen testID="carrier-home">
      <UnfiledNotice />
      {vehicles.firstPage?.items.length === 0 && <NoVehicles filled />}
      <Columns
        first={
          trip ? (
            <ActiveTrip trip={trip} />
          ) : (
            <FeatureCard
              overline={t('home.carrier.overline')}
              title={t('home.carrier.pitch')}
              label={t('home.carrier.findLoads')}
              testID="home-find-loads"
              onPress={findLoads}
            />
          )
        }
        second={
          <Grid fill>
            {trip ? (
              <Shortcut
                icon={Search}
                label={t('home.carrier.findLoads')}
                caption={t('home.carrier.findLoadsCaption')}
                testID="home-find-loads"
                onPress={findLoads}
              />
            ) : (
              <Shortcut
                icon={Route}
                label={t('home.carrier.route')}
                caption={t('home.carrier.routeCaption')}
                testID="home-route"
                onPress={() => navigation.navigate('Route')}
              />
            )}
            <Shortcut
              icon={FilePlus}
              tint="accent"
              label={t('home.carrier.report')}
              caption={t('home.carrier.reportCaption')}
              testID="home-report-load"
              onPress={() => navigation.navigate('ReportLoad')}
            />
          </Grid>
        }
      />
      <HomeList title={t('home.carrier.otherTrips')} testID="home-trips" tab="Shipments">
        {otherTrips.map((shipment) => (
          <ShipmentCard key={shipment.id} shipment={shipment} />
        ))}
      </HomeList>
      <HomeList title={t('home.carrier.offers')} testID="home-offers" tab="Shipments">
        {offers.items.map((offer) => (
          <OfferCard key={offer.id} offer={offer} />
        ))}
      </HomeList>
      <HomeList title={t('vehicles.title')} testID="home-vehicles" tab="Vehicles">
        {vehicles.items.map((vehicle) => (
          <VehicleCard key={vehicle.id} vehicle={vehicle} />
        ))}
      </HomeList>
      {awaited && <Pending query={awaited} />}
      <Menu>
        <MenuItem
          icon={FileCheck}
          label={t('home.carrier.reports')}
          caption={t('home.carrier.reportsCaption')}
          testID="home-reports"
          onPress={() => navigation.navigate('Reports')}
        />
      </Menu>
    </HomeScreen>
  );
}

function ActiveTrip({ trip }: { trip: Shipment }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sharing = useSharing();
  const online = useOnline();
  const isShared = sharing.isOn && sharing.shipmentIds.includes(trip.id);
  const color = isShared ? 'onDarkSecondary' : 'onDarkAction';
  return (
    <FeatureCard
      overline={t('home.carrier.trip')}
      title={laneLabel(trip.load.origin, trip.load.destination)}
      label={t('home.carrier.openTrip')}
      testID="active-trip"
      onPress={() => navigation.navigate('ShipmentDetail', { id: trip.id })}
    >
      <Row wrap>
        <ShipmentChip status={trip.status} />
        {trip.status === 'in_transit' && (
          <Row gap="tight" style={{ flexShrink: 1 }}>
            <Icon icon={isShared ? LocateFixed : LocateOff} size="inline" color={color} />
            <Text variant="caption" color={color}>
              {t(isShared ? 'home.carrier.sharing' : 'home.carrier.notSharing')}
            </Text>
          </Row>
        )}
      </Row>
      {!online && sharing.waiting > 0 && (
        <WaitingFixes count={sharing.waiting} color="onDarkSecondary" testID="home-waiting" />
      )}
    </FeatureCard>
  );
}
