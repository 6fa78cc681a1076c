import Radar from 'lucide-react-native/icons/radar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MapPill } from '../../components/shipment/MapPill';
import type { ScreenProps } from '../../navigation/types';
import { MapView } from '../../platform/map';
import { radius } from '../../theme';
import { Button, EmptyState, Loaded, Screen, Split, useLayout } from '../../ui';
import { FleetColumn, FleetSheet } from './tracking/FleetList';
import { useFleetView, type FleetView } from './tracking/use-fleet-view';

/** The share of the map that the sheet covers at rest. */
const SHEET_REST = 0.22;

function FleetMap({ view, coveredFoot }: { view: FleetView; coveredFoot?: number }): ReactNode {
  const { t } = useTranslation();
  const { selected, markers, filter, search } = view;
  const position = selected?.vehicle.position;
  const stops = selected?.vehicle.shipments.map(({ destination }) => destination) ?? [];
  return (
    <MapView
      label={t('shipments.fleet.map')}
      testID="fleet-map"
      fallback={t('shipments.fleet.fallback')}
      markers={markers}
      fit={position ? [position, ...stops] : undefined}
      fitKey={`${selected?.id} ${filter} ${search}`}
      inset={{ bottom: coveredFoot }}
      onMarkerPress={view.select}
      onPress={selected && (() => view.select(null))}
      style={coveredFoot === undefined && { borderRadius: radius.panel }}
    >
      <MapPill
        dark
        testID="fleet-count"
        label={t('shipments.fleet.count', { count: view.query.data?.length })}
      />
    </MapView>
  );
}

function MapUnderSheet({ view }: { view: FleetView }): ReactNode {
  const [height, setHeight] = useState(0);
  return (
    <View
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={({ nativeEvent }) => setHeight((before) => nativeEvent.layout.height || before)}
    >
      {height > 0 && <FleetMap view={view} coveredFoot={height * SHEET_REST} />}
      <FleetSheet view={view} />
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
