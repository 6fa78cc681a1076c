import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, type Color } from '../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  color?: Color;
  testID?: string;
}

export function ProgressBar({
  label,
  value,
  color = 'action',
  testID,
}: ProgressBarProps): ReactNode {
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      testID={testID}
      style={styles.bar}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: size.progress, borderRadius: radius.round, backgroundColor: colors.pressed },
});
