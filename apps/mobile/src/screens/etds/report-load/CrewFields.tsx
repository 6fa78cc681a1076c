import {
  driverIdNo,
  formatPlate,
  type EtdsReport,
  type UsualCrew,
  type Vehicle,
} from '@freight-match/core';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  CheckedField,
  crewToType,
  DriverFields,
  ListField,
  type TypedCrew,
} from '../../../components/etds-fields';
import { vehicleSummary } from '../../../components/vehicles/look';
import { useLanguage } from '../../../i18n';
import { Link, Section } from '../../../ui';
import { Advice } from './Advice';
import type { ReportForm } from './typed-report';

function fill(form: ReportForm, crew: Partial<TypedCrew>): void {
  for (const [name, text] of Object.entries(crew))
    form.setValue(name as keyof TypedCrew, text, { shouldValidate: form.formState.isSubmitted });
}

interface VehicleFieldProps {
  form: ReportForm;
  vehicles: readonly Vehicle[];
  crews: readonly UsualCrew[];
  edited: EtdsReport | undefined;
}

export function VehicleField({ form, vehicles, crews, edited }: VehicleFieldProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const vehicleId = useWatch({ control: form.control, name: 'vehicleId' });
  const isOwn = (id: string): boolean => vehicles.some((vehicle) => vehicle.id === id);
  const crewOf = (id: string): UsualCrew | undefined => crews.find((crew) => crew.vehicleId === id);
  const reported = edited?.payload;
  const entries = [
    ...vehicles.map((vehicle) => ({
      id: vehicle.id,
      name: formatPlate(vehicle.plate),
      caption: vehicleSummary(vehicle, language),
    })),
    // A report can still be corrected after its vehicle has been sold.
    ...(reported && !isOwn(reported.vehicleId)
      ? [{ id: reported.vehicleId, name: formatPlate(reported.plate) }]
      : []),
  ];

  /** The usual crew follows its vehicle, but never replaces a driver whom the user chose. */
  function bringCrew(chosenId: string): void {
    const driver = form.getValues('driverIdNo');
    const usual = crewOf(chosenId);
    if (driver ? driver === crewOf(vehicleId)?.driverIdNo : usual) fill(form, crewToType(usual));
  }

  return (
    <>
      <ListField
        control={form.control}
        name="vehicleId"
        label={t('reportForm.vehicle')}
        testID="report-vehicle"
        entries={entries}
        onChanged={bringCrew}
      />
      {isOwn(vehicleId) && <Advice about={{ vehicleId }} testID="vehicle-advice" />}
    </>
  );
}

export function CrewFields({ form }: { form: ReportForm }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const [first, second] = useWatch({ control, name: ['driverIdNo', 'secondDriverIdNo'] });
  const [hasSecond, setHasSecond] = useState(false);
  if (second && !hasSecond) setHasSecond(true);

  function removeSecond(): void {
    fill(form, { secondDriverIdNo: '', secondDriverName: '' });
    setHasSecond(false);
  }

  return (
    <Section title={t('reportForm.crew')}>
      <DriverFields
        control={control}
        names={{ name: 'driverName', number: 'driverIdNo' }}
        testID="report-driver"
        except={second}
      />
      <DriverAdvice typed={first} testID="driver-advice" />
      {hasSecond && (
        <DriverFields
          second
          control={control}
          names={{ name: 'secondDriverName', number: 'secondDriverIdNo' }}
          testID="report-second-driver"
          except={first}
        />
      )}
      <DriverAdvice typed={second} testID="second-driver-advice" />
      <Link
        icon={hasSecond ? X : Plus}
        label={t(hasSecond ? 'reportForm.removeSecondDriver' : 'reportForm.addSecondDriver')}
        testID="toggle-second-driver"
        onPress={hasSecond ? removeSecond : () => setHasSecond(true)}
      />
      <CheckedField
        optional
        kind="plate"
        control={control}
        name="trailerPlate"
        label={t('reportForm.trailerPlate')}
        testID="report-trailer"
      />
    </Section>
  );
}

function DriverAdvice({ typed, testID }: { typed: string; testID: string }): ReactNode {
  const { data } = driverIdNo.safeParse(typed);
  return data !== undefined && <Advice about={{ driverIdNo: data }} testID={testID} />;
}
