import type { ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { TextField, type Form, type TextFieldProps } from '../../forms';
import type { Failure } from '../../store';
import { Notice } from '../../ui';

/** Makes Enter move on while the keyboard stays up. */
export const goesOnTo = (focusNext: () => void): TextInputProps => ({
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: focusNext,
});

export function EmailField<Input extends FieldValues, Output>(
  props: Omit<TextFieldProps<Input, Output>, 'label' | 'testID'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t('accounts.fields.email')}
      testID="email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

export function PasswordField<Input extends FieldValues, Output>({
  isNew = false,
  ...props
}: TextFieldProps<Input, Output> & { isNew?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      secureTextEntry
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? t('accounts.fields.passwordHint') : undefined}
    />
  );
}

const detailNames = ['name', 'phone', 'companyName', 'taxOrIdNo'] as const;

/** The fields that Role Setup and Profile share. Enter goes on to the next, and sends from the last. */
export function DetailFields<Input extends FieldValues, Output>({
  form: { control, setFocus },
  onSubmit,
}: {
  form: Form<Input, Output>;
  onSubmit: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  function field(
    name: (typeof detailNames)[number],
  ): Omit<TextFieldProps<Input, Output>, 'testID'> {
    const next = detailNames[detailNames.indexOf(name) + 1] as Path<Input> | undefined;
    return {
      control,
      name: name as Path<Input>,
      label: t(`accounts.fields.${name}`),
      ...(next ? goesOnTo(() => setFocus(next)) : { onSubmitEditing: () => void onSubmit() }),
    };
  }
  return (
    <>
      <TextField {...field('name')} testID="name" autoComplete="name" autoCapitalize="words" />
      <TextField
        {...field('phone')}
        testID="phone"
        inputMode="tel"
        autoComplete="tel"
        hint={t('accounts.fields.phoneHint')}
      />
      <TextField {...field('companyName')} testID="company-name" autoCapitalize="words" optional />
      <TextField
        {...field('taxOrIdNo')}
        testID="tax-or-id-no"
        inputMode="numeric"
        hint={t('accounts.fields.taxOrIdNoHint')}
      />
    </>
  );
}

/** A failure that belongs to no field. It stays on the page, unlike a toast. */
export function FailureNotice({ error }: { error: Failure | undefined }): ReactNode {
  if (!error || error.fields) return null;
  return <Notice tone="danger" text={error.message} testID="form-error" />;
}
