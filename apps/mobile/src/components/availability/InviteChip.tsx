import type { Invite, InviteStatus } from '@freight-match/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StatusTone } from '../../theme';
import { StatusChip } from '../../ui';

const tones: Record<InviteStatus, StatusTone> = {
  sent: 'open',
  seen: 'waiting',
  offered: 'done',
  declined: 'closed',
  expired: 'closed',
};

export function InviteChip({ invite }: { invite: Invite }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusChip
      tone={tones[invite.status]}
      label={t(`availability.invite.status.${invite.status}`)}
      testID={`invite-status-${invite.vehicleId}`}
    />
  );
}
