import { codeListRoutes, placeRoutes, provinceNames } from '@freight-match/core';
import type { ReactNode } from 'react';
import { useWatch, type UseFormSetValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField, TextField } from '../../forms';
import { skipToken, useQuery } from '../../store';
import { Grid, Notice } from '../../ui';
import { ListField } from './ListField';
import type { ReportControl, TypedReport } from './typed-report';

interface LoadProps {
  control: ReportControl;
  setValue: UseFormSetValue<TypedReport>;
  at: number;
}

const provinces = provinceNames.map((name, at) => {
  const id = String(at + 1);
  return { id, name: `${name} (${id.padStart(2, '0')})` };
});

export function LoadFields(load: LoadProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <PartyFields {...load} side="sender" />
      <EndFields {...load} end="origin" />
      <PartyFields {...load} side="receiver" />
      <EndFields {...load} end="destination" />
      <GoodsFields {...load} />
      <AmountField
        kind="kg"
        control={load.control}
        name={`loads.${load.at}.weightKg`}
        label={t('etds.form.weight')}
        testID={`load-${load.at}-weight`}
      />
    </>
  );
}

function PartyFields({
  control,
  at,
  side,
}: LoadProps & { side: 'sender' | 'receiver' }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name={`loads.${at}.${side}.name`}
        label={t(`etds.form.${side}.name`)}
        testID={`load-${at}-${side}-name`}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name={`loads.${at}.${side}.taxOrIdNo`}
        label={t(`etds.form.${side}.number`)}
        testID={`load-${at}-${side}-number`}
        keyboardType="number-pad"
      />
    </>
  );
}

function EndFields({
  control,
  setValue,
  at,
  end,
}: LoadProps & { end: 'origin' | 'destination' }): ReactNode {
  const { t } = useTranslation();
  const provinceCode = Number(useWatch({ control, name: `loads.${at}.${end}.provinceCode` }));
  const districts = useQuery(
    placeRoutes.districts,
    provinceCode ? { query: { provinceCode } } : skipToken,
  );
  return (
    <Grid>
      <ListField
        control={control}
        name={`loads.${at}.${end}.provinceCode`}
        label={t(`etds.form.${end}.province`)}
        testID={`load-${at}-${end}-province`}
        entries={provinces}
        onChanged={() => setValue(`loads.${at}.${end}.district`, '')}
      />
      <ListField
        control={control}
        name={`loads.${at}.${end}.district`}
        label={t(`etds.form.${end}.district`)}
        testID={`load-${at}-${end}-district`}
        disabled={!provinceCode}
        query={districts}
        entries={districts.data?.items.map(({ district }) => ({ id: district, name: district }))}
      />
    </Grid>
  );
}

function GoodsFields({ control, setValue, at }: LoadProps): ReactNode {
  const { t } = useTranslation();
  const lists = useQuery(codeListRoutes.all, {});
  const [kindId, dangerous] = useWatch({
    control,
    name: [`loads.${at}.goodsKindId`, `loads.${at}.dangerous`],
  });
  const kinds = lists.data?.goodsKinds;
  const kind = kinds?.find(({ id }) => id === kindId);

  function forgetDetailsOfKind(): void {
    setValue(`loads.${at}.perishableKindId`, '');
    setValue(`loads.${at}.dangerous`, null);
  }

  return (
    <>
      {kinds?.length !== 0 && (
        <ListField
          control={control}
          name={`loads.${at}.goodsKindId`}
          label={t('etds.form.goodsKind')}
          testID={`load-${at}-goods-kind`}
          query={lists}
          entries={kinds}
          onChanged={forgetDetailsOfKind}
        />
      )}
      {kind?.dangerous && !dangerous && <Notice tone="warning" text={t('etds.form.dangerous')} />}
      {kind?.perishable && (
        <ListField
          control={control}
          name={`loads.${at}.perishableKindId`}
          label={t('etds.form.perishableKind')}
          testID={`load-${at}-perishable-kind`}
          entries={lists.data?.perishableKinds}
        />
      )}
      <TextField
        optional={!kind?.needsNote}
        control={control}
        name={`loads.${at}.goodsNote`}
        label={t('etds.form.goodsNote')}
        testID={`load-${at}-goods-note`}
      />
    </>
  );
}
