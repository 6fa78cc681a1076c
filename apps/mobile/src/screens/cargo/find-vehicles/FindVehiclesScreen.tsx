import { savedSearchRoutes } from '@freight-match/core';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../navigation/types';
import { skipToken, useQuery } from '../../../store';
import { Screen, Spinner } from '../../../ui';
import { VehicleFinder } from './VehicleFinder';

export const FindVehiclesScreen = (): ReactNode => <VehicleFinder />;

/** Opened from a load or an alert. A search that is no longer saved leaves an empty form. */
export function VehicleSearchScreen({ route }: ScreenProps<'VehicleSearch'>): ReactNode {
  const { loadId, searchId } = route.params ?? {};
  const saved = useQuery(savedSearchRoutes.list, searchId ? {} : skipToken);
  if (saved.isLoading)
    return (
      <Screen testID="find-vehicles">
        <Spinner />
      </Screen>
    );
  const terms = saved.data?.items.find(({ id }) => id === searchId)?.terms;
  return <VehicleFinder key={loadId ?? searchId} loadId={loadId} terms={terms} />;
}
