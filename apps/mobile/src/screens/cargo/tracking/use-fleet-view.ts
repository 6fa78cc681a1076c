import {
  formatClock,
  formatPlate,
  freshnessNames,
  type Freshness,
  type TrackedVehicle,
} from '@freight-match/core';
import { useMemo, useState } from 'react';
import { AGEING_TICK_MS, markerKinds, stateOf } from '../../../components/shipment/freshness';
import { useLanguage } from '../../../i18n';
import { matchesSearch } from '../../../live/fleet';
import { useFleet } from '../../../live/use-fleet';
import type { MapMarker } from '../../../platform/map';
import { useNow, type Query } from '../../../store';

export type StateFilter = Freshness | 'all';

export interface FleetRow {
  id: string;
  vehicle: TrackedVehicle;
  state: Freshness;
}

export interface FleetView {
  query: Query<TrackedVehicle[]>;
  now: number;
  /** The vehicles that pass the search and the filter. The list and the map show the same ones. */
  rows: FleetRow[];
  markers: MapMarker[];
  counts: Record<StateFilter, number>;
  search: string;
  setSearch: (text: string) => void;
  filter: StateFilter;
  setFilter: (filter: StateFilter) => void;
  selected: FleetRow | undefined;
  select: (vehicleId: string | null) => void;
}

export function useFleetView(): FleetView {
  const language = useLanguage();
  const query = useFleet();
  const now = useNow(AGEING_TICK_MS);
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<StateFilter>('all');
  const [selectedId, select] = useState<string | null>(null);

  const shown = useMemo(() => {
    const found = (query.data ?? [])
      .filter((vehicle) => !search || matchesSearch(vehicle, search))
      .map((vehicle) => ({
        id: vehicle.vehicleId,
        vehicle,
        state: stateOf(vehicle.position, now),
      }));
    const counts = { all: found.length, fresh: 0, ageing: 0, silent: 0 };
    for (const { state } of found) counts[state] += 1;
    const rows = found.filter(({ state }) => filter === 'all' || state === filter);

    const markers = rows.flatMap(({ id, state, vehicle: { plate, position } }): MapMarker[] => {
      if (!position) return [];
      const age =
        state === 'fresh' ? '' : `\n${freshnessNames[state][language]} ${formatClock(position.at)}`;
      const label = formatPlate(plate) + age;
      return [
        { id, point: position, kind: markerKinds[state], label, selected: id === selectedId },
      ];
    });
    return { rows, counts, markers, selected: rows.find(({ id }) => id === selectedId) };
  }, [query.data, search, filter, selectedId, now, language]);

  return { ...shown, query, now, search, setSearch, filter, setFilter, select };
}
