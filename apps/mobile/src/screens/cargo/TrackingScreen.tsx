import Radar from 'lucide-react-native/icons/radar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '../../navigation/types';
import { Button, EmptyState, Loaded, Screen, Split, useLayout } from '../../ui';
import { FleetColumn, FleetSheet } from './tracking/FleetList';
import { FleetMap } from './tracking/FleetMap';
import { useFleetView, type FleetView } from './tracking/use-fleet-view';

/** The share of the map that the sheet covers at rest. */
const SHEET_REST = 0.22;

function MapUnderSheet({ view }: { view: FleetView }): ReactNode {
  const [height, setHeight] = useState(0);
  return (
    <View
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={({ nativeEvent }) => setHeight((before) => nativeEvent.layout.height || before)}
    >
      {height > 0 && <FleetMap view={view} coveredFoot={height * SHEET_REST} />}
      {/* A new selection starts the sheet afresh: at rest, so that the map shows the vehicle. */}
      <FleetSheet key={view.selected?.id} view={view} />
    </View>
  );
}

export function TrackingScreen({ navigation }: ScreenProps<'Tracking'>): ReactNode {
  const { t } = useTranslation();
  const { wide } = useLayout();
  const view = useFleetView();
  const hasVehicles = Boolean(view.query.data?.length);

  return (
    <Screen
      testID="tracking"
      title={t('common.tabs.tracking')}
      width={wide ? 'wide' : hasVehicles ? 'full' : 'column'}
      scroll={!hasVehicles}
    >
      <Loaded query={view.query}>
        {() =>
          !hasVehicles ? (
            <EmptyState
              icon={Radar}
              title={t('shipments.fleet.emptyTitle')}
              caption={t('shipments.fleet.empty')}
            >
              <Button
                variant="second"
                label={t('shipments.fleet.openShipments')}
                testID="fleet-open-shipments"
                onPress={() => navigation.navigate('Tabs', { screen: 'Shipments' })}
              />
            </EmptyState>
          ) : wide ? (
            <Split list={<FleetColumn view={view} />} detail={<FleetMap view={view} />} />
          ) : (
            <MapUnderSheet view={view} />
          )
        }
      </Loaded>
    </Screen>
  );
}
