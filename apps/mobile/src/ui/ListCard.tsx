import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, ring, space } from '../theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListCardProps {
  title: string;
  testID: string;
  /** What a screen reader says. The title, route, caption and figure when left out. */
  label?: string;
  onPress?: () => void;
  selected?: boolean;
  /** An IconTile, Avatar or photo before the title. */
  leading?: ReactNode;
  /** A StatusChip after the title. */
  chip?: ReactNode;
  caption?: string;
  /** "Gebze → Ankara", shown beside a pin. */
  route?: string;
  /** The figure under the divider, with the small label above it. */
  figure?: { label: string; value: string };
  /** Shown at the end of the figure's row. */
  aside?: ReactNode;
  /** Buttons. They sit outside the part that is pressed, since controls must not nest. */
  actions?: ReactNode;
  children?: ReactNode;
}

export function ListCard(props: ListCardProps): ReactNode {
  const { title, testID, onPress, selected, caption, route, figure, actions } = props;
  const label = props.label ?? [title, route, caption, figure?.value].filter(Boolean).join(', ');
  const chevron = onPress && <Icon icon={ChevronRight} color="control" />;
  const body = (
    <Stack padding="lg" testID={onPress ? undefined : testID}>
      <Row gap="md">
        {props.leading}
        <Stack gap="xs" grow>
          <Row>
            <Text variant="cardTitle" lines={2} grow>
              {title}
            </Text>
            {props.chip}
          </Row>
          {route !== undefined && (
            <Row gap="tight">
              <Icon icon={MapPin} size="inline" color="action" />
              <Text variant="value">{route}</Text>
            </Row>
          )}
          {caption !== undefined && (
            <Text variant="caption" lines={2}>
              {caption}
            </Text>
          )}
        </Stack>
        {!figure && chevron}
      </Row>
      {props.children}
      {figure && (
        <>
          <Divider />
          <Row>
            <Stack gap="none" grow>
              <Text variant="small">{figure.label}</Text>
              <Text variant="price">{figure.value}</Text>
            </Stack>
            {props.aside}
            {chevron}
          </Row>
        </>
      )}
    </Stack>
  );
  return (
    <Card padding="none" gap="none" selected={selected}>
      {onPress ? (
        <Touchable
          label={label}
          testID={testID}
          onPress={onPress}
          style={styles.target}
          activeStyle={styles.active}
        >
          {body}
        </Touchable>
      ) : (
        body
      )}
      {actions ? (
        <Stack gap="sm" style={styles.actions}>
          {actions}
        </Stack>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radius.card },
  active: { backgroundColor: colors.inset, boxShadow: ring(colors.ink) },
  actions: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
