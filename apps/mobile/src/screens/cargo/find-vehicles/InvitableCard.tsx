import type { FoundVehicle } from '@freight-match/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { InviteChip } from '../../../components/availability/InviteChip';
import { carrierName } from '../../../components/availability/wording';
import { useOnline } from '../../../store';
import { radius, size, space } from '../../../theme';
import { Button, Tick, Touchable } from '../../../ui';
import { FoundVehicleCard } from './FoundVehicleCard';
import type { Inviting } from './use-inviting';

interface InvitableCardProps {
  found: FoundVehicle;
  inviting: Inviting;
}

export function InvitableCard({ found, inviting }: InvitableCardProps): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const invite = inviting.inviteOf(found);
  const chosen = inviting.chosen.includes(found);
  if (invite) return <FoundVehicleCard found={found} action={<InviteChip invite={invite} />} />;
  return (
    <FoundVehicleCard
      found={found}
      selected={chosen}
      tick={
        <Touchable
          role="checkbox"
          checked={chosen}
          label={`${t('availability.card.select')}: ${carrierName(found.carrier)}`}
          testID={`select-${found.id}`}
          onPress={() => inviting.toggle(found)}
          style={styles.tick}
        >
          <Tick square on={chosen} />
        </Touchable>
      }
      action={
        <Button
          compact
          variant="second"
          label={t('availability.invite.one')}
          testID={`invite-${found.id}`}
          disabled={!online || inviting.isBusy}
          onPress={() => inviting.invite([found])}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // The target reaches into the card's padding, so that the mark lines up with the text above it.
  tick: {
    width: size.touch,
    height: size.touch,
    marginLeft: (size.check - size.touch) / 2,
    marginRight: -space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
