import { formatMoment, type EtdsReport, type FilingOutcome } from '@freight-match/core';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Save from 'lucide-react-native/icons/save';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n';
import type { Tint } from '../../../theme';
import { Card, IconTile, Row, Stack, Text, type Glyph } from '../../../ui';

interface Mark {
  icon: Glyph;
  tint: Tint;
}

const marks: Record<FilingOutcome, Mark> = {
  accepted: { icon: Check, tint: 'success' },
  rejected: { icon: X, tint: 'action' },
  account: { icon: KeyRound, tint: 'action' },
  not_filed: { icon: CloudOff, tint: 'accent' },
  unknown: { icon: CloudOff, tint: 'accent' },
};

export function Timeline({ report }: { report: EtdsReport }): ReactNode {
  const { t } = useTranslation();
  const { source, createdAt, timeline, nextTryAt, error } = report;
  return (
    <Card testID="report-attempts">
      <Text variant="overline" heading={2}>
        {t('etds.timeline.title')}
      </Text>
      <Entry icon={Save} tint="neutral" title={t(`etds.timeline.${source}`)} at={createdAt} />
      {timeline.map(({ at, purpose, outcome, message, code }, index) => (
        <Entry
          key={index}
          {...marks[outcome]}
          title={`${t(`etds.purpose.${purpose}`)} ${t(`etds.outcome.${outcome}`)}`}
          at={at}
          words={[message, code && t('etds.timeline.code', { code })].filter(Boolean).join(' · ')}
        />
      ))}
      {error && nextTryAt && (
        <Entry icon={Clock} tint="neutral" title={t('etds.timeline.next')} at={nextTryAt} />
      )}
    </Card>
  );
}

function Entry(props: Mark & { title: string; at: string; words?: string }): ReactNode {
  const { icon, tint, title, at, words } = props;
  const language = useLanguage();
  return (
    <Row gap="md" align={words ? 'start' : 'center'}>
      <IconTile icon={icon} tint={tint} scale="small" />
      <Stack gap="hair" grow>
        <Row wrap justify="between" align="baseline" style={{ rowGap: 0 }}>
          <Text variant="strong">{title}</Text>
          <Text variant="caption">{formatMoment(at, language)}</Text>
        </Row>
        {Boolean(words) && <Text variant="caption">{words}</Text>}
      </Stack>
    </Row>
  );
}
