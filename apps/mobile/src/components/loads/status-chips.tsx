import type { LoadStatus, OfferStatus } from '@freight-match/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StatusTone } from '../../theme';
import { StatusChip } from '../../ui';

const tones: Record<LoadStatus | OfferStatus, StatusTone> = {
  open: 'open',
  assigned: 'waiting',
  cancelled: 'closed',
  expired: 'closed',
  pending: 'waiting',
  accepted: 'done',
  rejected: 'closed',
  withdrawn: 'closed',
};

export function LoadStatusChip({
  status,
  testID,
}: {
  status: LoadStatus;
  testID?: string;
}): ReactNode {
  const { t } = useTranslation();
  return <StatusChip tone={tones[status]} label={t(`loads.status.${status}`)} testID={testID} />;
}

export function OfferStatusChip({
  status,
  testID,
}: {
  status: OfferStatus;
  testID?: string;
}): ReactNode {
  const { t } = useTranslation();
  return <StatusChip tone={tones[status]} label={t(`offers.status.${status}`)} testID={testID} />;
}
