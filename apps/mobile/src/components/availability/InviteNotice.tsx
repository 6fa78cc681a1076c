import { inviteRoutes } from '@freight-match/core';
import Handshake from 'lucide-react-native/icons/handshake';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, useQuery } from '../../store';
import { Link, Notice } from '../../ui';

/** Tells a carrier that they are invited to the load, and tells its owner that they have seen it. */
export function InviteNotice({ loadId }: { loadId: string }): ReactNode {
  const { t } = useTranslation();
  const params = { id: loadId };
  const invites = useQuery(inviteRoutes.list, { params }).data?.items;
  const status = invites?.find((invite) => invite.status !== 'expired')?.status;
  const { run: see } = useAction(inviteRoutes.see, { silent: true });
  const decline = useAction(inviteRoutes.decline);

  useEffect(() => {
    if (status === 'sent') void see({ params: { id: loadId } });
  }, [status, see, loadId]);

  if (status === 'declined')
    return <Notice tone="info" text={t('availability.invite.declined')} testID="invite-declined" />;
  if (status !== 'sent' && status !== 'seen') return null;
  return (
    <Notice
      tone="info"
      icon={Handshake}
      title={t('availability.invite.notice')}
      text={t('availability.invite.noticeText')}
      testID="invite-notice"
    >
      <Link
        icon={X}
        label={t('availability.invite.decline')}
        color="ink"
        testID="decline-invite"
        disabled={decline.isBusy}
        onPress={() => decline.run({ params })}
      />
    </Notice>
  );
}
