import {
  decodePolyline,
  formatDuration,
  formatKg,
  formatKm,
  minutesWithRests,
  pointText,
  type RankedLoad,
  type Vehicle,
} from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Leaf from 'lucide-react-native/icons/leaf';
import Route from 'lucide-react-native/icons/route';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n';
import { MapView, type MapLine, type MapMarker } from '../../platform/map';
import { mapSizes } from '../../theme';
import { Button, Card, Figure, Grid, Loaded, Stack, Text, useLayout } from '../../ui';
import { NavigateButton } from '../NavigateButton';
import { endPins, townsLabel } from '../RoutePreview';
import { useLegs, type Leg, type Way } from './use-legs';

interface RoutePlanProps extends Pick<Way, 'from' | 'home'> {
  vehicle: Vehicle;
  directKm: number;
  load: RankedLoad | undefined;
}

const kmOf = (legs: Leg[]): number => legs.reduce((km, leg) => km + leg.distanceKm, 0);

function Figures({ legs, vehicle, load, directKm }: RoutePlanProps & { legs: Leg[] }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const driveMin = legs.reduce((minutes, leg) => minutes + leg.durationMin, 0);
  const totalMin = minutesWithRests(driveMin, vehicle.type);
  const loadedKm = kmOf(legs.filter(({ isLoaded }) => isLoaded));
  const split = { loaded: formatKm(loadedKm), empty: formatKm(kmOf(legs) - loadedKm) };
  return (
    <Stack gap="sm">
      <Grid gap="sm">
        <Figure
          icon={Route}
          label={t('routing.plan.distance')}
          value={formatKm(kmOf(legs))}
          caption={load && t('routing.plan.legs', split)}
          testID="plan-distance"
        />
        <Figure
          icon={Clock}
          label={t('routing.plan.duration')}
          value={formatDuration(totalMin, language)}
          caption={totalMin > driveMin ? t('routing.plan.withRests') : undefined}
          testID="plan-duration"
        />
      </Grid>
      {load && (
        <Figure
          icon={Leaf}
          label={t('routing.plan.co2')}
          value={formatKg(load.co2SavedKg)}
          caption={t('routing.plan.co2Basis', { km: formatKm(directKm) })}
          testID="plan-co2"
        />
      )}
      {load && <Text variant="small">{t('routing.plan.legend')}</Text>}
      {legs.some(({ estimated }) => estimated) && (
        <Text variant="small">{t('places.route.estimate')}</Text>
      )}
    </Stack>
  );
}

/** The way home with one load, or empty: its map, its figures and what to do next. */
export function RoutePlan(props: RoutePlanProps): ReactNode {
  const { from, home, vehicle, load } = props;
  const { t } = useTranslation();
  const { wide } = useLayout();
  const navigation = useNavigation();
  const legs = useLegs({ from, home, vehicleType: vehicle.type, load });
  const homeLabel = vehicle.homeBase?.label ?? t('routing.home');
  const stops = [t('routing.start'), load && townsLabel(load), homeLabel]
    .filter(Boolean)
    .join(' → ');

  const lines = useMemo(
    () =>
      legs.data?.map(({ polyline, isLoaded }, index): MapLine => ({
        id: String(index),
        kind: isLoaded ? 'route' : 'empty',
        points: decodePolyline(polyline),
      })),
    [legs.data],
  );
  const markers = useMemo(
    (): MapMarker[] => [
      { id: 'start', kind: 'vehicle', point: from, label: t('routing.start') },
      { id: 'home', kind: 'home', point: home, label: t('routing.home') },
      ...(load ? endPins(load.origin, load.destination) : []),
    ],
    [from, home, load, t],
  );

  return (
    <Card padding="none" gap="none" testID="route-plan" style={{ overflow: 'hidden' }}>
      <MapView
        inPage
        label={t('routing.plan.map', { stops })}
        testID="plan-map"
        fallback={stops}
        lines={lines}
        markers={markers}
        fitKey={[pointText(from), pointText(home), load?.id, lines?.length].join()}
        style={{ height: wide ? mapSizes.live : (mapSizes.preview + mapSizes.live) / 2 }}
      />
      <Stack padding="lg">
        <Stack gap="hair">
          <Text variant="overline">{t(load ? 'routing.plan.withLoad' : 'routing.plan.empty')}</Text>
          <Text variant="section" heading={2} testID="plan-title">
            {load ? townsLabel(load) : homeLabel}
          </Text>
        </Stack>
        <Loaded query={legs}>{(known) => <Figures {...props} legs={known} />}</Loaded>
        {load && (
          <Button
            label={t('routing.plan.offer')}
            testID="open-load"
            onPress={() =>
              navigation.navigate('LoadDetail', {
                id: load.id,
                vehicleId: vehicle.id,
                from: pointText(from),
              })
            }
          />
        )}
        <NavigateButton
          to={load?.origin ?? { ...home, label: homeLabel }}
          title={t(load ? 'routing.plan.toPickup' : 'routing.plan.toHome')}
        />
      </Stack>
    </Card>
  );
}
