import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextStyle, ViewStyle } from 'react-native';
import { colors, radius, ring, size, space, stroke, typography } from '../theme';
import { Stack } from './Stack';
import { Text } from './Text';
import type { Named } from './Touchable';

export interface LabelledProps extends Named {
  hint?: string | undefined;
  error?: string | undefined;
  optional?: boolean;
}

/** A label above a control, and its error or hint beneath. */
export function Labelled({
  label,
  testID,
  hint,
  error,
  optional = false,
  children,
}: LabelledProps & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack gap="tight">
      <Text variant="label">
        {label}
        {optional && <Text variant="caption"> {t('ui.optional')}</Text>}
      </Text>
      {children}
      {error ? (
        <Text variant="small" color="error" role="alert" testID={`${testID}-error`}>
          {error}
        </Text>
      ) : hint ? (
        <Text variant="small" testID={`${testID}-hint`}>
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export const focusedBox = (outline: string): ViewStyle => ({
  borderColor: outline,
  boxShadow: ring(outline),
});

/** The outlined box that every field shares. */
export function fieldBox(error: string | undefined, focused = false): ViewStyle {
  const outline = error ? colors.error : focused ? colors.ink : colors.control;
  return {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: stroke.thin,
    borderColor: outline,
    backgroundColor: colors.page,
    ...(focused && focusedBox(outline)),
  };
}

/** Typed text. The box around it shows the focus, so the browser's own ring is turned off. */
export const typedText = {
  flex: 1,
  minWidth: 0,
  fontFamily: typography.input.fontFamily,
  fontSize: typography.input.fontSize,
  color: colors.ink,
  outlineStyle: 'solid',
  outlineWidth: 0,
} as const satisfies TextStyle;
