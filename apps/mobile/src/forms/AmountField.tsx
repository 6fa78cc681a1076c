import {
  formatKg,
  formatKm,
  formatM3,
  formatTonnes,
  formatTry,
  typedKg,
  typedKm,
  typedM3,
  typedTry,
} from '@freight-match/core';
import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

const KG_IN_TONNE = 1000;

const describeKg = (kg: number): string =>
  kg < KG_IN_TONNE ? formatKg(kg) : `${formatKg(kg)} (${formatTonnes(kg)})`;

const kinds = {
  kg: { schema: typedKg, describe: describeKg, unit: 'kg' },
  try: { schema: typedTry, describe: formatTry, unit: 'TL' },
  m3: { schema: typedM3, describe: formatM3, unit: 'm³' },
  km: { schema: typedKm, describe: formatKm, unit: 'km' },
};

/** Holds text for one of core's `typed…` schemas, and shows beneath it how that text is read. */
export function AmountField<Input extends FieldValues, Output>({
  kind,
  hint,
  ...field
}: TextFieldProps<Input, Output> & { kind: keyof typeof kinds }): ReactNode {
  const { schema, describe, unit } = kinds[kind];
  const text: unknown = useWatch({ control: field.control, name: field.name });
  const amount = schema.safeParse(text).data;
  const reading = amount === undefined ? undefined : `= ${describe(amount)}`;
  const namesItsUnit = typeof text === 'string' && /[a-z₺]/i.test(text);
  return (
    <TextField
      // A decimal pad has no letters for "12 ton", and may lack the comma.
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      suffix={namesItsUnit ? undefined : unit}
      {...field}
      hint={[reading, hint].filter(Boolean).join(' · ')}
    />
  );
}
