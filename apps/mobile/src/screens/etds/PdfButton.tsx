import { reportPdfName, reportRoutes, type EtdsReport } from '@freight-match/core';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDownload } from '../../platform/files';
import { useOnline } from '../../store';
import { Button } from '../../ui';

/** `brief` leaves room for the reference beside it, on a card of the list. */
export function PdfButton({ report, brief }: { report: EtdsReport; brief?: boolean }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const pdf = useDownload(reportRoutes.pdf);
  return (
    <Button
      compact
      needsConnection={!brief}
      disabled={!online}
      variant="soft"
      icon={FileDown}
      label={brief ? 'PDF' : t('etds.pdf')}
      testID={`pdf-${report.id}`}
      busy={pdf.isBusy}
      onPress={() => pdf.run({ params: { id: report.id } }, reportPdfName(report))}
    />
  );
}
