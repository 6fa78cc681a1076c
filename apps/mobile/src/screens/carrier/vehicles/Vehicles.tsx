import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VehicleAvailability } from '../../../components/availability/VehicleAvailability';
import { NoVehicles } from '../../../components/vehicles/NoVehicles';
import { useVehicles } from '../../../components/vehicles/use-vehicles';
import { VehicleCard } from '../../../components/vehicles/VehicleCard';
import type { ScreenProps } from '../../../navigation/types';
import { IconButton, Link, List, Screen } from '../../../ui';

export function Vehicles({ navigation }: ScreenProps<'Vehicles'>): ReactNode {
  const { t } = useTranslation();
  const vehicles = useVehicles();
  return (
    <Screen
      title={t('vehicles.title')}
      caption={t('vehicles.caption')}
      testID="vehicles-screen"
      scroll={false}
      actions={
        <IconButton
          variant="main"
          icon={Plus}
          label={t('vehicles.add')}
          testID="add-vehicle"
          onPress={() => navigation.navigate('VehicleForm')}
        />
      }
    >
      <List
        query={vehicles}
        testID="vehicle-list"
        empty={<NoVehicles />}
        renderItem={(vehicle) => (
          <VehicleCard
            vehicle={vehicle}
            actions={
              <>
                <VehicleAvailability vehicle={vehicle} />
                <Link
                  align="center"
                  icon={Route}
                  label={t('vehicles.route')}
                  testID={`vehicle-route-${vehicle.id}`}
                  onPress={() => navigation.navigate('Route', { vehicleId: vehicle.id })}
                />
              </>
            }
          />
        )}
      />
    </Screen>
  );
}
