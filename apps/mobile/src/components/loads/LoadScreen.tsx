import {
  formatAgo,
  formatKg,
  formatM3,
  formatPhone,
  formatTry,
  formatWindow,
  laneLabel,
  loadRoutes,
  loadTypeNames,
  MINUTE_MS,
  type LoadDetail,
  type Stop,
} from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n';
import { useNow, useQuery, useRefresh, useUser } from '../../store';
import { Button, FactCard, Pending, Row, Screen, Text } from '../../ui';
import { PhotoStrip } from '../photos/PhotoStrip';
import { RoutePreview } from '../RoutePreview';
import { vehicleKind } from '../vehicles/look';
import { LoadStatusChip } from './status-chips';

interface WithLoadProps {
  id: string;
  children: (load: LoadDetail) => ReactNode;
}

/** Stands in for Load Detail until its load has come. */
export function WithLoad({ id, children }: WithLoadProps): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(loadRoutes.get, { params: { id } });
  if (query.data) return children(query.data);
  return (
    <Screen title={t('loads.detail.title')} testID="load-detail" width="wide">
      <Pending query={query} />
    </Screen>
  );
}

interface LoadScreenProps {
  load: LoadDetail;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of Load Detail, for both roles. */
export function LoadScreen({ load, footer, children }: LoadScreenProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const refresh = useRefresh();
  const { shipmentId } = load;
  // A phone whose clock is behind must not say that the load is posted in a minute.
  const ago = formatAgo(Math.min(Date.parse(load.createdAt), now), now, language);
  return (
    <Screen
      title={laneLabel(load.origin, load.destination)}
      testID="load-detail"
      width="wide"
      onRefresh={() => refresh('loads', 'offers', 'vehicles')}
      footer={
        shipmentId ? (
          <Button
            label={t('loads.detail.openShipment')}
            testID="open-shipment"
            onPress={() => navigation.navigate('ShipmentDetail', { id: shipmentId })}
          />
        ) : (
          footer
        )
      }
    >
      <Row>
        <LoadStatusChip status={load.status} testID="load-status" />
        <Text variant="caption">{t('loads.detail.posted', { ago })}</Text>
      </Row>
      {children}
    </Screen>
  );
}

export function LoadRoute({ load }: { load: LoadDetail }): ReactNode {
  const { origin, destination, routeKm, durationMin, routePolyline, routeEstimated } = load;
  return (
    <RoutePreview
      origin={origin}
      destination={destination}
      route={{
        distanceKm: routeKm,
        durationMin,
        polyline: routePolyline,
        estimated: routeEstimated,
      }}
    />
  );
}

const lines = (...parts: (string | null | undefined)[]): string => parts.filter(Boolean).join('\n');
const whereIs = ({ label, address }: Stop): string => lines(label, address);

export function LoadFacts({ load }: { load: LoadDetail }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { id: userId } = useUser();
  const { owner, recipient, volumeM3, targetPriceTry } = load;
  return (
    <FactCard
      title={t('loads.facts.title')}
      testID="load-facts"
      facts={[
        { label: t('loads.facts.description'), value: load.description },
        { label: t('loads.facts.loadType'), value: loadTypeNames[load.loadType][language] },
        { label: t('loads.facts.weight'), value: formatKg(load.weightKg) },
        { label: t('loads.facts.volume'), value: volumeM3 === null ? null : formatM3(volumeM3) },
        {
          label: t('loads.facts.vehicle'),
          value: vehicleKind(load.vehicleType, load.bodies, language),
        },
        {
          label: t('loads.facts.pickup'),
          value: formatWindow(load.pickupFrom, load.pickupTo, language),
        },
        { label: t('loads.facts.origin'), value: whereIs(load.origin) },
        { label: t('loads.facts.destination'), value: whereIs(load.destination) },
        {
          label: t('loads.facts.recipient'),
          value: lines(recipient?.name, recipient?.phone && formatPhone(recipient.phone)),
        },
        {
          label: t('loads.facts.owner'),
          value: load.ownerId === userId ? null : lines(owner.companyName, owner.name),
        },
      ]}
      total={{
        label: t('loads.targetPrice'),
        value: targetPriceTry === null ? t('loads.openToOffers') : formatTry(targetPriceTry),
      }}
    >
      <PhotoStrip urls={load.photoUrls} />
    </FactCard>
  );
}
