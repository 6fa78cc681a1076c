import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/types';
import { Screen, Segmented } from '../../../ui';
import { ExportButton, ExportForm, type ExportChoice } from './Export';
import { ImportButton, ImportPane } from './Import';
import { useImport } from './use-import';

const modes = ['import', 'export'] as const;

export function SheetsScreen({ navigation, route }: ScreenProps<'ReportSheets'>): ReactNode {
  const { t } = useTranslation();
  const { mode: asked, ...filter } = route.params ?? {};
  const [mode, setMode] = useState<(typeof modes)[number]>(asked === 'export' ? asked : 'import');
  const [choice, setChoice] = useState<ExportChoice>({ ...filter, format: 'xlsx' });
  const importing = useImport(() => navigation.popTo('Reports'));

  return (
    <Screen
      title={t('sheets.title')}
      testID="sheets-screen"
      footer={
        mode === 'import' ? (
          <ImportButton importing={importing} />
        ) : (
          <ExportButton choice={choice} />
        )
      }
    >
      <Segmented
        label={t('sheets.open')}
        testID="sheets-mode"
        options={modes.map((value) => ({ value, label: t(`sheets.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'import' ? (
        <ImportPane importing={importing} />
      ) : (
        <ExportForm choice={choice} onChange={setChoice} />
      )}
    </Screen>
  );
}
