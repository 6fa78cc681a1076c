import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { radius, shadow, size, space, type NoticeTone } from '../theme';
import { Notice } from './Notice';
import { Touchable } from './Touchable';

type Show = (title: string, more?: { text?: string; onPress?: () => void }) => void;

const shower =
  (type: 'success' | 'info' | 'error'): Show =>
  (title, { text, onPress } = {}) =>
    Toast.show({
      type,
      text1: title,
      text2: text,
      onPress() {
        Toast.hide();
        onPress?.();
      },
    });

export const toast = { success: shower('success'), info: shower('info'), error: shower('error') };

const drawer =
  (tone: NoticeTone) =>
  ({ text1 = '', text2, isVisible, onPress }: ToastConfigParams<unknown>): ReactNode =>
    isVisible && (
      <View style={styles.frame}>
        <Touchable
          label={text1}
          testID="toast"
          onPress={onPress}
          style={styles.toast}
          activeStyle={null}
        >
          <Notice tone={tone} title={text1} text={text2} />
        </Touchable>
      </View>
    );

const config: ToastConfig = {
  success: drawer('success'),
  info: drawer('info'),
  error: drawer('danger'),
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={config} topOffset={insets.top + space.md} />;
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: size.dialog, paddingHorizontal: space.lg },
  toast: { borderRadius: radius.card, boxShadow: shadow.floating },
});
