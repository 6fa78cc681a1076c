import {
  inviteRoutes,
  MAX_INVITES_AT_ONCE,
  MAX_PAGE_SIZE,
  type FoundVehicle,
  type Invite,
} from '@freight-match/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { skipToken, useAction, useQuery } from '../../../store';
import { toast } from '../../../ui';

export interface Inviting {
  /** The ticked vehicles among those in the results. */
  chosen: FoundVehicle[];
  toggle: (found: FoundVehicle) => void;
  /** Undefined when nothing is left to tick. */
  chooseAll: (() => void) | undefined;
  clear: () => void;
  /** The standing invite of a vehicle to the load that is being searched for. */
  inviteOf: (found: FoundVehicle) => Invite | undefined;
  /** Sends at once when the search is for a load, and otherwise asks for which. */
  invite: (vehicles: FoundVehicle[]) => void;
  /** The vehicles that wait for that answer. */
  asking: FoundVehicle[] | undefined;
  stopAsking: () => void;
  send: (loadId: string, availabilityIds: string[]) => Promise<boolean>;
  isBusy: boolean;
}

export function useInviting(results: FoundVehicle[], loadId: string | undefined): Inviting {
  const { t } = useTranslation();
  const [ticked, setTicked] = useState<string[]>([]);
  const [asking, setAsking] = useState<FoundVehicle[]>();
  const sending = useAction(inviteRoutes.send);
  const invites = useQuery(
    inviteRoutes.list,
    loadId ? { params: { id: loadId }, query: { limit: MAX_PAGE_SIZE } } : skipToken,
  );

  async function send(id: string, availabilityIds: string[]): Promise<boolean> {
    const sent = await sending.run({ params: { id }, body: { availabilityIds } });
    if (!sent.ok) return false;
    toast.success(t('availability.invite.sent', { count: sent.data.items.length }));
    setTicked((ids) => ids.filter((each) => !availabilityIds.includes(each)));
    return true;
  }

  const inviteOf: Inviting['inviteOf'] = ({ vehicleId }) =>
    invites.data?.items.find((each) => each.vehicleId === vehicleId && each.status !== 'expired');
  const uninvited = results.filter((found) => !inviteOf(found));
  const chosen = uninvited.filter(({ id }) => ticked.includes(id));
  const choose = (vehicles: FoundVehicle[]): void =>
    setTicked(vehicles.slice(0, MAX_INVITES_AT_ONCE).map(({ id }) => id));

  return {
    chosen,
    toggle: (found) =>
      choose(
        chosen.includes(found) ? chosen.filter((other) => other !== found) : [...chosen, found],
      ),
    chooseAll: uninvited.length > chosen.length ? () => choose(uninvited) : undefined,
    clear: () => choose([]),
    inviteOf,
    invite(vehicles) {
      const ids = vehicles.map(({ id }) => id);
      if (loadId) void send(loadId, ids);
      else setAsking(vehicles);
    },
    asking,
    stopAsking: () => setAsking(undefined),
    send,
    isBusy: sending.isBusy,
  };
}
