import { formatKm, type VehicleType } from '@freight-match/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { vehicleBodyOptions, vehicleTypeOptions } from '../../../components/vehicles/look';
import { AmountField } from '../../../forms';
import { useLanguage } from '../../../i18n';
import { Button, ChipGroup, Link, MultiChips, Sheet, Stack, Text } from '../../../ui';
import { noFilters, type SearchForm } from './search-form';

const DISTANCES_KM = [25, 50, 100, 200];

function Group({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Stack gap="xs">
      <Text variant="overline">{title}</Text>
      {children}
    </Stack>
  );
}

interface FilterSheetProps {
  search: SearchForm;
  onClose: () => void;
}

export function FilterSheet({ search, onClose }: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { form, draft, change } = search;
  const any = { value: 'any', label: t('availability.filters.any') } as const;
  return (
    <Sheet
      open
      title={t('availability.filters.title')}
      testID="vehicle-filters"
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('availability.filters.apply')}
            testID="apply-filters"
            onPress={onClose}
          />
          <Link
            label={t('availability.filters.reset')}
            testID="reset-filters"
            align="center"
            onPress={() => change(noFilters)}
          />
        </>
      }
    >
      <Group title={t('availability.filters.vehicleType')}>
        <ChipGroup<VehicleType | 'any'>
          label={t('availability.filters.vehicleType')}
          testID="filter-type"
          options={[any, ...vehicleTypeOptions(language)]}
          value={draft.vehicleType ?? 'any'}
          onChange={(type) => change({ vehicleType: type === 'any' ? null : type })}
        />
      </Group>
      <Group title={t('availability.filters.bodies')}>
        <MultiChips
          label={t('availability.filters.bodies')}
          testID="filter-body"
          options={vehicleBodyOptions(language)}
          value={draft.bodies}
          onChange={(bodies) => change({ bodies })}
        />
      </Group>
      <Group title={t('availability.filters.distance')}>
        <ChipGroup<number | 'any'>
          label={t('availability.filters.distance')}
          testID="filter-distance"
          options={[any, ...DISTANCES_KM.map((value) => ({ value, label: formatKm(value) }))]}
          value={draft.maxDistanceKm ?? 'any'}
          onChange={(km) => change({ maxDistanceKm: km === 'any' ? null : km })}
        />
      </Group>
      <AmountField
        kind="m3"
        optional
        control={form.control}
        name="volumeM3"
        label={t('availability.filters.volume')}
        testID="filter-volume"
      />
    </Sheet>
  );
}
