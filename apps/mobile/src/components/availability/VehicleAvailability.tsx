import {
  availabilityRoutes,
  formatKg,
  loadTypesOf,
  roomOf,
  type Availability,
  type Vehicle,
} from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, useQuery } from '../../store';
import { Button, Card, confirm, Link, Row, Stack, StatusChip, Text } from '../../ui';
import { PostFacts } from './PostFacts';
import { choiceName, today } from './wording';

function OpenPost({ post, vehicle }: { post: Availability; vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const withdraw = useAction(availabilityRoutes.withdraw);
  const date = post.date < today() ? today() : post.date;
  const { freeKg } = roomOf({ ...post, vehicle }, { date });

  async function askAndWithdraw(): Promise<void> {
    const agreed = await confirm({
      title: t('availability.post.withdrawTitle'),
      message: t('availability.post.withdrawText'),
      confirmLabel: t('availability.post.withdraw'),
      danger: true,
    });
    if (agreed) await withdraw.run({ params: { id: post.id } });
  }

  return (
    <Card tone="inset" padding="md" gap="xs" testID={`post-${post.id}`}>
      <Row>
        <Text variant="strong" grow>
          {t('availability.card.free', { amount: formatKg(freeKg) })}
        </Text>
        <StatusChip tone="done" label={t('availability.post.live')} />
      </Row>
      <Text variant="caption">{loadTypesOf(post.loadType).map(choiceName).join(' · ')}</Text>
      <PostFacts post={post} />
      <Row gap="xl">
        <Link
          label={t('common.edit')}
          testID={`edit-post-${post.id}`}
          onPress={() => navigation.navigate('PostAvailability', { id: post.id })}
        />
        <Link
          label={t('availability.post.withdraw')}
          testID={`withdraw-post-${post.id}`}
          color="secondary"
          disabled={withdraw.isBusy}
          onPress={askAndWithdraw}
        />
      </Row>
    </Card>
  );
}

/** A vehicle's open posts, and the way to a new one. It holds buttons, so it must not sit in one. */
export function VehicleAvailability({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const posts = useQuery(availabilityRoutes.ofVehicle, { params: { id: vehicle.id } }).data?.items;
  const open = (posts ?? [])
    .filter((post) => post.status === 'open')
    .sort((a, b) => a.date.localeCompare(b.date));
  const ended = open.length === 0 ? posts?.[0] : undefined;
  const again = ended && ended.status !== 'moved' ? ended : undefined;
  const action = open.length > 0 ? 'another' : again ? 'again' : 'start';

  return (
    <Stack gap="sm">
      {open.map((post) => (
        <OpenPost key={post.id} post={post} vehicle={vehicle} />
      ))}
      {ended && ended.status !== 'open' && (
        <Text variant="caption">{t(`availability.post.ended.${ended.status}`)}</Text>
      )}
      <Button
        compact
        variant={open.length > 0 ? 'soft' : 'second'}
        icon={Megaphone}
        label={t(`availability.post.${action}`)}
        testID={`post-availability-${vehicle.id}`}
        onPress={() =>
          navigation.navigate(
            'PostAvailability',
            again ? { copyOf: again.id } : { vehicleId: vehicle.id },
          )
        }
      />
    </Stack>
  );
}
