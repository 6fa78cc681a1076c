import { DEFAULT_PAGE_SIZE, formatNumber } from '@freight-match/core';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import {
  Button,
  ChipGroup,
  EmptyState,
  List,
  MapSheet,
  Search,
  Stack,
  useLayout,
} from '../../../ui';
import { FleetCard } from './FleetCard';
import type { FleetRow, FleetView } from './use-fleet-view';

interface FleetListProps {
  view: FleetView;
}

const filters = ['all', 'fresh', 'ageing', 'silent'] as const;

function Filters({ view }: FleetListProps): ReactNode {
  const { wide } = useLayout();
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Search
        label={t('shipments.fleet.search')}
        testID="fleet-search"
        value={view.search}
        onChangeText={view.setSearch}
      />
      {/* A mouse cannot scroll sideways, so on a desk the chips wrap. */}
      <ScrollView horizontal={!wide} showsHorizontalScrollIndicator={false}>
        <ChipGroup
          label={t('shipments.fleet.filter')}
          testID="fleet-filter"
          options={filters.map((value) => ({
            value,
            label: `${t(`shipments.fleet.states.${value}`)} ${formatNumber(view.counts[value])}`,
          }))}
          value={view.filter}
          onChange={view.setFilter}
        />
      </ScrollView>
    </Stack>
  );
}

function NoMatch(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('shipments.fleet.noMatchTitle')}
      caption={t('shipments.fleet.noMatch')}
    />
  );
}

const cardIn =
  ({ now, selected, select }: FleetView) =>
  ({ id, vehicle }: FleetRow): ReactNode => (
    <FleetCard
      key={id}
      vehicle={vehicle}
      now={now}
      selected={id === selected?.id}
      onSelect={select}
    />
  );

/** The selected vehicle stays above the list, since its own row may be hundreds of rows down. */
const unselected = ({ rows, selected }: FleetView): FleetRow[] =>
  rows.filter((row) => row !== selected);

export function FleetColumn({ view }: FleetListProps): ReactNode {
  const card = cardIn(view);
  return (
    <Stack grow>
      <Filters view={view} />
      {view.selected && <Stack testID="fleet-selected">{card(view.selected)}</Stack>}
      <List
        testID="fleet-list"
        query={{ ...view.query, items: unselected(view) }}
        renderItem={card}
        empty={!view.selected && <NoMatch />}
      />
    </Stack>
  );
}

/** A sheet draws all its rows, so it takes them a page at a time. */
export function FleetSheet({ view }: FleetListProps): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(DEFAULT_PAGE_SIZE);
  const card = cardIn(view);
  const rows = unselected(view);
  return (
    <MapSheet testID="fleet-list">
      {view.selected && <Stack testID="fleet-selected">{card(view.selected)}</Stack>}
      <Filters view={view} />
      {view.rows.length === 0 && <NoMatch />}
      {rows.slice(0, shown).map(card)}
      {rows.length > shown && (
        <Button
          variant="soft"
          label={t('shipments.fleet.more')}
          testID="fleet-more"
          onPress={() => setShown(shown + DEFAULT_PAGE_SIZE)}
        />
      )}
    </MapSheet>
  );
}
