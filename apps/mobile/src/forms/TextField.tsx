import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { Field, type FieldProps } from '../ui';

export interface TextFieldProps<Input extends FieldValues, Output> extends Omit<
  FieldProps,
  'value' | 'onChangeText' | 'error' | 'ref'
> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
}

export function TextField<Input extends FieldValues, Output>({
  control,
  name,
  onBlur,
  ...look
}: TextFieldProps<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      {...look}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={(event) => {
        field.onBlur();
        onBlur?.(event);
      }}
      error={fieldState.error?.message}
    />
  );
}
