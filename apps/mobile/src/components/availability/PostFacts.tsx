import { formatKm, townLabel, type FoundVehicle } from '@freight-match/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Row, Stack, Text, type Glyph } from '../../ui';
import { Age } from './Age';
import { dayName, daysName, destinationsName, today } from './wording';

type Post = Pick<
  FoundVehicle,
  | 'postedAt'
  | 'provinceCode'
  | 'district'
  | 'radiusKm'
  | 'date'
  | 'dateTo'
  | 'fullDays'
  | 'destinationProvinceCodes'
>;

function Fact({ icon, text }: { icon: Glyph; text: string }): ReactNode {
  return (
    <Row gap="tight" style={{ maxWidth: '100%' }}>
      <Icon icon={icon} size="inline" color="secondary" />
      <Text lines={2}>{text}</Text>
    </Row>
  );
}

/** Where, when and which way, and how old the post is. */
export function PostFacts({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const area = t('availability.area', { town: townLabel(post), radius: formatKm(post.radiusKm) });
  const days = post.fullDays
    ?.filter((day) => day >= today())
    .map(dayName)
    .join(', ');
  return (
    <Stack gap="xs">
      <Fact icon={MapPin} text={area} />
      <Fact icon={Signpost} text={destinationsName(post.destinationProvinceCodes)} />
      <Row justify="between" wrap gap="xs">
        <Fact icon={CalendarDays} text={daysName(post)} />
        <Age since={post.postedAt} />
      </Row>
      {days ? <Fact icon={CalendarX} text={t('availability.card.fullOn', { days })} /> : null}
    </Stack>
  );
}
