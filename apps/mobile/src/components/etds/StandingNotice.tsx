import { formatMoment, type EtdsReport } from '@freight-match/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n';
import { noticeTones } from '../../theme';
import { Notice, Text } from '../../ui';
import { AccountLink } from './ConnectionNotice';
import { standingOf, standingTones } from './standing';

/** Says in plain words whether the trip is filed and, if it is not, why and what to do. */
export function StandingNotice({ report }: { report: EtdsReport }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { error, blockedBy, nextTryAt } = report;
  const standing = standingOf(report);
  const tone = standingTones[standing];
  const style = { color: noticeTones[tone].text };
  return (
    <Notice
      tone={tone}
      title={t(`etds.standing.${standing}.title`)}
      text={blockedBy ? t(`etds.blocked.${blockedBy}`) : t(`etds.standing.${standing}.text`)}
      testID="report-standing"
    >
      {error && (
        <Text selectable variant="label" style={style} testID="report-error">
          {error}
        </Text>
      )}
      {error && nextTryAt && (
        <Text variant="caption" style={style} testID="report-next-try">
          {t('etds.nextTry', { time: formatMoment(nextTryAt, language) })}
        </Text>
      )}
      {blockedBy && <AccountLink block={blockedBy} />}
    </Notice>
  );
}
