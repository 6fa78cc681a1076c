import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, shadow, size, space, type Color } from '../theme';
import { Icon, type Glyph } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type Named } from './Touchable';

const variants = {
  soft: { fill: 'soft', active: 'pressed', icon: 'ink' },
  plain: { fill: 'clear', active: 'pressed', icon: 'secondary' },
  main: { fill: 'action', active: 'actionPressed', icon: 'onDark' },
  danger: { fill: 'actionTint', active: 'actionTintPressed', icon: 'error' },
  floating: { fill: 'page', active: 'pressed', icon: 'ink' },
} as const satisfies Record<string, Record<string, Color>>;

interface IconButtonProps extends Named {
  icon: Glyph;
  onPress: () => unknown;
  variant?: keyof typeof variants;
  /** A red dot that says there is news. */
  dot?: boolean;
  count?: number;
  disabled?: boolean;
  busy?: boolean;
}

export function IconButton({
  icon,
  onPress,
  variant = 'soft',
  dot = false,
  count = 0,
  ...rest
}: IconButtonProps): ReactNode {
  const look = variants[variant];
  return (
    <Touchable
      {...rest}
      onPress={() => void onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[look.fill] },
        variant === 'floating' && { boxShadow: shadow.button },
      ]}
      activeStyle={{ backgroundColor: colors[look.active] }}
    >
      {rest.busy ? <Spinner inline color={look.icon} /> : <Icon icon={icon} color={look.icon} />}
      {dot && <View style={styles.dot} testID={`${rest.testID}-dot`} />}
      {count > 0 && (
        <View style={styles.count}>
          <Text variant="tab" color="onDark" align="center" testID={`${rest.testID}-count`}>
            {count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  dot: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    width: size.newsDot,
    height: size.newsDot,
    borderRadius: radius.round,
    backgroundColor: colors.action,
  },
  count: {
    position: 'absolute',
    top: -space.hair,
    right: -space.hair,
    minWidth: size.badge,
    minHeight: size.badge,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.ink,
  },
});
