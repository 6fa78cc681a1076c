import {
  dayOf,
  formatDay,
  formatInIstanbul,
  formatMoment,
  istanbulTime,
} from '@freight-match/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLanguage } from '../i18n';
import { colors, size } from '../theme';
import { fieldBox, Labelled, typedText } from './Labelled';
import type { MomentInputProps } from './MomentInput.types';

const inputs = {
  date: { type: 'date', pattern: 'YYYY-MM-DD' },
  datetime: { type: 'datetime-local', pattern: 'YYYY-MM-DDTHH:mm' },
} as const;

function read(text: string): Date | undefined {
  const [day = '', time] = text.split('T');
  const moment = istanbulTime(day, time);
  return Number.isNaN(moment.getTime()) ? undefined : moment;
}

export function MomentInput(props: MomentInputProps): ReactNode {
  const { mode, value, min, max, onChange, ...labelled } = props;
  const language = useLanguage();
  // While a year is half typed the browser reports "0002", which must not be written back.
  const [typing, setTyping] = useState<string>();
  const { type, pattern } = inputs[mode];
  const write = (moment?: Date): string => (moment ? formatInIstanbul(moment, pattern) : '');
  // The browser orders day and month by its own language, so the date is also spelt out.
  const spelt =
    value && (mode === 'date' ? formatDay(dayOf(value), language) : formatMoment(value, language));
  return (
    <Labelled {...labelled} hint={labelled.hint ?? spelt}>
      <View style={fieldBox(labelled.error, typing !== undefined)}>
        <input
          type={type}
          aria-label={labelled.label}
          aria-invalid={Boolean(labelled.error)}
          data-testid={labelled.testID}
          value={typing ?? write(value)}
          min={write(min)}
          max={write(max)}
          onFocus={() => setTyping(write(value))}
          onBlur={() => setTyping(undefined)}
          onChange={({ target }) => {
            setTyping(target.value);
            onChange(read(target.value));
          }}
          style={{ ...typedText, minHeight: size.touch, border: 0, background: colors.clear }}
        />
      </View>
    </Labelled>
  );
}
