import { formatPlate, isMaskedIdNo, isVkn } from '@freight-match/core';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextFieldProps } from '../../forms';
import { useLanguage } from '../../i18n';
import { Field } from '../../ui';
import { checkAsTyped, type Identifier } from './as-typed';

/** An ID number, tax number or plate, which says beneath it whether it is right. */
export function CheckedField<Input extends FieldValues, Output>({
  kind,
  control,
  name,
  ...look
}: TextFieldProps<Input, Output> & { kind: Identifier }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { field, fieldState } = useController({ control, name });
  const [finished, setFinished] = useState(true);
  const text: string = field.value ?? '';
  const { valid, error } = checkAsTyped(kind, text, { finished, language });

  function hint(): string {
    if (!valid) return t(`reportForm.check.${kind}`);
    if (kind === 'plate') return `= ${formatPlate(valid)}`;
    if (isMaskedIdNo(valid)) return t('reportForm.check.masked');
    return t(isVkn(valid) ? 'reportForm.check.validVkn' : 'reportForm.check.validTckn');
  }

  return (
    <Field
      keyboardType={kind === 'plate' ? 'default' : 'number-pad'}
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="off"
      {...look}
      ref={field.ref}
      value={text}
      onChangeText={(typed) => {
        setFinished(false);
        field.onChange(typed);
      }}
      onBlur={() => {
        setFinished(true);
        field.onBlur();
      }}
      hint={hint()}
      error={fieldState.error?.message ?? error}
    />
  );
}
