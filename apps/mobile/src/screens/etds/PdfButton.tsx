import { reportPdfName, reportRoutes, type EtdsReport } from '@freight-match/core';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDownload } from '../../platform/files';
import { Button } from '../../ui';

export function PdfButton({ report }: { report: EtdsReport }): ReactNode {
  const { t } = useTranslation();
  const pdf = useDownload(reportRoutes.pdf);
  return (
    <Button
      compact
      needsConnection
      variant="soft"
      icon={FileDown}
      label={t('etds.pdf')}
      testID={`pdf-${report.id}`}
      busy={pdf.isBusy}
      onPress={() => pdf.run({ params: { id: report.id } }, reportPdfName(report))}
    />
  );
}
