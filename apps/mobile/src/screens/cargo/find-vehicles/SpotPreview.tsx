import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, shadow, size, space } from '../../../theme';
import { IconButton, Row, Text } from '../../../ui';

interface SpotPreviewProps {
  town: string;
  /** Which of the vehicles at the marker is shown, from 0. */
  at: number;
  count: number;
  onTurn: (at: number) => void;
  onClose: () => void;
  children: ReactNode;
}

/** The vehicles at a marker, one card at a time, so that the map stays in view. */
export function SpotPreview({
  town,
  at,
  count,
  onTurn,
  onClose,
  children,
}: SpotPreviewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.panel} testID="map-preview">
      <ScrollView contentContainerStyle={styles.content}>
        <Row gap="xs" style={styles.heading}>
          <Text variant="strong" lines={1} grow aria-live="polite">
            {count > 1 ? `${at + 1}/${count} · ${town}` : town}
          </Text>
          {count > 1 && (
            <>
              <IconButton
                icon={ChevronLeft}
                label={t('availability.find.previous')}
                testID="previous-vehicle"
                disabled={at === 0}
                onPress={() => onTurn(at - 1)}
              />
              <IconButton
                icon={ChevronRight}
                label={t('availability.find.next')}
                testID="next-vehicle"
                disabled={at === count - 1}
                onPress={() => onTurn(at + 1)}
              />
            </>
          )}
          <IconButton icon={X} label={t('ui.close')} testID="close-preview" onPress={onClose} />
        </Row>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    // Clear of the map's attribution.
    bottom: space.xxl,
    maxWidth: size.splitList,
    maxHeight: '90%',
    overflow: 'hidden',
    borderRadius: radius.panel,
    backgroundColor: colors.page,
    boxShadow: shadow.floating,
  },
  content: { padding: space.xs, gap: space.xs },
  heading: { paddingLeft: space.lg },
});
