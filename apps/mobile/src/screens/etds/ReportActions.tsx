import {
  codeListRoutes,
  reportAllows,
  reportCancellation,
  reportRoutes,
  type EtdsReport,
} from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, useForm } from '../../forms';
import { useAction, useQuery } from '../../store';
import { Button, ChoiceRows, confirm, Sheet, Stack } from '../../ui';

/** The ways to get an unfinished report filed. */
export function SendActions({ report }: { report: EtdsReport }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resend = useAction(reportRoutes.resend);
  const byHand = useAction(reportRoutes.fileByHand);
  const params = { id: report.id };

  async function fileByHand(): Promise<void> {
    const agreed = await confirm({
      title: t('etds.detail.byHandTitle'),
      message: t('etds.detail.byHandMessage'),
      confirmLabel: t('etds.detail.byHand'),
    });
    if (agreed) await byHand.run({ params });
  }

  if (!reportAllows(report, 'resend')) return null;
  return (
    <Stack gap="sm">
      {reportAllows(report, 'edit') && (
        <Button
          variant={report.status === 'rejected' ? 'main' : 'soft'}
          label={t('etds.detail.editAndResend')}
          testID="edit-report"
          onPress={() => navigation.navigate('ReportLoad', params)}
        />
      )}
      {!report.blockedBy && (
        <Button
          needsConnection
          variant="soft"
          label={t('etds.detail.resend')}
          testID="resend-report"
          busy={resend.isBusy}
          onPress={() => resend.run({ params })}
        />
      )}
      {reportAllows(report, 'fileByHand') && (
        <Button
          needsConnection
          variant="soft"
          label={t('etds.detail.byHand')}
          testID="file-by-hand"
          busy={byHand.isBusy}
          onPress={fileByHand}
        />
      )}
    </Stack>
  );
}

export function OtherActions({ report }: { report: EtdsReport }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id } = report;
  return (
    <Stack gap="sm">
      {report.status === 'accepted' && reportAllows(report, 'edit') && (
        <Button
          variant="soft"
          label={t('etds.form.edit')}
          testID="correct-report"
          onPress={() => navigation.navigate('ReportLoad', { id })}
        />
      )}
      <Button
        variant="soft"
        label={t('etds.detail.copy')}
        testID="copy-report"
        onPress={() => navigation.navigate('ReportLoad', { copyOf: id })}
      />
      {reportAllows(report, 'cancel') && <Cancellation id={id} />}
    </Stack>
  );
}

function Cancellation({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const reasons = useQuery(codeListRoutes.all, {}).data?.cancelReasons ?? [];
  const form = useForm(reportCancellation, { reason: '' });
  const cancel = useAction(reportRoutes.cancel, { form });
  const submit = form.handleSubmit(async ({ reasonCode, reason }) => {
    const body = { reasonCode, reason: reason === '' ? undefined : reason };
    if ((await cancel.run({ params: { id }, body })).ok) setOpen(false);
  });

  return (
    <>
      <Button
        variant="danger"
        label={t('etds.detail.cancel')}
        testID="cancel-report"
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={isOpen}
        title={t('etds.detail.cancelReason')}
        testID="cancel-report-sheet"
        onClose={() => setOpen(false)}
        footer={
          <Button
            needsConnection
            variant="danger"
            label={t('etds.detail.cancel')}
            testID="confirm-cancel-report"
            busy={cancel.isBusy}
            onPress={submit}
          />
        }
      >
        {reasons.length > 0 && (
          <Controller
            control={form.control}
            name="reasonCode"
            render={({ field: { value, onChange } }) => (
              <ChoiceRows
                label={t('etds.detail.cancelReason')}
                testID="cancel-reason"
                options={reasons.map((reason) => ({ value: reason.id, label: reason.name }))}
                value={value ?? reasons[0]?.id}
                onChange={onChange}
              />
            )}
          />
        )}
        <TextField
          optional
          control={form.control}
          name="reason"
          label={t('etds.detail.cancelNote')}
          testID="cancel-note"
        />
      </Sheet>
    </>
  );
}
