import { codeListRoutes } from '@freight-match/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListField } from '../../../components/etds-fields';
import { useQuery } from '../../../store';
import { Link, Stack } from '../../../ui';
import type { StepProps } from './step-props';

/** The ministry's kind of goods. There is none to choose until the server has its list. */
export function GoodsKindField({ form: { control } }: Pick<StepProps, 'form'>): ReactNode {
  const { t } = useTranslation();
  const kinds = useQuery(codeListRoutes.goodsKinds, {}).data?.items;
  const { value, onChange } = useController({ control, name: 'goodsKindId' }).field;
  if (!kinds?.length) return null;
  return (
    <Stack gap="none">
      <ListField
        optional
        control={control}
        name="goodsKindId"
        label={t('reportForm.goodsKind')}
        hint={t('etds.goodsKind.hint')}
        testID="load-goods-kind"
        entries={kinds}
      />
      {Boolean(value) && (
        <Link
          label={t('etds.goodsKind.clear')}
          testID="clear-goods-kind"
          onPress={() => onChange(null)}
        />
      )}
    </Stack>
  );
}
