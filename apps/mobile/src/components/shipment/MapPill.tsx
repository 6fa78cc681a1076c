import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, shadow, size, space } from '../../theme';
import { Row, Text } from '../../ui';

export function Dot({ color }: { color: string }): ReactNode {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

interface MapPillProps {
  label: string;
  testID: string;
  dot?: string;
  dark?: boolean;
}

/** A line of status at the top of a map, clear of its recentre button. */
export function MapPill({ label, testID, dot, dark = false }: MapPillProps): ReactNode {
  return (
    <View style={styles.place}>
      <Row style={[styles.pill, { backgroundColor: dark ? colors.ink : colors.page }]}>
        {dot !== undefined && <Dot color={dot} />}
        <Text variant="label" color={dark ? 'onDark' : 'ink'} testID={testID}>
          {label}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { width: size.newsDot, height: size.newsDot, borderRadius: radius.round },
  place: {
    position: 'absolute',
    top: space.md,
    left: size.touch + space.xl,
    right: size.touch + space.xl,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.panel,
    boxShadow: shadow.button,
  },
});
