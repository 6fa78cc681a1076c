import {
  dayOf,
  reportRoutes,
  reportSheetRoutes,
  sheetFormat,
  type SheetFormat,
} from '@freight-match/core';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDownload } from '../../../platform/files';
import { useQuery } from '../../../store';
import { Button, ChoiceRows, DateField, Link, Notice, Stack, Text } from '../../../ui';

export interface ExportChoice {
  format: SheetFormat;
  q?: string;
  status?: string;
  vehicleId?: string;
  from?: string;
  to?: string;
}

const icons = { xlsx: FileSpreadsheet, csv: FileText };

interface ExportFormProps {
  choice: ExportChoice;
  onChange: (choice: ExportChoice) => void;
}

export function ExportForm({ choice, onChange }: ExportFormProps): ReactNode {
  const { t } = useTranslation();
  const { format, from, to, ...fromList } = choice;
  return (
    <>
      <Text color="secondary">{t('sheets.export.contents')}</Text>
      {Object.values(fromList).some(Boolean) && (
        <Notice text={t('sheets.export.filtered')} testID="export-filtered">
          <Link
            color="ink"
            label={t('sheets.export.unfilter')}
            testID="export-unfilter"
            onPress={() => onChange({ format, from, to })}
          />
        </Notice>
      )}
      <Stack>
        <DateField
          label={t('sheets.export.from')}
          testID="export-from"
          value={from}
          max={to}
          onChange={(day) => onChange({ ...choice, from: day })}
        />
        <DateField
          label={t('sheets.export.to')}
          hint={t('sheets.export.datesHint')}
          testID="export-to"
          value={to}
          min={from}
          onChange={(day) => onChange({ ...choice, to: day })}
        />
        {Boolean(from || to) && (
          <Link
            label={t('sheets.export.undate')}
            testID="export-undate"
            onPress={() => onChange({ format, ...fromList })}
          />
        )}
      </Stack>
      <ChoiceRows
        label={t('sheets.export.format')}
        testID="export-format"
        options={sheetFormat.options.map((value) => ({
          value,
          icon: icons[value],
          label: t(`sheets.export.formats.${value}`),
          caption: t(`sheets.export.formatCaptions.${value}`),
        }))}
        value={format}
        onChange={(chosen) => onChange({ ...choice, format: chosen })}
      />
    </>
  );
}

export function ExportButton({ choice }: { choice: ExportChoice }): ReactNode {
  const { t } = useTranslation();
  const { format, ...filter } = choice;
  const sample = useQuery(reportRoutes.list, { query: { ...filter, limit: 1 } });
  const download = useDownload(reportSheetRoutes.export);
  return (
    <Button
      icon={Download}
      label={t('sheets.export.action')}
      testID="export-sheet"
      busy={download.isBusy}
      reason={sample.data?.items.length === 0 ? t('sheets.export.nothing') : undefined}
      onPress={() => download.run({ query: choice }, `u-etds-${dayOf(Date.now())}.${format}`)}
      needsConnection
    />
  );
}
