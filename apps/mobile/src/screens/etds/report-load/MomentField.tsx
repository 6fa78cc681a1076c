import type { ReactNode } from 'react';
import { useController, type FieldPathByValue } from 'react-hook-form';
import { Reveal } from '../../../components/etds-fields';
import { DateTimeField, type LabelledProps } from '../../../ui';
import type { ReportForm, TypedReport } from './typed-report';

interface MomentFieldProps extends Omit<LabelledProps, 'error'> {
  form: ReportForm;
  name: FieldPathByValue<TypedReport, string>;
  min?: string;
  max?: string;
  /** Replaces the plain change of this one field. */
  onChange?: (moment: string) => void;
}

export function MomentField({ form, name, onChange, ...look }: MomentFieldProps): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Reveal fieldRef={field.ref}>
      <DateTimeField
        {...look}
        value={field.value}
        onChange={onChange ?? field.onChange}
        error={fieldState.error?.message}
      />
    </Reveal>
  );
}
