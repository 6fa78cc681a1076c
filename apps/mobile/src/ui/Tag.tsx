import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space, tints, type Tint } from '../theme';
import { Icon, type Glyph } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface TagProps {
  label: string;
  icon?: Glyph;
  tint?: Exclude<Tint, 'action' | 'info'>;
  testID?: string;
}

/** A small fact on a card. It cannot be pressed. */
export function Tag({ label, icon, tint = 'neutral', testID }: TagProps): ReactNode {
  const { icon: color, fill } = tints[tint];
  return (
    <Row gap="xs" testID={testID} style={[styles.tag, { backgroundColor: colors[fill] }]}>
      {icon && <Icon icon={icon} size="inline" color={color} />}
      <Text variant="chip" color={color}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.thumbnail,
  },
});
