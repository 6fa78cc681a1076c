import { pointText, townName, type Shipment } from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconTile, Row, Stack, Text } from '../../ui';

/** After a delivery, offers the carrier a post that starts from the drop point. */
export function ReturnLoadOffer({ shipment }: { shipment: Shipment }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { destination } = shipment.load;
  return (
    <Card testID="return-load-offer">
      <Row gap="md">
        <IconTile icon={Undo2} tint="success" />
        <Stack gap="hair" grow>
          <Text variant="cardTitle">{t('availability.post.returnTitle')}</Text>
          <Text variant="caption">
            {t('availability.post.returnText', { town: townName(destination) })}
          </Text>
        </Stack>
      </Row>
      <Button
        label={t('availability.post.returnAction')}
        testID="post-return-load"
        onPress={() =>
          navigation.navigate('PostAvailability', {
            vehicleId: shipment.vehicleId,
            from: pointText(destination),
          })
        }
      />
    </Card>
  );
}
