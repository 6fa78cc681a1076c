import { formatMoment, type EtdsReport } from '@freight-match/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n';
import { Link, Notice } from '../../../ui';
import type { Opening } from './opening';

type Press = () => unknown;

/** Where the edited report stands with the ministry. */
export function StatusNotice({ report }: { report: EtdsReport }): ReactNode {
  const { t } = useTranslation();
  if (report.status === 'rejected' && report.error)
    return (
      <Notice
        tone="danger"
        title={t('reportForm.rejected')}
        text={report.error}
        testID="report-rejection"
      />
    );
  return report.reference !== null && <Notice text={t('reportForm.correcting')} />;
}

/** Why the form is not empty. */
export function OpeningNotice(props: { opening: Opening; onDiscard: Press }): ReactNode {
  const { opening, onDiscard } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  if (opening.from === 'copy')
    return <Notice text={t('reportForm.repeat.copied')} testID="report-copied" />;
  if (opening.from !== 'draft') return null;
  const time = formatMoment(opening.savedAt, language);
  return (
    <Notice text={t('reportForm.draft.restored', { time })} testID="report-draft">
      <Link
        color="ink"
        label={t('reportForm.draft.discard')}
        testID="discard-draft"
        onPress={onDiscard}
      />
    </Notice>
  );
}

export function OtherDraftNotice({ onResume }: { onResume: Press }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" text={t('reportForm.draft.other')}>
      <Link label={t('reportForm.draft.resume')} testID="resume-draft" onPress={onResume} />
    </Notice>
  );
}

export function OutdatedNotice({ onReload }: { onReload: Press }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" text={t('reportForm.outdated')} testID="report-outdated">
      <Link label={t('reportForm.loadLatest')} testID="load-latest" onPress={onReload} />
    </Notice>
  );
}
