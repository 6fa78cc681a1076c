import { etdsAccountRoutes, formatPlate } from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuery } from '../../store';
import { MenuItem } from '../../ui';

/** A menu row that names a vehicle's usual driver, and opens the form for them. */
export function UsualCrewItem(props: { vehicleId: string; label: string }): ReactNode {
  const { vehicleId, label } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const crews = useQuery(etdsAccountRoutes.crews, {}).data?.items;
  const crew = crews?.find((each) => each.vehicleId === vehicleId);
  const summary = crew
    ? [crew.driverName ?? crew.driverIdNo, crew.trailerPlate && formatPlate(crew.trailerPlate)]
        .filter(Boolean)
        .join(' · ')
    : t('etds.crew.none');
  return (
    <MenuItem
      icon={crew ? UserCheck : UserPlus}
      iconColor={crew ? 'success' : 'secondary'}
      label={label}
      caption={crews && summary}
      testID={`usual-crew-${vehicleId}`}
      onPress={() => navigation.navigate('UsualCrew', { id: vehicleId })}
    />
  );
}
