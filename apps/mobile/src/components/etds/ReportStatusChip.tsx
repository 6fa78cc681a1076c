import type { ReportStatus } from '@freight-match/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StatusTone } from '../../theme';
import { StatusChip } from '../../ui';

const tones: Record<ReportStatus, StatusTone> = {
  queued: 'waiting',
  sending: 'open',
  accepted: 'done',
  rejected: 'needsFixing',
  failed: 'needsFixing',
  cancelled: 'closed',
};

export function ReportStatusChip({ status }: { status: ReportStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusChip tone={tones[status]} label={t(`etds.status.${status}`)} testID="report-status" />
  );
}
