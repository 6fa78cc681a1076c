import type { BottomSheetBackgroundProps, BottomSheetProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, motionMs, radius, shadow, size, space } from '../../theme';

export const panelLook = {
  borderTopLeftRadius: radius.sheet,
  borderTopRightRadius: radius.sheet,
  backgroundColor: colors.page,
  boxShadow: shadow.sheet,
} satisfies ViewStyle;

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, panelLook, styles.background]} />;
}

function Handle(): ReactNode {
  return <View style={styles.handle} />;
}

// The library's own parts call themselves sliders, and on iOS hide the content from VoiceOver.
export const sheetLook = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  backgroundComponent: Background,
  handleComponent: Handle,
  animationConfigs: { duration: motionMs.sheet },
} satisfies Partial<BottomSheetProps>;

const styles = StyleSheet.create({
  background: { pointerEvents: 'none' },
  handle: {
    alignSelf: 'center',
    width: size.tile,
    height: size.dot,
    marginVertical: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.pressed,
  },
});
