import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space, stroke } from '../theme';
import { Icon } from './Icon';

/** The mark of a choice: round for one among several, square for on or off. */
export function Tick({ on, square = false }: { on: boolean; square?: boolean }): ReactNode {
  return (
    <View style={[styles.mark, square && styles.square, on && styles.on]}>
      {on && <Icon icon={Check} size="inline" color="onDark" />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: size.check,
    height: size.check,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: stroke.thin,
    borderColor: colors.control,
  },
  square: { borderRadius: space.tight },
  on: { borderColor: colors.ink, backgroundColor: colors.ink },
});
