import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors, space, type Color } from '../theme';

interface SpinnerProps {
  /** Small and without room around it, to sit inside a row or a control. */
  inline?: boolean;
  color?: Color;
}

export function Spinner({ inline = false, color = 'action' }: SpinnerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('ui.loading')}
      testID="spinner"
      color={colors[color]}
      size={inline ? 'small' : 'large'}
      style={!inline && { paddingVertical: space.huge }}
    />
  );
}
