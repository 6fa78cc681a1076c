import { dayOf } from '@freight-match/core';
import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNearDays } from '../../../components/loads/use-near-days';
import { AmountField } from '../../../forms';
import { ChipGroup, DateTimeField, Grid, Labelled, useLayout } from '../../../ui';
import { windowOn } from './draft';
import type { StepProps } from './step-props';

const edges = [
  { name: 'pickupFrom', edge: 'from' },
  { name: 'pickupTo', edge: 'to' },
] as const;

export function SizeStep({ form }: StepProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const days = useNearDays();
  const columns = useLayout().roomy ? 2 : 1;
  const [from, to] = useWatch({ control, name: ['pickupFrom', 'pickupTo'] });

  function chooseDay(day: string): void {
    const window = windowOn(day, Date.now());
    for (const { name } of edges) form.setValue(name, window[name], { shouldDirty: true });
  }

  return (
    <>
      <Grid columns={columns} gap="lg">
        <AmountField
          kind="kg"
          control={control}
          name="weightKg"
          label={t('loads.facts.weight')}
          testID="load-weight"
        />
        <AmountField
          optional
          kind="m3"
          control={control}
          name="volumeM3"
          label={t('loads.facts.volume')}
          testID="load-volume"
        />
      </Grid>
      <Labelled label={t('loads.post.size.day')} testID="pickup-day">
        <ChipGroup
          label={t('loads.post.size.day')}
          testID="pickup-day"
          options={days}
          value={from && to && dayOf(from) === dayOf(to) ? dayOf(from) : null}
          onChange={chooseDay}
        />
      </Labelled>
      <Grid columns={columns} gap="lg">
        {edges.map(({ name, edge }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field: { value, onChange }, fieldState }) => (
              <DateTimeField
                label={t(`loads.post.size.${edge}`)}
                testID={`pickup-${edge}`}
                error={fieldState.error?.message}
                value={value}
                onChange={onChange}
              />
            )}
          />
        ))}
      </Grid>
    </>
  );
}
