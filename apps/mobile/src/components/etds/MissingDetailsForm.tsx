import { codeListRoutes, shipmentReportRoutes, type ShipmentReport } from '@freight-match/core';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useForm, useLeaveGuard } from '../../forms';
import { skipToken, useAction, useQuery } from '../../store';
import { Button, Checkbox } from '../../ui';
import { CheckedField, DriverFields, GoodsFields, PartyFields } from '../etds-fields';
import { detailsToType, lacksGoods, typedDetails } from './missing-details';

/** Asks for just what a shipment's report lacks, which may be nothing, and files it. */
export function MissingDetailsForm(props: {
  shipmentId: string;
  state: ShipmentReport;
}): ReactNode {
  const { shipmentId: id, state } = props;
  const { missing, draft, lookalike } = state;
  // Beside a lookalike, this form shows only once the carrier has said that it is another load.
  const sameAsLoadId = lookalike ? null : undefined;
  const { t } = useTranslation();
  const lists = useQuery(codeListRoutes.all, lacksGoods(missing) ? {} : skipToken).data;
  const form = useForm(typedDetails(missing, lists?.goodsKinds ?? []), detailsToType(state));
  const { control } = form;
  const filing = useAction(shipmentReportRoutes.file, { form });
  useLeaveGuard(form.formState.isDirty);

  return (
    <>
      {missing.includes('driverIdNo') && (
        <>
          <DriverFields
            control={control}
            names={{ name: 'driverName', number: 'driverIdNo' }}
            testID="missing-driver"
          />
          <CheckedField
            optional
            kind="plate"
            control={control}
            name="trailerPlate"
            label={t('reportForm.trailerPlate')}
            testID="missing-trailer"
          />
          <Controller
            control={control}
            name="rememberCrew"
            render={({ field: { value, onChange } }) => (
              <Checkbox
                label={t('etds.shipment.rememberCrew')}
                testID="remember-crew"
                value={value}
                onChange={onChange}
              />
            )}
          />
        </>
      )}
      {missing.includes('receiverName') ? (
        <PartyFields
          side="receiver"
          control={control}
          names={{ name: 'receiverName', number: 'receiverTaxOrIdNo' }}
          testID="missing-receiver"
        />
      ) : (
        missing.includes('receiverTaxOrIdNo') && (
          <CheckedField
            kind="party"
            control={control}
            name="receiverTaxOrIdNo"
            label={`${t('reportForm.receiver.number')} (${draft.receiver.name})`}
            testID="missing-receiver-number"
          />
        )
      )}
      {lacksGoods(missing) && <GoodsFields control={control} testID="missing" />}
      <Button
        needsConnection
        label={t('etds.shipment.file')}
        testID="report-shipment"
        busy={filing.isBusy}
        onPress={form.handleSubmit((body) =>
          filing.run({ params: { id }, body: { ...body, sameAsLoadId } }),
        )}
      />
    </>
  );
}
