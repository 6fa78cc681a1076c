import { reportAssistanceRoutes, type ReportedEnd } from '@freight-match/core';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useQuery } from '../../store';
import { KnownFields, type KnownProps } from './KnownFields';

interface PartyFieldsProps<Input extends FieldValues, Output> extends KnownProps<Input, Output> {
  side: 'sender' | 'receiver';
  /** `place` is where goods were last loaded or unloaded for the customer. */
  onChosen?: (customer: { place: ReportedEnd }) => void;
}

export function PartyFields<Input extends FieldValues, Output>({
  side,
  ...fields
}: PartyFieldsProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const customers = useQuery(reportAssistanceRoutes.remembered, {}).data?.customers ?? [];
  return (
    <KnownFields
      {...fields}
      kind="party"
      labels={{
        name: t(`reportForm.${side}.name`),
        number: t(`reportForm.${side}.number`),
        list: t('reportForm.knownCustomers'),
      }}
      known={customers.map((customer) => ({ ...customer, number: customer.taxOrIdNo }))}
    />
  );
}
