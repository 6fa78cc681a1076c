import { CO2_KG_PER_EMPTY_KM, formatKg, routingRoutes } from '@freight-match/core';
import Leaf from 'lucide-react-native/icons/leaf';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuery } from '../../store';
import { Card, IconTile, Row, Stack, Text } from '../../ui';

/** The claim that return loads reduce emissions, with the user's own total once it is known. */
export function CarbonCard(): ReactNode {
  const { t } = useTranslation();
  const savedKg = useQuery(routingRoutes.carbon, {}).data?.co2SavedKg;
  return (
    <Card testID="carbon-card">
      <Row gap="md" align="start">
        <IconTile icon={Leaf} tint="success" />
        <Stack gap="xs" grow>
          <Text variant="strong">{t('routing.carbon.title')}</Text>
          {savedKg !== undefined && (
            <Text variant="caption" testID="carbon-total">
              {savedKg > 0
                ? t('routing.carbon.saved', { kg: formatKg(savedKg) })
                : t('routing.carbon.none', { kg: formatKg(CO2_KG_PER_EMPTY_KM) })}
            </Text>
          )}
        </Stack>
      </Row>
    </Card>
  );
}
