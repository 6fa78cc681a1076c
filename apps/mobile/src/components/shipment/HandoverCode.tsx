import { deliveryQrText, type CodeKind } from '@freight-match/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors, mapSizes, radius, size, space } from '../../theme';
import { Row, Stack, Text } from '../../ui';

interface HandoverCodeProps {
  kind: CodeKind;
  code: string;
  shipmentId: string;
  /** Who gets the code, and when. */
  caption: string;
  children?: ReactNode;
}

/** A code to read out, and for the delivery also its QR. It sits on a dark card. */
export function HandoverCode(props: HandoverCodeProps): ReactNode {
  const { kind, code, shipmentId, caption, children } = props;
  const { t } = useTranslation();
  return (
    <Row gap="lg" justify="center" align="start" wrap>
      <Stack gap="xs" style={styles.words}>
        <Text variant="overline" color="onDarkSecondary" heading={2}>
          {t(`shipments.codes.${kind}`)}
        </Text>
        <Text
          variant="headline"
          color="onDark"
          selectable
          testID={`${kind}-code`}
          style={styles.digits}
        >
          {code}
        </Text>
        <Text variant="caption" color="onDarkSecondary">
          {caption}
        </Text>
        {children}
      </Stack>
      {kind === 'delivery' && (
        <View
          accessible
          role="img"
          aria-label={t('shipments.codes.qr')}
          testID="delivery-qr"
          style={styles.qr}
        >
          <QRCode value={deliveryQrText(shipmentId, code)} size={mapSizes.qr} color={colors.ink} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1, flexBasis: size.featureCard },
  digits: { letterSpacing: space.xs, fontVariant: ['tabular-nums'] },
  qr: { padding: space.lg, borderRadius: radius.card, backgroundColor: colors.page },
});
