import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, size, space, stroke } from '../theme';
import { cardStyles } from './Card';
import { Icon, type Glyph } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  caption?: string;
  /** On a soft block, for a part of a screen that has other content. */
  filled?: boolean;
  testID?: string;
  /** What to do next: usually one Button. */
  children?: ReactNode;
}

export function EmptyState(props: EmptyStateProps): ReactNode {
  const { icon, title, caption, filled = false, testID = 'empty-state', children } = props;
  return (
    <Stack
      align="center"
      gap="lg"
      testID={testID}
      style={[styles.block, filled && [cardStyles.soft, styles.filled]]}
    >
      <Stack align="center" justify="center" style={styles.disc}>
        <Icon icon={icon} size="large" color="control" />
      </Stack>
      <Stack gap="xs" style={styles.words}>
        <Text variant="cardTitle" align="center">
          {title}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" align="center">
            {caption}
          </Text>
        )}
      </Stack>
      {children ? (
        <Stack gap="sm" style={styles.words}>
          {children}
        </Stack>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: space.lg, paddingVertical: space.huge },
  filled: { paddingVertical: space.xxxl },
  disc: {
    width: size.disc,
    height: size.disc,
    borderRadius: radius.round,
    borderWidth: stroke.thin,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  words: { maxWidth: size.caption, flexShrink: 1 },
});
