import { addDays, DAY_MS, daySpan, MAX_POST_DAYS } from '@freight-match/core';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { today } from '../../../components/availability/wording';
import { ChipGroup, DateField, Grid, Stack, useLayout } from '../../../ui';
import type { Draft, Stated } from './draft';

const LENGTHS = [1, 3, 7, MAX_POST_DAYS];

export function DaysField({ control }: { control: Control<Draft, unknown, Stated> }): ReactNode {
  const { t } = useTranslation();
  const { narrow } = useLayout();
  const first = useController({ control, name: 'date' });
  const last = useController({ control, name: 'dateTo' });
  const date = first.field.value || today();
  const length = (daySpan(last.field.value || date).until - daySpan(date).from) / DAY_MS;

  function moveTo(next: string): void {
    first.field.onChange(next);
    if (next) last.field.onChange(addDays(next, Math.min(Math.max(length, 1), MAX_POST_DAYS) - 1));
  }

  return (
    <Stack gap="xs">
      <Grid columns={narrow ? 1 : 2} gap="sm">
        <DateField
          label={t('availability.post.firstDay')}
          testID="post-date"
          min={today()}
          value={first.field.value}
          error={first.fieldState.error?.message}
          onChange={moveTo}
        />
        <DateField
          label={t('availability.post.lastDay')}
          testID="post-date-to"
          min={date}
          max={addDays(date, MAX_POST_DAYS - 1)}
          value={last.field.value}
          error={last.fieldState.error?.message}
          onChange={last.field.onChange}
        />
      </Grid>
      <ChipGroup
        label={t('availability.post.length')}
        testID="post-days"
        options={LENGTHS.map((count) => ({
          value: count,
          label: t('availability.post.days', { count }),
        }))}
        value={length}
        onChange={(count) => last.field.onChange(addDays(date, count - 1))}
      />
    </Stack>
  );
}
