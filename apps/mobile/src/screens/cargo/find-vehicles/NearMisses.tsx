import type { NearVehicle, SearchTerms } from '@freight-match/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '../../../theme';
import { Link, Section, Stack } from '../../../ui';
import { FoundVehicleCard } from './FoundVehicleCard';

interface NearMissesProps {
  misses: NearVehicle[];
  onAdjust: (change: Partial<SearchTerms>) => void;
}

/** Changes the search so that the vehicle fits. Only its carrier can widen a circle. */
function Adjust({
  miss,
  onAdjust,
}: Omit<NearMissesProps, 'misses'> & { miss: NearVehicle }): ReactNode {
  const { t } = useTranslation();
  const { reason } = miss.shortfall;
  if (reason === 'outside') return null;
  const changes = {
    later: { date: miss.date },
    earlier: { date: miss.dateTo },
    short: { weightKg: miss.freeCapacityKg },
    far: { maxDistanceKm: undefined },
  };
  return (
    <Link
      label={t(`availability.adjust.${reason}`)}
      testID={`adjust-for-${miss.id}`}
      onPress={() => onAdjust(changes[reason])}
    />
  );
}

export function NearMisses({ misses, onAdjust }: NearMissesProps): ReactNode {
  const { t } = useTranslation();
  if (misses.length === 0) return null;
  return (
    <Stack style={{ paddingTop: space.lg }}>
      <Section title={t('availability.find.nearMisses')} testID="near-misses">
        {misses.map((miss) => (
          <FoundVehicleCard
            key={miss.id}
            found={miss}
            action={<Adjust miss={miss} onAdjust={onAdjust} />}
          />
        ))}
      </Section>
    </Stack>
  );
}
