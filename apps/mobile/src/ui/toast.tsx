import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
  type ToastShowParams,
} from 'react-native-toast-message';
import { radius, shadow, size, space, type NoticeTone } from '../theme';
import { Notice } from './Notice';
import { Touchable } from './Touchable';
import { useLayout } from './use-layout';

type Show = (title: string, more?: { text?: string; onPress?: () => void }) => void;

/** Time to read it and still reach it. */
const PRESSABLE_FOR_MS = 8000;

let showing: ToastShowParams | undefined;

const shower =
  (type: 'success' | 'info' | 'error'): Show =>
  (title, { text, onPress } = {}) => {
    showing = {
      type,
      text1: title,
      text2: text,
      visibilityTime: onPress && PRESSABLE_FOR_MS,
      onHide: () => (showing = undefined),
      onPress() {
        Toast.hide();
        onPress?.();
      },
    };
    Toast.show(showing);
  };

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
  // On a phone it would cover the back button and the screen's actions, so it sits under them.
  const drop = useLayout().roomy ? space.lg : size.touch + space.xxl;
  // A sheet often says "done" and closes, so the host beneath it takes its toast over.
  useEffect(() => () => showing && Toast.show(showing), []);
  return <Toast config={config} topOffset={insets.top + drop} />;
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: size.dialog, paddingHorizontal: space.lg },
  toast: { borderRadius: radius.card, boxShadow: shadow.floating },
});
