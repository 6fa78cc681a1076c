import { day, formatPlate, reportStatus, type ReportFilter } from '@freight-match/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useVehicles } from '../../../components/vehicles/use-vehicles';
import { Button, ChipGroup, DateField, Labelled, Link, MultiChips, Sheet } from '../../../ui';

const ANY_VEHICLE = 'any';

interface FilterSheetProps {
  filter: ReportFilter;
  onChange: (filter: ReportFilter) => void;
  onClose: () => void;
}

export function FilterSheet({ filter, onChange, onClose }: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const vehicles = useVehicles().items;
  const set = (change: ReportFilter): void => onChange({ ...filter, ...change });
  const ofStatus = { label: t('etds.account.state'), testID: 'filter-status' };
  const ofVehicle = { label: t('reportForm.vehicle'), testID: 'filter-vehicle' };
  return (
    <Sheet
      open
      title={t('etds.list.filters')}
      testID="report-filters"
      onClose={onClose}
      footer={
        <>
          <Button label={t('etds.list.show')} testID="show-reports" onPress={onClose} />
          <Link
            align="center"
            label={t('etds.list.reset')}
            testID="reset-filters"
            onPress={() => onChange({})}
          />
        </>
      }
    >
      <Labelled {...ofStatus}>
        <MultiChips
          {...ofStatus}
          options={reportStatus.options.map((value) => ({
            value,
            label: t(`etds.status.${value}`),
          }))}
          value={filter.status ?? []}
          onChange={(status) => set({ status })}
        />
      </Labelled>
      {(['from', 'to'] as const).map((end) => (
        <DateField
          key={end}
          label={t(`etds.list.${end}`)}
          testID={`filter-${end}`}
          value={filter[end]}
          onChange={(chosen) => set({ [end]: day.safeParse(chosen).data })}
        />
      ))}
      {vehicles.length > 1 && (
        <Labelled {...ofVehicle}>
          <ChipGroup
            {...ofVehicle}
            options={[
              { value: ANY_VEHICLE, label: t('etds.list.view.all') },
              ...vehicles.map(({ id, plate }) => ({ value: id, label: formatPlate(plate) })),
            ]}
            value={filter.vehicleId ?? ANY_VEHICLE}
            onChange={(id) => set({ vehicleId: id === ANY_VEHICLE ? undefined : id })}
          />
        </Labelled>
      )}
    </Sheet>
  );
}
