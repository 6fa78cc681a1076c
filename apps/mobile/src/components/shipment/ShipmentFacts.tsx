import {
  formatKg,
  formatM3,
  formatPlate,
  formatTry,
  formatWindow,
  loadTypeNames,
  type Shipment,
  type Stop,
} from '@freight-match/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n';
import { FactCard } from '../../ui';
import { PhotoStrip } from '../photos/PhotoStrip';
import { vehicleKind } from '../vehicles/look';

const joined = (parts: (string | false | null)[], between = ' · '): string =>
  parts.filter(Boolean).join(between);

const where = ({ label, address }: Stop): string => joined([label, address], '\n');

export function ShipmentFacts({ shipment }: { shipment: Shipment }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { load, vehicle } = shipment;
  const co2 = shipment.co2Calculated
    ? t('shipments.detail.co2Estimate', { kg: formatKg(shipment.co2SavedKg) })
    : t('shipments.detail.co2Unknown');

  return (
    <FactCard
      title={t('loads.facts.title')}
      testID="shipment-facts"
      facts={[
        { label: t('loads.facts.description'), value: load.description },
        {
          label: t('shipments.detail.size'),
          value: joined([
            formatKg(load.weightKg),
            load.volumeM3 !== null && formatM3(load.volumeM3),
            loadTypeNames[load.loadType][language],
          ]),
        },
        {
          label: t('loads.facts.pickup'),
          value: formatWindow(load.pickupFrom, load.pickupTo, language),
        },
        { label: t('loads.facts.origin'), value: where(load.origin) },
        { label: t('loads.facts.destination'), value: where(load.destination) },
        {
          label: t('shipments.detail.vehicle'),
          value: joined([
            vehicle.plate && formatPlate(vehicle.plate),
            vehicleKind(vehicle.type, [vehicle.body], language),
          ]),
        },
        {
          label: t('shipments.detail.co2'),
          value: shipment.status === 'cancelled' ? null : co2,
          testID: 'shipment-co2',
        },
      ]}
      total={{
        label: t('shipments.price'),
        value: formatTry(shipment.priceTry),
        testID: 'shipment-price',
      }}
    >
      <PhotoStrip urls={load.photoUrls} />
    </FactCard>
  );
}
