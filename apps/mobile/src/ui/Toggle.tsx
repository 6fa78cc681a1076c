import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../theme';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Tick } from './Tick';
import { Touchable, type Named } from './Touchable';

interface ToggleProps extends Named {
  value: boolean;
  onChange: (value: boolean) => void;
  caption?: string;
  disabled?: boolean;
}

/** A whole row that turns something on or off. `inMenu` pads it like the rows of a Menu. */
export function Switch({
  inMenu = false,
  ...toggle
}: ToggleProps & { inMenu?: boolean }): ReactNode {
  return (
    <ToggleRow {...toggle} role="switch" padded={inMenu}>
      <Words {...toggle} />
      <View style={[styles.track, toggle.value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </ToggleRow>
  );
}

export function Checkbox(toggle: ToggleProps): ReactNode {
  return (
    <ToggleRow {...toggle} role="checkbox">
      <Tick on={toggle.value} square />
      <Words {...toggle} />
    </ToggleRow>
  );
}

interface ToggleRowProps extends ToggleProps {
  role: 'switch' | 'checkbox';
  padded?: boolean;
  children: ReactNode;
}

function ToggleRow(props: ToggleRowProps): ReactNode {
  const { label, testID, role, value, disabled } = props;
  return (
    <Touchable
      label={label}
      testID={testID}
      role={role}
      checked={value}
      disabled={disabled}
      onPress={() => props.onChange(!value)}
    >
      <Row gap="md" style={[styles.row, props.padded && styles.padded]}>
        {props.children}
      </Row>
    </Touchable>
  );
}

function Words({ label, caption }: ToggleProps): ReactNode {
  return (
    <Stack gap="hair" grow>
      <Text variant="item">{label}</Text>
      {caption !== undefined && <Text variant="small">{caption}</Text>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.touch },
  padded: { minHeight: size.logo, paddingHorizontal: space.lg, paddingVertical: space.sm },
  track: {
    width: size.touch,
    padding: space.hair,
    borderRadius: radius.round,
    backgroundColor: colors.control,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.ink },
  thumb: {
    width: size.check,
    height: size.check,
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
});
