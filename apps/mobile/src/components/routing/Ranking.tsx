import {
  pointText,
  routeOrder,
  routingRoutes,
  type RouteOrder,
  type Vehicle,
} from '@freight-match/core';
import PackageSearch from 'lucide-react-native/icons/package-search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuery } from '../../store';
import { Columns, EmptyState, Loaded, Notice, Segmented, Stack } from '../../ui';
import { RankedLoadCard } from './RankedLoadCard';
import { RoutePlan } from './RoutePlan';
import type { Way } from './use-legs';

interface RankingProps extends Pick<Way, 'from' | 'home'> {
  vehicle: Vehicle;
  /** Another load has been put on the map. */
  onShow: () => void;
}

/** The best loads for a way home, beside the plan of the one that is chosen. */
export function Ranking({ onShow, ...way }: RankingProps): ReactNode {
  const { t } = useTranslation();
  const [order, setOrder] = useState<RouteOrder>('detour');
  const [chosenId, setChosenId] = useState<string>();
  const query = { vehicleId: way.vehicle.id, from: pointText(way.from), order };
  const ranking = useQuery(routingRoutes.smartRoute, { query }, { keepPrevious: true });

  if (ranking.error?.status === 422)
    return <Notice tone="warning" text={ranking.error.message} testID="no-road" />;

  return (
    <Loaded query={ranking}>
      {({ items, directKm }) => {
        const chosen = items.find(({ id }) => id === chosenId) ?? items[0];
        const list = (
          <Stack testID="ranked-loads">
            <Segmented
              label={t('routing.order.label')}
              testID="route-order"
              options={routeOrder.options.map((value) => ({
                value,
                label: t(`routing.order.${value}`),
              }))}
              value={order}
              onChange={(next) => {
                setOrder(next);
                setChosenId(undefined);
              }}
            />
            {items.map((load) => (
              <RankedLoadCard
                key={load.id}
                load={load}
                selected={load === chosen}
                onPress={() => {
                  setChosenId(load.id);
                  onShow();
                }}
              />
            ))}
          </Stack>
        );
        const none = (
          <EmptyState
            filled
            icon={PackageSearch}
            title={t('routing.noLoadsTitle')}
            caption={t('routing.noLoads')}
            testID="no-ranked-loads"
          />
        );
        return (
          <Columns
            first={<RoutePlan {...way} directKm={directKm} load={chosen} />}
            second={chosen ? list : none}
          />
        );
      }}
    </Loaded>
  );
}
