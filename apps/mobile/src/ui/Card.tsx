import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, stroke } from '../theme';
import { Stack, type StackProps } from './Stack';

export interface CardProps extends StackProps {
  tone?: 'outlined' | 'inset' | 'soft' | 'dark';
  selected?: boolean;
}

export function Card({
  tone = 'outlined',
  selected = false,
  padding = 'lg',
  style,
  ...rest
}: CardProps): ReactNode {
  return (
    <Stack
      {...rest}
      padding={padding}
      style={[cardStyles[tone], selected && cardStyles.selected, style]}
    />
  );
}

export const cardStyles = StyleSheet.create({
  outlined: {
    borderRadius: radius.card,
    borderWidth: stroke.thin,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  inset: { borderRadius: radius.card, backgroundColor: colors.inset },
  soft: { borderRadius: radius.feature, backgroundColor: colors.soft },
  dark: { borderRadius: radius.feature, backgroundColor: colors.ink },
  selected: { borderColor: colors.ink },
  active: { borderColor: colors.ink, backgroundColor: colors.inset },
});
