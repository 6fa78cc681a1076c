import { formatTry, type Offer } from '@freight-match/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n';
import { Card, Row, Tag, Text } from '../../ui';
import { vehicleIcons, vehicleKind } from '../vehicles/look';
import { OfferStatusChip } from './status-chips';

/** An offer's price, status, vehicle and note, as both sides see them. */
export function OfferTerms({ offer, children }: { offer: Offer; children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { id, status, note, vehicle } = offer;
  return (
    <>
      <Row justify="between" wrap>
        <Row gap="tight" align="baseline" wrap style={{ flexShrink: 1 }}>
          <Text variant="offerPrice" testID={`offer-price-${id}`}>
            {formatTry(offer.priceTry)}
          </Text>
          <Text variant="small">{t('offers.exVat')}</Text>
        </Row>
        <OfferStatusChip status={status} testID={`offer-status-${id}`} />
      </Row>
      <Row gap="tight" wrap>
        {children}
        <Tag
          icon={vehicleIcons[vehicle.type]}
          label={vehicleKind(vehicle.type, [vehicle.body], language)}
        />
        {vehicle.maskedPlate !== '' && <Tag label={vehicle.maskedPlate} />}
      </Row>
      {note ? (
        <Card tone="inset" padding="md">
          <Text>{note}</Text>
        </Card>
      ) : null}
    </>
  );
}
