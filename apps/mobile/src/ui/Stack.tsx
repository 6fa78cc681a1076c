import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { space, type Space } from '../theme';

const placements = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  stretch: 'stretch',
  baseline: 'baseline',
  between: 'space-between',
} as const;

export interface StackProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  align?: 'start' | 'center' | 'end' | 'stretch' | 'baseline';
  justify?: 'start' | 'center' | 'end' | 'between';
  wrap?: boolean;
  /** Takes the free room of its parent. */
  grow?: boolean;
}

/** Children one under another. */
export function Stack({
  gap = 'md',
  padding,
  align = 'stretch',
  justify = 'start',
  wrap,
  grow,
  style,
  ...rest
}: StackProps): ReactNode {
  return (
    <View
      {...rest}
      style={[
        { gap: space[gap], alignItems: placements[align], justifyContent: placements[justify] },
        padding && { padding: space[padding] },
        wrap && { flexWrap: 'wrap' },
        grow && { flex: 1 },
        style,
      ]}
    />
  );
}

/** Children side by side. */
export function Row({ gap = 'sm', align = 'center', style, ...rest }: StackProps): ReactNode {
  return <Stack {...rest} gap={gap} align={align} style={[{ flexDirection: 'row' }, style]} />;
}
