import { useEffect, useState, type ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, shadow, space } from '../theme';

interface LayerProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

// react-native-web notes the opener too late when a field inside the modal focuses itself.
function useFocusReturn(): void {
  const [opener] = useState(() =>
    Platform.OS === 'web' ? (document.activeElement as HTMLElement | null) : null,
  );
  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);
}

/** Covers the app and holds the focus. Escape, Android's back and a tap on the scrim close it. */
export function Layer({ label, onClose, children }: LayerProps): ReactNode {
  useFocusReturn();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* It takes the focus first: a held Enter must not confirm, nor a rising sheet scroll the page. */}
      <View tabIndex={-1} style={styles.start} />
      <View style={styles.layer}>{children}</View>
    </Modal>
  );
}

export function Scrim({ onPress }: { onPress: () => void }): ReactNode {
  return <Pressable aria-hidden tabIndex={-1} onPress={onPress} style={styles.scrim} />;
}

interface DialogProps {
  maxWidth: number;
  onClose: () => void;
  children: ReactNode;
}

/** A panel in the middle of a Layer. */
export function Dialog({ maxWidth, onClose, children }: DialogProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.centre, { paddingVertical: Math.max(top, bottom, space.xxl) }]}>
      <Scrim onPress={onClose} />
      <View style={[styles.panel, { maxWidth }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  start: { outlineStyle: 'solid', outlineWidth: 0 },
  layer: { flex: 1 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xxl },
  panel: {
    width: '100%',
    maxHeight: '100%',
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.page,
    boxShadow: shadow.floating,
  },
});
