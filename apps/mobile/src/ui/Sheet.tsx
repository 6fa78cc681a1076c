import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, size, space, stroke } from '../theme';
import { Dialog, Layer } from './Dialog';
import { IconButton } from './IconButton';
import { Overlays } from './Overlays';
import { RisingPanel } from './sheet-panels/RisingPanel';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { useLayout } from './use-layout';

interface SheetProps {
  open: boolean;
  title: string;
  testID: string;
  onClose: () => void;
  /** The buttons that end the sheet. They stay in view while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A short task over the screen: a bottom sheet on a phone, a dialog on a wider window. */
export function Sheet({ open, title, testID, onClose, footer, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { roomy } = useLayout();
  const insets = useSafeAreaInsets();
  if (!open) return null;

  const content = (
    <Stack gap="lg" testID={testID} style={roomy ? styles.inDialog : styles.inSheet}>
      <Row>
        <Text variant="section" heading={2} grow>
          {title}
        </Text>
        <IconButton icon={X} label={t('ui.close')} testID={`${testID}-close`} onPress={onClose} />
      </Row>
      {children}
    </Stack>
  );
  const foot = footer ? (
    <Stack
      gap="sm"
      style={[
        styles.foot,
        roomy ? styles.footInDialog : { paddingBottom: insets.bottom + space.md },
      ]}
    >
      {footer}
    </Stack>
  ) : null;
  return (
    <Layer label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior={Platform.OS === 'web' ? undefined : 'padding'}
        style={styles.fill}
      >
        {roomy ? (
          <Dialog maxWidth={size.sheet} onClose={onClose}>
            <ScrollView keyboardShouldPersistTaps="handled">{content}</ScrollView>
            {foot}
          </Dialog>
        ) : (
          <>
            <RisingPanel
              topInset={insets.top + space.xxl}
              bottomInset={foot ? 0 : insets.bottom}
              onClose={onClose}
            >
              {content}
            </RisingPanel>
            {foot}
          </>
        )}
      </KeyboardAvoidingView>
      <Overlays />
    </Layer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  foot: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: stroke.thin,
    borderTopColor: colors.outline,
    backgroundColor: colors.page,
  },
  footInDialog: { paddingHorizontal: space.xxl, paddingBottom: space.lg },
  inDialog: { padding: space.xxl },
  inSheet: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
