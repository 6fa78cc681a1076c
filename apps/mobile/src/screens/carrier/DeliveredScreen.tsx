import { laneLabel, shipmentRoutes } from '@freight-match/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ReturnLoadOffer } from '../../components/availability/ReturnLoadOffer';
import { referenceOf } from '../../components/shipment/reference';
import type { ScreenProps } from '../../navigation/types';
import { useQuery } from '../../store';
import { colors, mapSizes, radius, space, stroke } from '../../theme';
import { Button, Loaded, Screen, Stack, Tag, Text } from '../../ui';

export function DeliveredScreen({ route, navigation }: ScreenProps<'Delivered'>): ReactNode {
  const { id } = route.params;
  const { t } = useTranslation();
  const query = useQuery(shipmentRoutes.get, { params: { id } });
  const showTrip = (): void => navigation.replace('ShipmentDetail', { id });

  return (
    <Screen testID="delivered" width="narrow">
      <Loaded query={query}>
        {(shipment) => (
          <>
            {shipment.status === 'delivered' && (
              <>
                <Stack align="center" style={styles.news}>
                  <Stack aria-hidden align="center" justify="center" style={styles.disc}>
                    <Check size={space.huge} strokeWidth={stroke.active} color={colors.onDark} />
                  </Stack>
                  <Text variant="title" heading={1} align="center" testID="screen-title">
                    {t('shipments.delivered.title')}
                  </Text>
                  <Text color="secondary" align="center">
                    {t('shipments.delivered.message', {
                      lane: laneLabel(shipment.load.origin, shipment.load.destination),
                    })}
                  </Text>
                  <Tag label={t('shipments.detail.reference', { reference: referenceOf(id) })} />
                </Stack>
                <ReturnLoadOffer shipment={shipment} />
              </>
            )}
            <Stack gap="sm">
              <Button
                variant="second"
                label={t('shipments.delivered.home')}
                testID="delivered-home"
                onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
              />
              <Button
                variant="soft"
                label={t('shipments.delivered.details')}
                testID="delivered-details"
                onPress={showTrip}
              />
            </Stack>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  news: { paddingTop: space.huge, paddingBottom: space.lg },
  disc: {
    width: mapSizes.badge,
    height: mapSizes.badge,
    marginBottom: space.md,
    borderRadius: radius.round,
    backgroundColor: colors.success,
  },
});
