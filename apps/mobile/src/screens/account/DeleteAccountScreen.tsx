import { ERASED_WITHIN_DAYS, fold, profileRoutes, reportRoutes } from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnfiledNotice } from '../../components/etds/UnfiledNotice';
import { skipToken, useAction, useList, useUser } from '../../store';
import { endSession } from '../../store/session-tasks';
import { useAppDispatch } from '../../store/state';
import { Button, Card, Field, Link, Notice, Screen, toast } from '../../ui';
import { FailureNotice } from './fields';
import { Paragraph } from './Paragraph';

const days = ERASED_WITHIN_DAYS;

function ExportOffer(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice title={t('sheets.deletion.title')} text={t('sheets.deletion.text')}>
      <Link
        color="ink"
        label={t('sheets.deletion.action')}
        testID="export-reports"
        onPress={() => navigation.navigate('ReportSheets', { mode: 'export' })}
      />
    </Notice>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState('');
  const deletion = useAction(profileRoutes.requestDeletion, { silent: true });
  const isCarrier = useUser().role === 'carrier';
  const reports = useList(reportRoutes.list, isCarrier ? {} : skipToken);
  const mayHaveReports = reports.items.length > 0 || reports.error !== undefined;
  const word = t('accounts.deletion.word');

  async function deleteAccount(): Promise<void> {
    if (!(await deletion.run({})).ok) return;
    await dispatch(endSession());
    toast.success(t('accounts.deletion.done'), { text: t('accounts.deletion.doneText', { days }) });
  }

  return (
    <Screen testID="deletion-screen" title={t('accounts.deletion.title')}>
      <Card gap="lg">
        <Paragraph title={t('accounts.deletion.atOnce')} text={t('accounts.deletion.atOnceText')} />
        <Paragraph
          title={t('accounts.deletion.later', { days })}
          text={t('accounts.deletion.laterText')}
        />
        <Paragraph title={t('accounts.deletion.kept')} text={t('accounts.deletion.keptText')} />
      </Card>
      {isCarrier && <UnfiledNotice />}
      {mayHaveReports && <ExportOffer />}
      <Notice
        tone="danger"
        title={t('accounts.deletion.finalTitle')}
        text={t('accounts.deletion.finalText')}
      />
      <Field
        label={t('accounts.deletion.confirm', { word })}
        testID="deletion-word"
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FailureNotice error={deletion.error} />
      <Button
        variant="danger"
        label={t('accounts.deletion.action')}
        testID="delete-account"
        disabled={reports.isLoading || fold(typed.trim()) !== fold(word)}
        busy={deletion.isBusy}
        onPress={deleteAccount}
        needsConnection
      />
    </Screen>
  );
}
