import {
  formatNumber,
  MAX_SHEET_MEGABYTES,
  MAX_SHEET_ROWS,
  reportSheetRoutes,
  sheetFormat,
  type SheetFormat,
} from '@freight-match/core';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Rows3 from 'lucide-react-native/icons/rows-3';
import Upload from 'lucide-react-native/icons/upload';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionNotice } from '../../../components/etds/ConnectionNotice';
import { useDownload } from '../../../platform/files';
import {
  Button,
  Card,
  IconButton,
  IconTile,
  Link,
  Notice,
  Row,
  Spinner,
  Stack,
  Text,
} from '../../../ui';
import { Preview } from './Preview';
import { counted, type Importing } from './use-import';

export function ImportButton({ importing }: { importing: Importing }): ReactNode {
  const { t } = useTranslation();
  const count = importing.preview?.counts.new ?? 0;
  return count > 0 ? (
    <Button
      label={t('sheets.send', counted(count))}
      testID="import-trips"
      busy={importing.isSending}
      onPress={importing.send}
      needsConnection
    />
  ) : (
    <Button
      icon={Upload}
      label={t(importing.file ? 'sheets.chooseAgain' : 'sheets.choose')}
      testID="choose-sheet"
      onPress={importing.choose}
      needsConnection
    />
  );
}

export function ImportPane({ importing }: { importing: Importing }): ReactNode {
  const { t } = useTranslation();
  const { file, preview, problem } = importing;
  if (!file) return <Guide />;
  return (
    <>
      <Card>
        <Row gap="md">
          <IconTile icon={FileSpreadsheet} tint="success" />
          <Stack gap="none" grow>
            <Text variant="cardTitle" lines={2} testID="sheet-name">
              {file.name}
            </Text>
            {!preview && !problem && <Text variant="caption">{t('sheets.reading')}</Text>}
          </Stack>
          {!preview && !problem && <Spinner inline />}
          {preview && preview.counts.new > 0 && (
            <IconButton
              icon={Upload}
              label={t('sheets.chooseAgain')}
              testID="choose-sheet"
              disabled={importing.isSending}
              onPress={importing.choose}
            />
          )}
        </Row>
      </Card>
      {problem && (
        <>
          <Notice
            tone="danger"
            title={t('sheets.unread')}
            text={problem.message}
            testID="sheet-problem"
          >
            {problem.retry && (
              <Link color="ink" label={t('common.retry')} testID="retry" onPress={problem.retry} />
            )}
          </Notice>
          <Guide />
        </>
      )}
      {preview && (
        <>
          <ConnectionNotice />
          <Preview preview={preview} onWorksheet={importing.chooseWorksheet} />
        </>
      )}
    </>
  );
}

function Guide(): ReactNode {
  const { t } = useTranslation();
  const limits = { rows: formatNumber(MAX_SHEET_ROWS), megabytes: MAX_SHEET_MEGABYTES };
  return (
    <>
      <Card gap="xl">
        <Step icon={Download} name="template">
          <Row gap="lg" wrap>
            {sheetFormat.options.map((format) => (
              <TemplateLink key={format} format={format} />
            ))}
          </Row>
        </Step>
        <Step icon={Rows3} name="fill" />
        <Step icon={ListChecks} name="check" />
      </Card>
      <Text variant="caption" align="center">
        {t('sheets.guide.limits', limits)}
      </Text>
    </>
  );
}

interface StepProps {
  icon: ComponentProps<typeof IconTile>['icon'];
  name: 'template' | 'fill' | 'check';
  children?: ReactNode;
}

function Step({ icon, name, children }: StepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="md" align="start">
      <IconTile icon={icon} />
      <Stack gap="xs" grow>
        <Text variant="cardTitle">{t(`sheets.guide.${name}`)}</Text>
        <Text color="secondary">{t(`sheets.guide.${name}Text`)}</Text>
        {children}
      </Stack>
    </Row>
  );
}

function TemplateLink({ format }: { format: SheetFormat }): ReactNode {
  const { t } = useTranslation();
  const template = useDownload(reportSheetRoutes.template);
  return (
    <Link
      label={t(`sheets.guide.download.${format}`)}
      testID={`download-template-${format}`}
      disabled={template.isBusy}
      onPress={() => template.run({ query: { format } }, `${t('sheets.guide.fileName')}.${format}`)}
    />
  );
}
