import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOnline } from '../store/connection';
import { colors, radius, size, space, stroke, type Color } from '../theme';
import { Icon, type Glyph } from './Icon';
import { Spinner } from './Spinner';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable, type Named } from './Touchable';

const variants = {
  main: { fill: 'action', active: 'actionPressed', outline: 'clear', text: 'onDark' },
  second: { fill: 'page', active: 'pressed', outline: 'ink', text: 'ink' },
  soft: { fill: 'soft', active: 'pressed', outline: 'clear', text: 'ink' },
  danger: { fill: 'actionTint', active: 'actionTintPressed', outline: 'clear', text: 'error' },
} as const satisfies Record<string, Record<string, Color>>;

export interface ButtonProps extends Named {
  onPress: () => unknown;
  variant?: keyof typeof variants;
  icon?: Glyph;
  busy?: boolean;
  disabled?: boolean;
  /** Why it cannot be pressed now. Giving one disables the button and shows it beneath. */
  reason?: string | undefined;
  /** Disables it while offline, and says why. */
  needsConnection?: boolean;
  /** Lower, for use inside a card or a row. */
  compact?: boolean;
}

export function Button({
  label,
  testID,
  onPress,
  variant = 'main',
  icon,
  busy = false,
  disabled = false,
  reason: ownReason,
  needsConnection = false,
  compact = false,
}: ButtonProps): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const reason = needsConnection && !online ? t('ui.needsConnection') : ownReason;
  const look = variants[variant];
  return (
    <Stack gap="tight">
      <Touchable
        label={label}
        testID={testID}
        onPress={() => void onPress()}
        busy={busy}
        disabled={disabled || Boolean(reason)}
        style={[
          styles.button,
          compact && styles.compact,
          { backgroundColor: colors[look.fill], borderColor: colors[look.outline] },
        ]}
        activeStyle={{ backgroundColor: colors[look.active] }}
      >
        <Row justify="center" style={busy && styles.hidden}>
          {icon && <Icon icon={icon} size="notice" color={look.text} />}
          <Text variant={compact ? 'strong' : 'button'} color={look.text} align="center">
            {label}
          </Text>
        </Row>
        {busy && (
          <Stack justify="center" style={StyleSheet.absoluteFill}>
            <Spinner inline color={look.text} />
          </Stack>
        )}
      </Touchable>
      {Boolean(reason) && (
        <Text variant="caption" align="center" testID={`${testID}-reason`}>
          {reason}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    borderWidth: stroke.thick,
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.md },
  hidden: { opacity: 0 },
});
