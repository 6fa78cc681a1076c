import type { Glyph } from './Icon';
import type { Named } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: Glyph;
}

/** One choice among several. Each option's test id is the group's with its value appended. */
export interface ChoiceProps<Value, Choice = Option<Value>> extends Named {
  options: readonly Choice[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export const optionTestId = (group: string, value: string | number): string =>
  `${group}-${String(value).replaceAll('_', '-')}`;
