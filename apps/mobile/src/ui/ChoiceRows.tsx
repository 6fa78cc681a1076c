import type { ReactNode } from 'react';
import { cardStyles } from './Card';
import { optionTestId, type ChoiceProps, type Option } from './choice';
import { IconTile } from './IconTile';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Tick } from './Tick';
import { Touchable } from './Touchable';

export interface RowOption<Value> extends Option<Value> {
  caption?: string;
  /** Why it cannot be chosen. Giving one disables the row. */
  reason?: string | undefined;
}

/** One choice among rows that each need a line of explanation. */
export function ChoiceRows<Value extends string | number>({
  label,
  testID,
  options,
  value,
  onChange,
}: ChoiceProps<Value, RowOption<Value>>): ReactNode {
  return (
    <Stack role="radiogroup" aria-label={label} testID={testID} gap="sm">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            checked={chosen}
            disabled={Boolean(option.reason)}
            label={[option.label, option.caption, option.reason].filter(Boolean).join(', ')}
            testID={optionTestId(testID, option.value)}
            onPress={() => onChange(option.value)}
            style={[cardStyles.outlined, chosen && cardStyles.selected]}
            activeStyle={cardStyles.active}
          >
            <Row gap="md" padding="md">
              {option.icon && <IconTile icon={option.icon} tint={chosen ? 'action' : 'neutral'} />}
              <Stack gap="hair" grow>
                <Text variant="button">{option.label}</Text>
                {option.caption !== undefined && <Text variant="caption">{option.caption}</Text>}
                {option.reason !== undefined && <Text variant="label">{option.reason}</Text>}
              </Stack>
              {option.reason === undefined && <Tick on={chosen} />}
            </Row>
          </Touchable>
        );
      })}
    </Stack>
  );
}
