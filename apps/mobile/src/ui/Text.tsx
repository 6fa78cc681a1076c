import { turkishCapitals } from '@freight-match/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, typography, type Color, type TextVariant } from '../theme';

export interface TextProps extends Omit<NativeTextProps, 'numberOfLines'> {
  variant?: TextVariant;
  color?: Color;
  align?: 'left' | 'center' | 'right';
  /** Cuts the text short with an ellipsis after this many lines. */
  lines?: number;
  /** Takes the free width of its row. */
  grow?: boolean;
  heading?: 1 | 2 | 3;
}

const quietVariants: readonly TextVariant[] = ['caption', 'small', 'overline'];

export function Text({
  variant = 'body',
  color = quietVariants.includes(variant) ? 'secondary' : 'ink',
  align,
  lines,
  grow,
  heading,
  style,
  children,
  ...rest
}: TextProps): ReactNode {
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      numberOfLines={lines}
      style={[
        typography[variant],
        // Without a minimum, a browser lets a long word push its row wider than the screen.
        { color: colors[color], textAlign: align, flexShrink: 1, minWidth: 0 },
        grow && { flex: 1 },
        style,
      ]}
    >
      {variant === 'overline' && typeof children === 'string' ? (
        <Capitals text={children} />
      ) : (
        children
      )}
    </NativeText>
  );
}

// A style transform follows the phone's language, not the app's, and would turn i into I.
function Capitals({ text }: { text: string }): ReactNode {
  const { i18n } = useTranslation();
  return i18n.language === 'tr' ? turkishCapitals(text) : text.toUpperCase();
}
