import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space, stroke } from '../theme';
import { optionTestId, type ChoiceProps } from './choice';
import { Icon, type Glyph } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable, type Named } from './Touchable';

interface ChipProps extends Named {
  onPress: () => void;
  /** Given, the chip is a choice that is on or off. Left out, it is a small button. */
  selected?: boolean;
  role?: 'radio' | 'checkbox';
  icon?: Glyph;
  disabled?: boolean;
}

export function Chip({ selected, role = 'checkbox', icon, ...rest }: ChipProps): ReactNode {
  const color = selected ? 'onDark' : 'ink';
  return (
    <Touchable
      {...rest}
      role={selected === undefined ? 'button' : role}
      checked={selected}
      style={styles.target}
    >
      <Row gap="tight" justify="center" style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon icon={icon} size="inline" color={color} />}
        <Text variant="label" color={color} lines={1}>
          {rest.label}
        </Text>
      </Row>
    </Touchable>
  );
}

function ChipRow(props: Named & { role: 'radiogroup' | 'group'; children: ReactNode }): ReactNode {
  const { label, ...rest } = props;
  return <View {...rest} aria-label={label} style={styles.row} />;
}

/** Chips of which one is chosen. */
export function ChipGroup<Value extends string | number>({
  label,
  testID,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <ChipRow role="radiogroup" label={label} testID={testID}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          testID={optionTestId(testID, option.value)}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

interface MultiChipsProps<Value> extends Omit<ChoiceProps<Value>, 'value' | 'onChange'> {
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

/** Chips of which any number are chosen. */
export function MultiChips<Value extends string | number>({
  label,
  testID,
  options,
  value,
  onChange,
}: MultiChipsProps<Value>): ReactNode {
  const toggle = (one: Value): void =>
    onChange(value.includes(one) ? value.filter((other) => other !== one) : [...value, one]);
  return (
    <ChipRow role="group" label={label} testID={testID}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          testID={optionTestId(testID, option.value)}
          selected={value.includes(option.value)}
          onPress={() => toggle(option.value)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: {
    minHeight: size.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  chip: {
    minHeight: size.chip,
    minWidth: size.touch,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    borderWidth: stroke.thin,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  selected: { borderColor: colors.ink, backgroundColor: colors.ink },
});
