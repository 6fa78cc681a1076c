import { addDays, dayOf, epochMs, HOUR_MS, istanbulTime, MINUTE_MS } from '@freight-match/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../store';
import { ChipGroup, Stack } from '../../../ui';
import { MomentField } from './MomentField';
import { later, lengthOf, soonAfter, startingAt, type TripTimes } from './trip-times';
import type { ReportForm } from './typed-report';

const MORNING = '08:00';
const USUAL_HOURS = [4, 8, 12, 24];

export function TimeFields({ form, isFiled }: { form: ReportForm; isFiled: boolean }): ReactNode {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const [startsAt, endsAt] = useWatch({ control: form.control, name: ['startsAt', 'endsAt'] });
  const times = { startsAt, endsAt };
  const starts = {
    soon: soonAfter(now),
    tomorrow: istanbulTime(addDays(dayOf(now), 1), MORNING).toISOString(),
  };
  const startChoices = (['soon', 'tomorrow'] as const).map((value) => ({
    value,
    label: t(`reportForm.${value}`, { time: MORNING }),
  }));

  function set(next: TripTimes): void {
    for (const name of ['startsAt', 'endsAt'] as const)
      form.setValue(name, next[name], { shouldValidate: form.formState.isSubmitted });
  }

  function lastFor(hours: number): void {
    const start = startsAt || starts.soon;
    set({ startsAt: start, endsAt: later(start, hours * HOUR_MS) });
  }

  return (
    <Stack gap="sm">
      <Stack gap="xs">
        <MomentField
          form={form}
          name="startsAt"
          label={t('reportForm.startsAt')}
          hint={!isFiled && epochMs(startsAt) < now ? t('reportForm.startPassed') : undefined}
          testID="report-start"
          onChange={(moment) => set(startingAt(times, moment))}
        />
        <ChipGroup
          label={t('reportForm.startsAt')}
          testID="start-at"
          options={startChoices}
          value={startChoices.find(({ value }) => starts[value] === startsAt)?.value}
          onChange={(choice) => set(startingAt(times, starts[choice]))}
        />
      </Stack>
      <Stack gap="xs">
        <MomentField
          form={form}
          name="endsAt"
          label={t('reportForm.endsAt')}
          testID="report-end"
          min={startsAt}
        />
        <ChipGroup
          label={t('reportForm.endsAt')}
          testID="end-after"
          options={USUAL_HOURS.map((hours) => ({
            value: hours,
            label: t('reportForm.hours', { hours }),
          }))}
          value={lengthOf(times) / HOUR_MS}
          onChange={lastFor}
        />
      </Stack>
    </Stack>
  );
}
