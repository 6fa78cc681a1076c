import { reportAssistanceRoutes } from '@freight-match/core';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useQuery } from '../../store';
import { KnownFields, type KnownProps } from './KnownFields';

export function DriverFields<Input extends FieldValues, Output>({
  second = false,
  ...fields
}: KnownProps<Input, Output> & { second?: boolean }): ReactNode {
  const { t } = useTranslation();
  const drivers = useQuery(reportAssistanceRoutes.remembered, {}).data?.drivers ?? [];
  const driver = second ? 'secondDriver' : 'driver';
  return (
    <KnownFields
      {...fields}
      kind="driver"
      labels={{
        name: t(`reportForm.${driver}Name`),
        number: t(`reportForm.${driver}IdNo`),
        list: t('reportForm.knownDrivers'),
      }}
      known={drivers.map(({ idNo, name }) => ({ name: name ?? '', number: idNo }))}
    />
  );
}
