import { codeListRoutes, MAX_REPORT_NOTE_LENGTH } from '@freight-match/core';
import type { ReactNode } from 'react';
import {
  useController,
  useWatch,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../forms';
import { useQuery } from '../../store';
import { Card } from '../../ui';
import { ListField } from './ListField';

interface GoodsFieldsProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  /** Where the form keeps the fields of `typedGoods`, such as `loads.0.`, if not at its top. */
  prefix?: string;
  testID: string;
}

/** The kind of goods, and whatever else the ministry asks about that kind. */
export function GoodsFields<Input extends FieldValues, Output>({
  control,
  prefix = '',
  testID,
}: GoodsFieldsProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const lists = useQuery(codeListRoutes.all, {});
  const path = (name: string): Path<Input> => (prefix + name) as Path<Input>;
  const kindId: unknown = useWatch({ control, name: path('goodsKindId') });
  const perishable = useController({ control, name: path('perishableKindId') }).field;
  const unId = useController({ control, name: path('dangerous.unId') }).field;
  const mode = useController({ control, name: path('dangerous.carriageMode') }).field;
  const exemption = useController({ control, name: path('dangerous.exemption') }).field;
  const { goodsKinds, perishableKinds, carriageModes, exemptions } = lists.data ?? {};
  const kind = goodsKinds?.find(({ id }) => id === kindId);
  const hasNoList = goodsKinds?.length === 0;

  function forgetDetailsOfKind(): void {
    for (const detail of [perishable, unId, mode, exemption]) detail.onChange('');
  }

  return (
    <>
      {!hasNoList && (
        <ListField
          control={control}
          name={path('goodsKindId')}
          label={t('reportForm.goodsKind')}
          testID={`${testID}-goods-kind`}
          query={lists}
          entries={goodsKinds}
          onChanged={forgetDetailsOfKind}
        />
      )}
      {kind?.perishable && (
        <ListField
          control={control}
          name={path('perishableKindId')}
          label={t('reportForm.perishableKind')}
          testID={`${testID}-perishable-kind`}
          entries={perishableKinds}
        />
      )}
      {(kind?.dangerous || Boolean(unId.value)) && (
        <Card tone="inset" padding="md">
          <TextField
            control={control}
            name={path('dangerous.unId')}
            label={t('reportForm.dangerous.unId')}
            hint={t('reportForm.dangerous.unIdHint')}
            testID={`${testID}-un-id`}
            keyboardType="number-pad"
          />
          <ListField
            control={control}
            name={path('dangerous.carriageMode')}
            label={t('reportForm.dangerous.carriageMode')}
            testID={`${testID}-carriage-mode`}
            query={lists}
            entries={carriageModes}
          />
          <ListField
            optional
            control={control}
            name={path('dangerous.exemption')}
            label={t('reportForm.dangerous.exemption')}
            testID={`${testID}-exemption`}
            query={lists}
            entries={exemptions}
          />
        </Card>
      )}
      <TextField
        optional={!kind?.needsNote}
        control={control}
        name={path('goodsNote')}
        label={t('reportForm.goodsNote')}
        hint={hasNoList ? t('reportForm.noKinds') : undefined}
        testID={`${testID}-goods-note`}
        maxLength={MAX_REPORT_NOTE_LENGTH}
      />
    </>
  );
}
