import {
  loadRoutes,
  MINUTE_MS,
  vehicleSearchRoutes,
  type FitCount,
  type FoundVehicle,
  type Load,
  type SearchTerms,
  type VehicleOrder,
  type VehicleResults,
} from '@freight-match/core';
import { useIsFocused } from '@react-navigation/native';
import { skipToken, useList, useQuery, type List } from '../../../store';
import { queryOf } from './search-form';

interface Found {
  load: Load | undefined;
  results: List<FoundVehicle, VehicleResults>;
  total: FitCount | undefined;
}

/** What fits a load, or else a search by day. */
export function useResults(
  { loadId, terms }: { loadId?: string; terms?: SearchTerms },
  order: VehicleOrder,
): Found {
  // No event tells a searcher of what other companies book, and a desk keeps its list open.
  const pollMs = useIsFocused() ? MINUTE_MS : undefined;
  const ofLoad = loadId ? { params: { id: loadId } } : undefined;
  const load = useQuery(loadRoutes.get, ofLoad ?? skipToken).data;
  const forLoad = useList(
    vehicleSearchRoutes.forLoad,
    ofLoad ? { ...ofLoad, query: { order } } : skipToken,
    { pollMs },
  );
  const total = useQuery(
    vehicleSearchRoutes.countForLoad,
    ofLoad && forLoad.hasMore ? ofLoad : skipToken,
    { pollMs },
  ).data;
  const byDay = useList(
    vehicleSearchRoutes.byDay,
    terms ? { query: { ...queryOf(terms), order } } : skipToken,
    { keepPrevious: true, pollMs },
  );
  return { load, results: loadId ? forLoad : byDay, total };
}
