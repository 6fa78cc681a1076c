import Magnifier from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { colors, radius, size, space, stroke } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { focusedBox, typedText } from './Labelled';
import { Row } from './Stack';
import type { Named } from './Touchable';

interface SearchProps extends Named {
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
  onSubmitEditing?: () => void;
}

export function Search({ label, placeholder = label, ...input }: SearchProps): ReactNode {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  return (
    <Row style={[styles.box, focused && focusedBox(colors.ink)]}>
      <Icon icon={Magnifier} size="small" color="secondary" />
      <TextInput
        {...input}
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.secondary}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[typedText, { minHeight: size.touch }]}
      />
      {input.value !== '' && (
        <IconButton
          variant="plain"
          icon={X}
          label={t('ui.clear')}
          testID={`${input.testID}-clear`}
          onPress={() => input.onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingLeft: space.md,
    borderRadius: radius.card,
    borderWidth: stroke.thin,
    borderColor: colors.soft,
    backgroundColor: colors.soft,
  },
});
