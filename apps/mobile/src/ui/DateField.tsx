import { dayOf, istanbulTime } from '@freight-match/core';
import type { ReactNode } from 'react';
import type { LabelledProps } from './Labelled';
import { MomentInput } from './MomentInput';

interface DateFieldProps extends LabelledProps {
  /** Empty text when nothing is chosen. */
  value: string | undefined;
  onChange: (value: string) => void;
  min?: string;
  max?: string;
}

const startOf = (day: string | undefined): Date | undefined =>
  day ? istanbulTime(day) : undefined;
const dateOf = (iso: string | undefined): Date | undefined => (iso ? new Date(iso) : undefined);

/** A day in Istanbul, as `YYYY-MM-DD`. */
export function DateField({ value, onChange, min, max, ...labelled }: DateFieldProps): ReactNode {
  return (
    <MomentInput
      {...labelled}
      mode="date"
      value={startOf(value)}
      min={startOf(min)}
      max={startOf(max)}
      onChange={(moment) => onChange(moment ? dayOf(moment) : '')}
    />
  );
}

/** A moment as ISO 8601 text, chosen by Istanbul's clock whatever the device's zone. */
export function DateTimeField({
  value,
  onChange,
  min,
  max,
  ...labelled
}: DateFieldProps): ReactNode {
  return (
    <MomentInput
      {...labelled}
      mode="datetime"
      value={dateOf(value)}
      min={dateOf(min)}
      max={dateOf(max)}
      onChange={(moment) => onChange(moment?.toISOString() ?? '')}
    />
  );
}
