import type { ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../forms';
import type { Failure } from '../../store';
import { Notice } from '../../ui';

export function EmailField<Input extends FieldValues, Output>(
  props: Pick<TextFieldProps<Input, Output>, 'control' | 'name' | 'onSubmitEditing'>,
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

/** The fields that Role Setup and Profile share. */
export function DetailFields<Input extends FieldValues, Output>({
  control,
}: {
  control: Control<Input, unknown, Output>;
}): ReactNode {
  const { t } = useTranslation();
  const field = (name: 'name' | 'phone' | 'companyName' | 'taxOrIdNo') => ({
    control,
    name: name as Path<Input>,
    label: t(`accounts.fields.${name}`),
  });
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
