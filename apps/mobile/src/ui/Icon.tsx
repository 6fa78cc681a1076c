import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import { colors, iconSize, type Color, type IconSize } from '../theme';

/** A Lucide icon, or one of ours drawn in the same way. */
export type Glyph = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;

interface IconProps {
  icon: Glyph;
  size?: IconSize;
  color?: Color;
}

/** Always decoration: the words beside it, or its control's label, carry the meaning. */
export function Icon({ icon: Drawing, size = 'control', color = 'ink' }: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Drawing size={iconSize[size]} color={colors[color]} />
    </View>
  );
}
