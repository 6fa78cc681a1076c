import {
  formatKg,
  formatWindow,
  inviteRoutes,
  laneLabel,
  vehicleTypeNames,
  type FoundVehicle,
  type InvitableLoad,
  type SearchTerms,
} from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { choiceName } from '../../../components/availability/wording';
import { useLanguage } from '../../../i18n';
import { useQuery } from '../../../store';
import { Button, ChoiceRows, Loaded, Notice, Sheet, Text, type RowOption } from '../../../ui';
import { isSought, soughtFirst } from './likely-load';
import { kindForMost, prefillOf } from './prefill';
import type { Inviting } from './use-inviting';

interface InviteSheetProps {
  vehicles: FoundVehicle[];
  terms: SearchTerms;
  inviting: Inviting;
  onInvited: (loadId: string) => void;
}

/** Asks to which load the vehicles are invited: an open one that they fit, or a new one. */
export function InviteSheet({ vehicles, terms, inviting, onInvited }: InviteSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const availabilityIds = vehicles.map(({ id }) => id);
  const options = useQuery(inviteRoutes.options, { query: { availabilityIds } });
  const [pickedId, pick] = useState<string>();

  const loads = soughtFirst(options.data?.loads ?? [], terms);
  const fitting = loads.filter((load) => load.availabilityIds.length > 0);
  const picked =
    fitting.find((load) => load.id === pickedId) ?? fitting.find((load) => isSought(load, terms));
  const kind = kindForMost(vehicles, terms.weightKg);

  function rowOf(load: InvitableLoad): RowOption<string> {
    const count = load.availabilityIds.length;
    const facts = [
      formatKg(load.weightKg),
      formatWindow(load.pickupFrom, load.pickupTo, language),
      count > 0 && count < vehicles.length && t('availability.invite.fitsSome', { count }),
    ];
    return {
      value: load.id,
      label: laneLabel(load.origin, load.destination),
      caption: facts.filter(Boolean).join(' · '),
      reason: count === 0 ? t('availability.invite.unfit') : undefined,
    };
  }

  async function send(load: InvitableLoad): Promise<void> {
    if (!(await inviting.send(load.id, load.availabilityIds))) return;
    inviting.stopAsking();
    onInvited(load.id);
  }

  function postNewLoad(): void {
    inviting.stopAsking();
    inviting.clear();
    navigation.navigate('PostLoad', {
      prefill: prefillOf(terms, kind),
      inviteAvailabilityIds: availabilityIds,
    });
  }

  return (
    <Sheet
      open
      title={t('availability.invite.chooseLoad')}
      testID="invite-sheet"
      onClose={inviting.stopAsking}
      footer={
        options.data && (
          <>
            {picked && (
              <Button
                needsConnection
                label={t('availability.invite.many', { count: picked.availabilityIds.length })}
                testID="send-invites"
                busy={inviting.isBusy}
                onPress={() => send(picked)}
              />
            )}
            <Button
              variant={picked ? 'second' : 'main'}
              label={t('availability.invite.newLoad')}
              testID="post-and-invite"
              onPress={postNewLoad}
            />
            <Text variant="small" align="center">
              {t('availability.invite.allowance', options.data.allowance)}
            </Text>
          </>
        )
      }
    >
      <Loaded query={options}>
        {() => (
          <>
            {loads.length === 0 ? (
              <Text>{t('availability.invite.noLoads')}</Text>
            ) : (
              <ChoiceRows
                label={t('availability.find.fromLoad')}
                testID="invite-load"
                options={loads.map(rowOf)}
                value={picked?.id}
                onChange={pick}
              />
            )}
            {!picked && kind && kind.takers < vehicles.length && (
              <Notice
                tone="info"
                testID="mixed-choice"
                text={t('availability.invite.mixed', {
                  kind: `${vehicleTypeNames[kind.vehicleType][language]} · ${choiceName(kind.loadType)}`,
                  count: kind.takers,
                })}
              />
            )}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
