import {
  reportAssistanceRoutes,
  reportRoutes,
  type EtdsReport,
  type ReportInput,
} from '@freight-match/core';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n';
import { useAction } from '../../../store';
import { confirm, toast } from '../../../ui';
import { tripLine } from './summaries';
import type { ReportForm, TypedReport } from './typed-report';

interface Sending {
  send: () => Promise<void>;
  isBusy: boolean;
}

export function useSending(
  form: ReportForm,
  edited: EtdsReport | undefined,
  onSaved: (report: EtdsReport) => void,
): Sending {
  const { t } = useTranslation();
  const language = useLanguage();

  // A folded load has no fields to take an error, and unfolds when one is set under it.
  function showErrors(fields: Record<string, string>): boolean {
    for (const [path, message] of Object.entries(fields))
      if (path.startsWith('loads.'))
        form.setError(path.replace(/\.district$/, '') as Path<TypedReport>, { message });
    return form.showErrors(fields);
  }

  const add = useAction(reportRoutes.save, { form: { showErrors } });
  const edit = useAction(reportRoutes.edit, { form: { showErrors } });
  const duplicates = useAction(reportAssistanceRoutes.duplicates, { silent: true });

  /** Asked afresh, since a quick thumb or a colleague can be ahead of the notice in the form. */
  async function isWanted({ vehicleId, startsAt, endsAt }: ReportInput): Promise<boolean> {
    const found = await duplicates.run({ query: { vehicleId, startsAt, endsAt } });
    const [other] = found.ok ? found.data.items : [];
    if (!other) return true;
    return confirm({
      title: t('reportForm.duplicate.title'),
      message: `${tripLine(other, language)}\n\n${t('reportForm.duplicate.text')}`,
      confirmLabel: t('reportForm.duplicate.sendAnyway'),
      cancelLabel: t('reportForm.duplicate.stay'),
      danger: true,
    });
  }

  const send = form.handleSubmit(
    async (body) => {
      if (!edited && !(await isWanted(body))) return;
      const saved = await (edited
        ? edit.run({ params: { id: edited.id }, body: { ...body, revision: edited.revision } })
        : add.run({ body }));
      if (saved.ok) onSaved(saved.data);
    },
    () => toast.error(t('reportForm.incomplete')),
  );

  return { send: () => send(), isBusy: form.formState.isSubmitting };
}
