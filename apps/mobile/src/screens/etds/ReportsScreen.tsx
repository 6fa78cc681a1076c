import {
  formatMoment,
  formatPlate,
  laneLabel,
  referenceLabel,
  reportRoutes,
  type EtdsReport,
} from '@freight-match/core';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useList } from '../../store';
import { Button, EmptyState, IconButton, List, ListCard, Screen, Text } from '../../ui';
import { ConnectionNotice } from './ConnectionNotice';
import { ReportStatusChip, STATUS_POLL_MS } from './ReportStatusChip';

export function ReportsScreen({ navigation }: ScreenProps<'Reports'>): ReactNode {
  const { t } = useTranslation();
  const reports = useList(
    reportRoutes.list,
    { query: {} },
    { pollMs: useIsFocused() ? STATUS_POLL_MS : 0 },
  );
  return (
    <Screen
      title={t('etds.title')}
      testID="reports-screen"
      scroll={false}
      actions={
        <IconButton
          icon={KeyRound}
          label={t('etds.account.title')}
          testID="open-etds-account"
          onPress={() => navigation.navigate('EtdsAccount')}
        />
      }
      footer={
        <Button
          label={t('etds.report')}
          testID="new-report"
          onPress={() => navigation.navigate('ReportLoad')}
        />
      }
    >
      <List
        query={reports}
        testID="report-list"
        header={<ConnectionNotice />}
        empty={
          <EmptyState icon={FileText} title={t('etds.empty')} caption={t('etds.emptyCaption')} />
        }
        renderItem={(report) => <ReportCard report={report} />}
      />
    </Screen>
  );
}

function ReportCard({ report }: { report: EtdsReport }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { id, payload, status, nextTryAt, error } = report;
  const reference = referenceLabel(report, language);
  const lanes = new Set(payload.loads.map((load) => laneLabel(load.origin, load.destination)));
  return (
    <ListCard
      title={formatPlate(payload.plate)}
      testID={`report-${id}`}
      caption={formatMoment(payload.startsAt, language)}
      route={[...lanes].join(', ')}
      chip={<ReportStatusChip status={status} />}
      onPress={() => navigation.navigate('ReportDetail', { id })}
    >
      {reference && <Text variant="caption">{`${t('etds.reference')}: ${reference}`}</Text>}
      {nextTryAt && (
        <Text variant="caption">
          {t('etds.nextTry', { time: formatMoment(nextTryAt, language) })}
        </Text>
      )}
      {error && (
        <Text variant="caption" color="error">
          {error}
        </Text>
      )}
    </ListCard>
  );
}
