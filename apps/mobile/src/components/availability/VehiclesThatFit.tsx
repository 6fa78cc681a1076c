import { inviteRoutes, vehicleSearchRoutes, type FitCount, type Load } from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { skipToken, useList, useQuery } from '../../store';
import { IconTile, Link, ListCard, Menu, MenuItem, Stack } from '../../ui';
import { InviteChip } from './InviteChip';
import { carrierName, fitCountName, kindName } from './wording';

function FitCard({ loadId, fit }: { loadId: string; fit: FitCount | undefined }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard
      testID="vehicles-that-fit"
      leading={<IconTile icon={Truck} tint={fit?.count ? 'action' : 'neutral'} />}
      title={fit ? fitCountName(fit) : t('availability.fit.counting')}
      caption={t(fit?.count === 0 ? 'availability.fit.noneCaption' : 'availability.fit.caption')}
      onPress={() => navigation.navigate('VehicleSearch', { loadId })}
    />
  );
}

/** For the owner of an open load: how many vehicles fit it, and what has become of the invites. */
export function VehiclesThatFit({ load }: { load: Pick<Load, 'id' | 'status'> }): ReactNode {
  const { t } = useTranslation();
  const input = load.status === 'open' ? { params: { id: load.id } } : skipToken;
  const fit = useQuery(vehicleSearchRoutes.countForLoad, input);
  const invites = useList(inviteRoutes.list, input);
  if (load.status !== 'open') return null;

  return (
    <Stack gap="lg">
      <FitCard loadId={load.id} fit={fit.data} />
      {invites.items.length > 0 && (
        <Menu title={t('availability.invite.list')}>
          {invites.items.map((invite) => (
            <MenuItem
              key={invite.id}
              label={carrierName(invite.carrier)}
              caption={`${kindName(invite.vehicle)} · ${invite.vehicle.plate}`}
              testID={`invite-${invite.id}`}
              trailing={<InviteChip invite={invite} />}
            />
          ))}
        </Menu>
      )}
      {invites.hasMore && (
        <Link
          label={t('availability.invite.more')}
          testID="more-invites"
          onPress={invites.loadMore}
        />
      )}
    </Stack>
  );
}
