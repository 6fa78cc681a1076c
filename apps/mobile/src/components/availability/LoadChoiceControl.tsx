import { loadChoice, type LoadChoice } from '@freight-match/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented } from '../../ui';
import { choiceName } from './wording';

interface LoadChoiceControlProps {
  value: LoadChoice;
  onChange: (value: LoadChoice) => void;
}

/** Komple / Parsiyel / Her ikisi. */
export function LoadChoiceControl(props: LoadChoiceControlProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Segmented
      {...props}
      label={t('availability.loadType')}
      testID="load-choice"
      options={loadChoice.options.map((value) => ({ value, label: choiceName(value) }))}
    />
  );
}
