import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, size, space, typography } from '../theme';
import { IconButton } from './IconButton';
import { fieldBox, Labelled, typedText, type LabelledProps } from './Labelled';
import { Text } from './Text';

export interface FieldProps extends LabelledProps, Omit<TextInputProps, 'testID' | 'style'> {
  /** A unit, shown after the text. */
  suffix?: string;
  /** Large spaced digits, for a code. */
  code?: boolean;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  testID,
  hint,
  error,
  optional,
  suffix,
  code = false,
  secureTextEntry = false,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactNode {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <Labelled label={label} testID={testID} hint={hint} error={error} optional={optional}>
      <View
        style={[
          fieldBox(error, focused),
          secureTextEntry && styles.withButton,
          input.editable === false && styles.fixed,
        ]}
      >
        <TextInput
          {...input}
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          testID={testID}
          secureTextEntry={secureTextEntry && !revealed}
          placeholderTextColor={colors.secondary}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, code && styles.code]}
        />
        {suffix !== undefined && (
          <Text variant="value" color="secondary">
            {suffix}
          </Text>
        )}
        {secureTextEntry && (
          <IconButton
            variant="plain"
            icon={revealed ? EyeOff : Eye}
            label={t(revealed ? 'ui.hidePassword' : 'ui.showPassword')}
            testID={`${testID}-reveal`}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  input: { ...typedText, paddingVertical: space.md },
  multiline: { minHeight: size.multiline, textAlignVertical: 'top' },
  code: {
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
    letterSpacing: space.sm,
    textAlign: 'center',
  },
  withButton: { paddingRight: space.hair },
  fixed: { backgroundColor: colors.soft },
});
