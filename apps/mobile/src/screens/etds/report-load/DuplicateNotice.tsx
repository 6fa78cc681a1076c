import { reportAllows, reportAssistanceRoutes, type EtdsReport } from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n';
import { skipToken, useQuery } from '../../../store';
import { Link, Notice, Row, Text } from '../../../ui';
import { tripLine } from './summaries';
import { lengthOf } from './trip-times';
import type { ReportForm } from './typed-report';

interface DuplicateNoticeProps {
  form: ReportForm;
  exceptId: string | undefined;
  /** Takes the typed loads to the other report. */
  onAddTo: ((report: EtdsReport) => unknown) | undefined;
}

export function DuplicateNotice({ form, exceptId, onAddTo }: DuplicateNoticeProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const [vehicleId, startsAt, endsAt] = useWatch({
    control: form.control,
    name: ['vehicleId', 'startsAt', 'endsAt'],
  });
  const query = { vehicleId, startsAt, endsAt, exceptId };
  const canAsk = vehicleId && lengthOf(query) > 0;
  const found = useQuery(reportAssistanceRoutes.duplicates, canAsk ? { query } : skipToken);
  const other = found.data?.items[0];
  if (!other) return null;
  return (
    <Notice
      tone="warning"
      title={t('reportForm.duplicate.title')}
      text={t('reportForm.duplicate.text')}
      testID="report-duplicate"
    >
      <Text variant="label">{tripLine(other, language)}</Text>
      <Row wrap gap="lg" style={{ rowGap: 0 }}>
        {onAddTo && reportAllows(other, 'edit') && (
          <Link
            label={t('reportForm.duplicate.addTo')}
            testID="add-to-duplicate"
            onPress={() => onAddTo(other)}
          />
        )}
        <Link
          label={t('reportForm.duplicate.open')}
          testID="open-duplicate"
          onPress={() => navigation.navigate('ReportDetail', { id: other.id })}
        />
      </Row>
    </Notice>
  );
}
