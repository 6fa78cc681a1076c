import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../theme';
import { optionTestId, type ChoiceProps } from './choice';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Segmented<Value extends string | number>({
  label,
  testID,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} testID={testID} gap="none" style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        const color = chosen ? 'onDark' : 'secondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            checked={chosen}
            label={option.label}
            testID={optionTestId(testID, option.value)}
            onPress={() => onChange(option.value)}
            style={styles.target}
            activeStyle={chosen ? null : undefined}
          >
            <Row gap="tight" justify="center" style={[styles.segment, chosen && styles.chosen]}>
              {option.icon && <Icon icon={option.icon} size="small" color={color} />}
              <Text variant="value" color={color} align="center">
                {option.label}
              </Text>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
    alignItems: 'stretch',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.soft,
  },
  target: { flex: 1, minHeight: size.touch, paddingVertical: space.xs, borderRadius: radius.round },
  segment: { flexGrow: 1, padding: space.tight, borderRadius: radius.round },
  chosen: { backgroundColor: colors.ink },
});
