import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { vehicleBodyOptions, vehicleTypeOptions } from '../../../components/vehicles/look';
import { useLanguage } from '../../../i18n';
import { ChoiceRows, Labelled, MultiChips, Notice } from '../../../ui';
import type { StepProps } from './step-props';

export function VehicleStep({ form: { control } }: StepProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <>
      <Controller
        control={control}
        name="vehicleType"
        render={({ field: { value, onChange }, fieldState }) => (
          <>
            {fieldState.invalid && (
              <Notice
                tone="danger"
                text={t('loads.post.vehicle.missing')}
                testID="load-vehicle-error"
              />
            )}
            <ChoiceRows
              label={t('loads.facts.vehicle')}
              testID="load-vehicle"
              options={vehicleTypeOptions(language).map((option) => ({
                ...option,
                caption: t(`vehicles.examples.${option.value}`),
              }))}
              value={value}
              onChange={onChange}
            />
          </>
        )}
      />
      <Controller
        control={control}
        name="bodies"
        render={({ field: { value = [], onChange } }) => (
          <Labelled
            optional
            label={t('vehicles.body')}
            hint={t('loads.post.vehicle.bodiesHint')}
            testID="load-bodies"
          >
            <MultiChips
              label={t('vehicles.body')}
              testID="load-bodies"
              options={vehicleBodyOptions(language)}
              value={value}
              onChange={onChange}
            />
          </Labelled>
        )}
      />
    </>
  );
}
