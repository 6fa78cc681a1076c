import {
  dayOf,
  formatDay,
  formatInIstanbul,
  formatMoment,
  istanbulTime,
} from '@freight-match/core';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../i18n';
import { colors, size } from '../theme';
import { Icon } from './Icon';
import { fieldBox, Labelled, typedText } from './Labelled';
import type { MomentInputProps } from './MomentInput.types';
import { Text } from './Text';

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
  const { t } = useTranslation();
  const language = useLanguage();
  // While a year is half typed the browser reports "0002", which must not be written back.
  const [typing, setTyping] = useState<string>();
  const { type, pattern } = inputs[mode];
  const write = (moment?: Date): string => (moment ? formatInIstanbul(moment, pattern) : '');
  // The browser orders day and month by its own language, so its input shows only while in use.
  const isTyping = typing !== undefined;
  const spelt =
    value && (mode === 'date' ? formatDay(dayOf(value), language) : formatMoment(value, language));
  return (
    <Labelled {...labelled}>
      <View style={fieldBox(labelled.error, isTyping)}>
        <Icon icon={Calendar} size="notice" color="secondary" />
        <View style={styles.slot}>
          {!isTyping && (
            <Text
              variant="input"
              color={spelt ? 'ink' : 'secondary'}
              aria-hidden
              style={styles.spelt}
            >
              {spelt ?? t('ui.choose')}
            </Text>
          )}
          <input
            type={type}
            aria-label={labelled.label}
            aria-invalid={Boolean(labelled.error)}
            data-testid={labelled.testID}
            value={typing ?? write(value)}
            min={write(min)}
            max={write(max)}
            onFocus={() => setTyping(write(value))}
            onClick={({ currentTarget }) => currentTarget.showPicker()}
            onBlur={() => setTyping(undefined)}
            onChange={({ target }) => {
              setTyping(target.value);
              onChange(read(target.value));
            }}
            style={{
              ...typedText,
              minHeight: size.touch,
              border: 0,
              background: colors.clear,
              opacity: isTyping ? 1 : 0,
            }}
          />
        </View>
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  spelt: { position: 'absolute', pointerEvents: 'none' },
});
