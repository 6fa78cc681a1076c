import { loadType, loadTypeNames } from '@freight-match/core';
import Boxes from 'lucide-react-native/icons/boxes';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '../../../components/photos/PhotoField';
import { TextField } from '../../../forms';
import { useText } from '../../../i18n';
import { ChoiceTiles } from '../../../ui';
import { GoodsKindField } from './GoodsKindField';
import type { StepProps } from './step-props';

const icons = { full: Boxes, partial: Package };

export function CargoStep({ form, upload }: StepProps): ReactNode {
  const { control } = form;
  const { t } = useTranslation();
  const text = useText();
  return (
    <>
      <Controller
        control={control}
        name="loadType"
        render={({ field: { value, onChange } }) => (
          <ChoiceTiles
            columns={2}
            label={t('loads.facts.loadType')}
            testID="load-type"
            options={loadType.options.map((type) => ({
              value: type,
              label: text(loadTypeNames[type]),
              caption: t(`loads.post.cargo.${type}`),
              icon: icons[type],
            }))}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <TextField
        multiline
        control={control}
        name="description"
        label={t('loads.post.cargo.description')}
        placeholder={t('loads.post.cargo.example')}
        testID="load-description"
      />
      <GoodsKindField form={form} />
      <Controller
        control={control}
        name="photoUrls"
        render={({ field: { value = [], onChange }, fieldState }) => (
          <PhotoField
            urls={value}
            upload={upload}
            error={fieldState.error?.message}
            onRemove={(url) => onChange(value.filter((other) => other !== url))}
          />
        )}
      />
    </>
  );
}
