import { MAX_PAGE_SIZE, vehicleRoutes, type Vehicle } from '@freight-match/core';
import { useEffect } from 'react';
import { useList, type List } from '../../store';

/** The carrier's whole fleet, since any of its vehicles may be the one that fits a load. */
export function useVehicles(): List<Vehicle> {
  const fleet = useList(vehicleRoutes.list, { query: { limit: MAX_PAGE_SIZE } });
  const { hasMore, error, loadMore } = fleet;
  useEffect(() => {
    if (hasMore && !error) loadMore();
  }, [hasMore, error, loadMore]);
  return fleet;
}
