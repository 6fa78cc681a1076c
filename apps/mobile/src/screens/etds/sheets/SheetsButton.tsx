import type { ReportFilter } from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../ui';

/** Opens import and export. An export starts from the filter that the list has. */
export function SheetsButton({ filter }: { filter: ReportFilter }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chosen = Object.entries({ ...filter, status: filter.status?.join() }).filter(
    ([, value]) => value,
  );
  return (
    <IconButton
      icon={FileSpreadsheet}
      label={t('sheets.open')}
      testID="open-sheets"
      onPress={() => navigation.navigate('ReportSheets', Object.fromEntries(chosen))}
    />
  );
}
