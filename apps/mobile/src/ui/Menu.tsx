import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space, type Color } from '../theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { Icon, type Glyph } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable, type Named } from './Touchable';

/** Rows in one card, under an overline. */
export function Menu({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <Stack gap="sm">
      {title !== undefined && (
        <Text variant="overline" heading={2}>
          {title}
        </Text>
      )}
      <Card padding="none" gap="none">
        {Children.toArray(children).map((row, index) => (
          <View key={index}>
            {index > 0 && <Divider />}
            {row}
          </View>
        ))}
      </Card>
    </Stack>
  );
}

interface MenuItemProps extends Named {
  icon?: Glyph;
  iconColor?: Color;
  caption?: string;
  /** The current setting, shown before the chevron. */
  value?: string;
  onPress?: () => unknown;
  danger?: boolean;
  disabled?: boolean;
  /** Replaces the chevron. It may be a control only on a row without `onPress`. */
  trailing?: ReactNode;
}

export function MenuItem(props: MenuItemProps): ReactNode {
  const { label, testID, icon, caption, value, onPress, disabled, trailing } = props;
  const color = props.danger ? 'error' : 'ink';
  const row = (
    <Row gap="md" style={styles.row} testID={onPress ? undefined : testID}>
      {icon && <Icon icon={icon} color={props.iconColor ?? color} />}
      <Stack gap="hair" grow>
        <Text variant="item" color={color}>
          {label}
        </Text>
        {caption !== undefined && <Text variant="small">{caption}</Text>}
      </Stack>
      {value !== undefined && <Text variant="caption">{value}</Text>}
      {trailing ?? (onPress && <Icon icon={ChevronRight} size="notice" color="control" />)}
    </Row>
  );
  if (!onPress) return row;
  return (
    <Touchable
      label={[label, caption, value].filter(Boolean).join(', ')}
      testID={testID}
      onPress={() => void onPress()}
      disabled={disabled}
      style={styles.target}
      activeStyle={styles.active}
    >
      {row}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.logo, paddingHorizontal: space.lg, paddingVertical: space.sm },
  target: { borderRadius: radius.card },
  active: { backgroundColor: colors.pressed },
});
