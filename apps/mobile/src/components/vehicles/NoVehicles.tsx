import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../ui';

export function NoVehicles({ filled }: { filled?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Truck}
      title={t('vehicles.noneTitle')}
      caption={t('vehicles.none')}
      filled={filled}
      testID="no-vehicles"
    >
      <Button
        icon={Plus}
        label={t('vehicles.add')}
        testID="add-first-vehicle"
        onPress={() => navigation.navigate('VehicleForm')}
      />
    </EmptyState>
  );
}
