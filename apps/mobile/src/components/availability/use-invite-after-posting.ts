import { inviteRoutes } from '@freight-match/core';
import { useTranslation } from 'react-i18next';
import { client } from '../../api/client';
import { failureOf } from '../../api/failure';
import { useRefresh } from '../../store';
import { toast } from '../../ui';

/**
 * Invites the vehicles that were chosen before a load was posted. The form may have changed the
 * load, so those that no longer fit are left out. It tells the outcome itself, and never rejects.
 */
export function useInviteAfterPosting(): (loadId: string, chosen: string[]) => Promise<void> {
  const { t } = useTranslation();
  const refresh = useRefresh();

  return async (loadId, chosen) => {
    try {
      const { loads } = await client.call(inviteRoutes.options, {
        query: { availabilityIds: chosen },
      });
      const availabilityIds = loads.find((load) => load.id === loadId)?.availabilityIds ?? [];
      const count = chosen.length - availabilityIds.length;
      const text = count > 0 ? t('availability.invite.skipped', { count }) : undefined;
      if (availabilityIds.length === 0) {
        toast.error(t('availability.invite.failed'), { text });
        return;
      }
      await client.call(inviteRoutes.send, { params: { id: loadId }, body: { availabilityIds } });
      refresh('invites');
      toast.success(t('availability.invite.sent', { count: availabilityIds.length }), { text });
    } catch (error) {
      toast.error(t('availability.invite.failed'), { text: failureOf(error).message });
    }
  };
}
