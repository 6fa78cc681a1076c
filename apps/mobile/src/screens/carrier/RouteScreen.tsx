import { formatPlate, type Vehicle } from '@freight-match/core';
import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { PlacePicker } from '../../components/PlacePicker';
import { Ranking } from '../../components/routing/Ranking';
import { useStart, type Start } from '../../components/routing/use-start';
import { vehicleIcons } from '../../components/vehicles/look';
import { NoVehicles } from '../../components/vehicles/NoVehicles';
import { useVehicles } from '../../components/vehicles/use-vehicles';
import type { ScreenProps } from '../../navigation/types';
import {
  Button,
  ChipGroup,
  Columns,
  EmptyState,
  Labelled,
  Link,
  Loaded,
  Screen,
  Spinner,
  Stack,
} from '../../ui';

function StartField({ start }: { start: Start }): ReactNode {
  const { t } = useTranslation();
  const isHere = start.point !== null && !start.place;
  const unset = t(start.isLocating ? 'routing.locating' : 'routing.pickStart');
  return (
    <Stack gap="none">
      <PlacePicker
        label={t('routing.start')}
        testID="route-start"
        value={start.place}
        onChange={start.choose}
        placeholder={isHere ? t('routing.here') : unset}
        error={start.hasFailed ? t('routing.notLocated') : undefined}
      />
      {!isHere && (
        <Link
          icon={LocateFixed}
          label={t('routing.useHere')}
          testID="start-here"
          disabled={start.isLocating}
          onPress={start.locate}
        />
      )}
    </Stack>
  );
}

export function RouteScreen({ route, navigation }: ScreenProps<'Route'>): ReactNode {
  const { t } = useTranslation();
  const fleet = useVehicles();
  const start = useStart();
  const page = useRef<ScrollView>(null);
  const [vehicleId, setVehicleId] = useState(route.params?.vehicleId);
  const vehicle =
    fleet.items.find(({ id }) => id === vehicleId) ??
    fleet.items.find(({ homeBase }) => homeBase) ??
    fleet.items[0];

  function resultsFor(chosen: Vehicle): ReactNode {
    if (!chosen.homeBase)
      return (
        <EmptyState
          filled
          icon={House}
          title={t('routing.noHomeTitle')}
          caption={t('routing.noHome')}
          testID="no-home-base"
        >
          <Button
            label={t('routing.addHome')}
            testID="add-home-base"
            onPress={() => navigation.navigate('VehicleForm', { id: chosen.id })}
          />
        </EmptyState>
      );
    if (start.point)
      return (
        <Ranking
          key={chosen.id}
          vehicle={chosen}
          from={start.point}
          home={chosen.homeBase}
          onShow={() => page.current?.scrollTo({ y: 0 })}
        />
      );
    if (start.isLocating) return <Spinner />;
    return (
      <EmptyState
        filled
        icon={MapPin}
        title={t('routing.noStartTitle')}
        caption={t('routing.noStart')}
        testID="no-start"
      />
    );
  }

  const vehicleField = vehicle && (
    <Labelled label={t('routing.vehicle')} testID="route-vehicle">
      <ChipGroup
        label={t('routing.vehicle')}
        testID="route-vehicle"
        options={fleet.items.map(({ id, plate, type }) => ({
          value: id,
          label: formatPlate(plate),
          icon: vehicleIcons[type],
        }))}
        value={vehicle.id}
        onChange={setVehicleId}
      />
    </Labelled>
  );

  return (
    <Screen
      title={t('routing.title')}
      caption={t('routing.caption')}
      testID="route-screen"
      width="wide"
      scrollRef={page}
    >
      <Loaded query={{ ...fleet, data: fleet.firstPage }}>
        {() =>
          vehicle ? (
            <>
              <Columns first={<StartField start={start} />} second={vehicleField} />
              {resultsFor(vehicle)}
            </>
          ) : (
            <NoVehicles />
          )
        }
      </Loaded>
    </Screen>
  );
}
