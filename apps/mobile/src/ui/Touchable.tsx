import type { ReactNode } from 'react';
import { Platform, Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { opacity } from '../theme';

/** What no control can be made without. */
export interface Named {
  label: string;
  testID: string;
}

interface TouchableProps extends Named {
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox' | 'switch';
  checked?: boolean;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Added while pressed, and under a mouse. Without one, a press dims the control. */
  activeStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

// react-native-web presses only buttons with the space bar; people expect it of every choice.
function pressOnSpace(onPress: () => void): object {
  return {
    onKeyDown(event: { key: string; preventDefault(): void }) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}

/** The base of every control: its name, role, state and pressed look. */
export function Touchable({
  label,
  role = 'button',
  checked,
  disabled = false,
  busy = false,
  style,
  activeStyle,
  ...rest
}: TouchableProps): ReactNode {
  const inert = disabled || busy;
  return (
    <Pressable
      {...rest}
      {...(Platform.OS === 'web' && role !== 'button' && !inert && pressOnSpace(rest.onPress))}
      role={role}
      aria-label={label}
      aria-checked={checked}
      aria-busy={busy}
      disabled={inert}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        style,
        (pressed || hovered) && !inert && activeStyle,
        pressed && activeStyle === undefined && { opacity: opacity.pressed },
        disabled && { opacity: opacity.disabled },
      ]}
    />
  );
}
