import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { colors, space, type Color } from '../theme';
import { Icon, type Glyph } from './Icon';
import { fieldBox, Labelled, type LabelledProps } from './Labelled';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerRowProps extends LabelledProps {
  value: string | undefined;
  placeholder: string;
  onPress: () => void;
  icon?: Glyph;
  iconColor?: Color;
  disabled?: boolean;
}

/** Looks like a field, and opens something to choose its value from. */
export function PickerRow({
  value,
  placeholder,
  onPress,
  icon,
  iconColor = 'secondary',
  disabled,
  ...labelled
}: PickerRowProps): ReactNode {
  const shown = value || placeholder;
  return (
    <Labelled {...labelled}>
      <Touchable
        label={`${labelled.label}: ${shown}`}
        testID={labelled.testID}
        onPress={onPress}
        disabled={disabled}
        style={[fieldBox(labelled.error), { paddingVertical: space.sm }]}
        activeStyle={{ borderColor: colors.ink }}
      >
        {icon && <Icon icon={icon} size="notice" color={iconColor} />}
        <Text variant="input" color={value ? 'ink' : 'secondary'} align="left" lines={2} grow>
          {shown}
        </Text>
        <Icon icon={ChevronRight} size="notice" color="control" />
      </Touchable>
    </Labelled>
  );
}
