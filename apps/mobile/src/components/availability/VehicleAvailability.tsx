import {
  availabilityRoutes,
  fleetRoutes,
  formatKg,
  loadTypesOf,
  roomOf,
  townLabel,
  type Availability,
  type Vehicle,
} from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuery } from '../../store';
import { Button, Card, Link, Row, Stack, StatusChip, Text } from '../../ui';
import { usePressAction } from '../use-press-action';
import { nextPost } from './next-post';
import { PostFacts } from './PostFacts';
import { choiceName, dayName, today } from './wording';

function OpenPost({ post, vehicle }: { post: Availability; vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const withdraw = usePressAction({
    route: availabilityRoutes.withdraw,
    input: { params: { id: post.id } },
    question: {
      title: t('availability.post.withdrawTitle'),
      message: t('availability.post.withdrawText'),
      confirmLabel: t('availability.post.withdraw'),
      danger: true,
    },
  });
  const date = post.date < today() ? today() : post.date;
  const { freeKg } = roomOf({ ...post, vehicle }, { date });
  const free = t('availability.card.free', { amount: formatKg(freeKg) });
  // A booking takes room on its own days only.
  const varies = freeKg !== roomOf({ ...post, vehicle }, { date: post.dateTo }).freeKg;

  return (
    <Card tone="inset" padding="md" gap="xs" testID={`post-${post.id}`}>
      <Row>
        <Text variant="strong" grow>
          {varies ? `${dayName(date)}: ${free}` : free}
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
          onPress={withdraw.press}
        />
      </Row>
    </Card>
  );
}

/** A vehicle's open posts, and the way to a new one. It holds buttons, so it must not sit in one. */
export function VehicleAvailability({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id } = vehicle;
  const posts = useQuery(availabilityRoutes.ofVehicle, { params: { id } }).data?.items ?? [];
  const lastDrops = useQuery(fleetRoutes.outlook, {}).data?.lastDrops;
  const drop = lastDrops?.find(({ vehicleId }) => vehicleId === id);
  const open = posts
    .filter((post) => post.status === 'open')
    .sort((a, b) => a.date.localeCompare(b.date));
  const { action, params } = nextPost(id, posts, drop);
  const status = posts[0]?.status;
  const news = drop
    ? t('availability.post.unloaded', { town: townLabel(drop) })
    : status && status !== 'open' && t(`availability.post.ended.${status}`);

  return (
    <Stack gap="sm">
      {open.map((post) => (
        <OpenPost key={post.id} post={post} vehicle={vehicle} />
      ))}
      {action !== 'another' && news && <Text variant="caption">{news}</Text>}
      <Button
        compact
        variant={action === 'another' ? 'soft' : 'second'}
        icon={Megaphone}
        label={t(`availability.post.${action}`)}
        testID={`post-availability-${id}`}
        onPress={() => navigation.navigate('PostAvailability', params)}
      />
    </Stack>
  );
}
