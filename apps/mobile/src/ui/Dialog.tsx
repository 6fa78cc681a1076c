import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { colors, radius, shadow, space } from '../theme';

interface LayerProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the app and holds the focus. Escape, Android's back and a tap on the scrim close it. */
export function Layer({ label, onClose, children }: LayerProps): ReactNode {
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
      <View tabIndex={-1} style={styles.layer}>
        {children}
      </View>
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
  return (
    <View style={styles.centre}>
      <Scrim onPress={onClose} />
      <View style={[styles.panel, { maxWidth }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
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
