// It cannot be dragged shut: the libraries for that would add a quarter to what a browser loads first.
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { motionMs, space } from '../../theme';
import { Scrim } from '../Dialog';
import { panelLook } from './look';
import type { RisingPanelProps } from './types';

export function RisingPanel({
  topInset,
  bottomInset,
  onClose,
  children,
}: RisingPanelProps): ReactNode {
  return (
    <View style={[styles.fill, { paddingTop: topInset }]}>
      <Scrim onPress={onClose} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.panel}
        contentContainerStyle={{ paddingTop: space.lg, paddingBottom: bottomInset }}
      >
        {children}
      </ScrollView>
    </View>
  );
}

/** react-native-web turns these into a CSS animation. */
const rising = {
  animationKeyframes: [{ from: { transform: 'translateY(100%)' } }],
  animationDuration: `${motionMs.sheet}ms`,
  animationTimingFunction: 'ease-out',
};

const styles = StyleSheet.create({
  fill: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  panel: { ...panelLook, ...rising, flexGrow: 0 },
});
