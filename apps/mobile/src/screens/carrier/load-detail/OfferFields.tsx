import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlacePicker } from '../../../components/PlacePicker';
import { NoVehicles } from '../../../components/vehicles/NoVehicles';
import { AmountField, TextField } from '../../../forms';
import { ChoiceRows, Pending, Section, Text } from '../../../ui';
import type { Offering } from './use-offering';

export function OfferFields({ offering }: { offering: Offering }): ReactNode {
  const { form, vehicles, rows, chosen, choose, start, setStart } = offering;
  const { t } = useTranslation();
  if (!vehicles.firstPage) return <Pending query={vehicles} />;
  if (!chosen) return <NoVehicles filled />;
  return (
    <Section title={t('offers.make')} testID="offer-form">
      <ChoiceRows
        label={t('offers.vehicle')}
        testID="offer-vehicle"
        options={rows}
        value={chosen.reason ? null : chosen.value}
        onChange={choose}
      />
      {!chosen.reason && (
        <>
          <AmountField
            kind="try"
            control={form.control}
            name="priceTry"
            label={t('offers.price')}
            testID="offer-price"
          />
          <TextField
            optional
            multiline
            control={form.control}
            name="note"
            label={t('offers.note')}
            placeholder={t('offers.noteExample')}
            testID="offer-note"
          />
          <PlacePicker
            optional
            label={t('offers.from')}
            hint={t('offers.fromHint')}
            testID="offer-from"
            value={start}
            onChange={setStart}
          />
          <Text variant="small">{t('loads.detail.addressLater')}</Text>
        </>
      )}
    </Section>
  );
}
