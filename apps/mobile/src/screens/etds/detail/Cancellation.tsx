import {
  codeListRoutes,
  MAX_REPORT_NOTE_LENGTH,
  reportAllows,
  reportCancellation,
  reportRoutes,
  type EtdsReport,
} from '@freight-match/core';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, useForm } from '../../../forms';
import { useAction, useQuery } from '../../../store';
import { Button, ChoiceRows, Labelled, Sheet, Text } from '../../../ui';

export function Cancellation({ report }: { report: EtdsReport }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  if (!reportAllows(report, 'cancel')) return null;
  return (
    <>
      <Button
        variant="danger"
        label={t('etds.cancel.label')}
        testID="cancel-report"
        onPress={() => setOpen(true)}
      />
      {isOpen && <ReasonSheet id={report.id} onClose={() => setOpen(false)} />}
    </>
  );
}

function ReasonSheet({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const reasons = useQuery(codeListRoutes.all, {}).data?.cancelReasons ?? [];
  const form = useForm(reportCancellation, { reason: '' });
  const code = useController({ control: form.control, name: 'reasonCode' }).field;
  const chosen = reasons.find((reason) => reason.id === code.value) ?? reasons[0];
  const cancel = useAction(reportRoutes.cancel, { form });
  const submit = form.handleSubmit(async ({ reason }) => {
    const body = { reasonCode: chosen?.id, reason: reason || chosen?.name };
    if ((await cancel.run({ params: { id }, body })).ok) onClose();
  });
  const named = { label: t('etds.cancel.reason'), testID: 'cancel-reason' };

  return (
    <Sheet
      open
      title={t('etds.cancel.title')}
      testID="cancel-report-sheet"
      onClose={onClose}
      footer={
        <Button
          needsConnection
          variant="danger"
          label={t('etds.cancel.label')}
          testID="confirm-cancel-report"
          busy={cancel.isBusy}
          onPress={submit}
        />
      }
    >
      <Text color="secondary">{t('etds.cancel.message')}</Text>
      {chosen && (
        <Labelled {...named}>
          <ChoiceRows
            {...named}
            options={reasons.map((reason) => ({ value: reason.id, label: reason.name }))}
            value={chosen.id}
            onChange={code.onChange}
          />
        </Labelled>
      )}
      <TextField
        optional
        control={form.control}
        name="reason"
        label={t('etds.cancel.note')}
        testID="cancel-note"
        maxLength={MAX_REPORT_NOTE_LENGTH}
      />
    </Sheet>
  );
}
