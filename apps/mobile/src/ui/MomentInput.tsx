import { dayOf, formatDay, formatMoment } from '@freight-match/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useLanguage } from '../i18n';
import { colors } from '../theme';
import { Button } from './Button';
import type { MomentInputProps } from './MomentInput.types';
import { PickerRow } from './PickerRow';
import { Sheet } from './Sheet';

export function MomentInput(props: MomentInputProps): ReactNode {
  const { mode, value, min, max, onChange, ...labelled } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const [draft, setDraft] = useState<Date>();
  const limits = { minimumDate: min, maximumDate: max, timeZoneName: 'Europe/Istanbul' };

  // Android has no dialog for both, so the time is asked after the day.
  function askOnAndroid(part: 'date' | 'time', from: Date): void {
    DateTimePickerAndroid.open({
      ...limits,
      mode: part,
      value: from,
      is24Hour: true,
      onValueChange(_, picked) {
        if (part === 'date' && mode === 'datetime') askOnAndroid('time', picked);
        else onChange(picked);
      },
    });
  }

  function open(): void {
    const start = value ?? min ?? new Date();
    if (Platform.OS === 'android') askOnAndroid('date', start);
    else setDraft(start);
  }

  function finish(): void {
    onChange(draft);
    setDraft(undefined);
  }

  return (
    <>
      <PickerRow
        {...labelled}
        icon={Calendar}
        placeholder={t('ui.choose')}
        value={
          value &&
          (mode === 'date' ? formatDay(dayOf(value), language) : formatMoment(value, language))
        }
        onPress={open}
      />
      {draft && (
        <Sheet
          open
          title={labelled.label}
          testID={`${labelled.testID}-sheet`}
          onClose={() => setDraft(undefined)}
          footer={
            <Button label={t('ui.done')} testID={`${labelled.testID}-done`} onPress={finish} />
          }
        >
          <DateTimePicker
            {...limits}
            mode={mode}
            display="inline"
            themeVariant="light"
            accentColor={colors.action}
            locale={language}
            value={draft}
            onValueChange={(_, picked) => setDraft(picked)}
          />
        </Sheet>
      )}
    </>
  );
}
