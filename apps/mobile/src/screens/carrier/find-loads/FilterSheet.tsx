import { day, formatKm, loadType, loadTypeNames } from '@freight-match/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNearDays } from '../../../components/loads/use-near-days';
import { vehicleTypeOptions } from '../../../components/vehicles/look';
import { useLanguage } from '../../../i18n';
import { Button, ChipGroup, DateField, Labelled, Link, Sheet, type ChoiceProps } from '../../../ui';
import { noFilters, radiusChoices, WHOLE_COUNTRY, type Filters } from './filters';

interface FilterSheetProps {
  filters: Filters;
  /** Without a place to search around there is no radius to choose. */
  hasCentre: boolean;
  onChange: (filters: Filters) => void;
  onClose: () => void;
}

export function FilterSheet({
  filters,
  hasCentre,
  onChange,
  onClose,
}: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const days = useNearDays();
  const set = (change: Partial<Filters>): void => onChange({ ...filters, ...change });
  return (
    <Sheet
      open
      title={t('loads.find.filters')}
      testID="load-filters"
      onClose={onClose}
      footer={
        <>
          <Button label={t('loads.find.show')} testID="show-loads" onPress={onClose} />
          <Link
            align="center"
            label={t('loads.find.reset')}
            testID="reset-filters"
            onPress={() => onChange(noFilters)}
          />
        </>
      }
    >
      {hasCentre && (
        <Labelled label={t('loads.find.radius')} testID="filter-radius">
          <ChipGroup
            label={t('loads.find.radius')}
            testID="filter-radius"
            options={radiusChoices.map((value) => ({
              value,
              label: value === WHOLE_COUNTRY ? t('loads.find.wholeCountry') : formatKm(value),
            }))}
            value={filters.radius}
            onChange={(radius) => set({ radius })}
          />
        </Labelled>
      )}
      <OneOrAny
        label={t('vehicles.type')}
        testID="filter-vehicle"
        options={vehicleTypeOptions(language)}
        value={filters.vehicleType}
        onChange={(vehicleType) => set({ vehicleType })}
      />
      <OneOrAny
        label={t('loads.facts.loadType')}
        testID="filter-load-type"
        options={loadType.options.map((value) => ({
          value,
          label: loadTypeNames[value][language],
        }))}
        value={filters.loadType}
        onChange={(type) => set({ loadType: type })}
      />
      <OneOrAny
        label={t('loads.find.date')}
        testID="filter-day"
        options={days}
        value={filters.date}
        onChange={(date) => set({ date })}
      />
      <DateField
        label={t('loads.find.otherDate')}
        testID="filter-date"
        min={days[0]?.value}
        value={filters.date}
        onChange={(date) => set({ date: day.safeParse(date).data })}
      />
    </Sheet>
  );
}

interface OneOrAnyProps<Value> extends Omit<ChoiceProps<Value>, 'onChange'> {
  onChange: (value: Value | undefined) => void;
}

function OneOrAny<Value extends string>({
  options,
  value,
  onChange,
  ...named
}: OneOrAnyProps<Value>): ReactNode {
  const { t } = useTranslation();
  return (
    <Labelled {...named}>
      <ChipGroup<string>
        {...named}
        options={[{ value: 'any', label: t('loads.find.any') }, ...options]}
        value={value ?? 'any'}
        onChange={(chosen) => onChange(options.find((option) => option.value === chosen)?.value)}
      />
    </Labelled>
  );
}
