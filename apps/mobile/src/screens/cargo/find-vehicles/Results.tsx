import {
  vehicleOrder,
  type FitCount,
  type FoundVehicle,
  type SearchTerms,
  type VehicleOrder,
  type VehicleResults,
} from '@freight-match/core';
import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { fitCountName } from '../../../components/availability/wording';
import type { List as Paged } from '../../../store';
import { size } from '../../../theme';
import { Button, ChipGroup, EmptyState, Link, List, Row, Stack, Text } from '../../../ui';
import { InvitableCard } from './InvitableCard';
import { NearMisses } from './NearMisses';
import { prefillOf } from './prefill';
import type { Inviting } from './use-inviting';

/** `terms` is left out when the search is for a load, which already watches for vehicles. */
export function NothingFits({ terms }: { terms?: SearchTerms }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      filled
      icon={SearchX}
      title={t('availability.find.none')}
      caption={t(terms ? 'availability.find.noneCaption' : 'availability.find.noneForLoad')}
      testID="no-vehicle-fits"
    >
      {terms && (
        <Button
          label={t('availability.find.postLoad')}
          testID="post-load-from-search"
          onPress={() => navigation.navigate('PostLoad', { prefill: prefillOf(terms) })}
        />
      )}
    </EmptyState>
  );
}

interface ResultsProps {
  results: Paged<FoundVehicle, VehicleResults>;
  /** How many fit in all, where that is known before the last page. */
  total: FitCount | undefined;
  onAdjust: (change: Partial<SearchTerms>) => void;
  order: VehicleOrder;
  onOrder: (order: VehicleOrder) => void;
  inviting: Inviting;
  header: ReactNode;
  empty: ReactNode;
}

export function Results(props: ResultsProps): ReactNode {
  const { results, total, onAdjust, order, onOrder, inviting, header, empty } = props;
  const { t } = useTranslation();
  const count = results.items.length;
  return (
    <List
      testID="vehicle-results"
      query={results}
      renderItem={(found) => <InvitableCard found={found} inviting={inviting} />}
      empty={empty}
      header={
        <>
          {header}
          {count > 0 && (
            <Stack gap="none">
              <Row style={{ minHeight: size.touch }}>
                <Text variant="section" heading={2} testID="vehicle-count" aria-live="polite" grow>
                  {fitCountName(
                    total && total.count > count ? total : { count, more: results.hasMore },
                  )}
                </Text>
                {count > 1 && inviting.chooseAll && (
                  <Link
                    label={t('availability.invite.all')}
                    testID="choose-all"
                    onPress={inviting.chooseAll}
                  />
                )}
              </Row>
              {count > 1 && (
                <ChipGroup
                  label={t('availability.find.order')}
                  testID="vehicle-order"
                  options={vehicleOrder.options.map((value) => ({
                    value,
                    label: t(`availability.find.orders.${value}`),
                  }))}
                  value={order}
                  onChange={onOrder}
                />
              )}
            </Stack>
          )}
        </>
      }
      footer={<NearMisses misses={results.firstPage?.nearMisses ?? []} onAdjust={onAdjust} />}
    />
  );
}
