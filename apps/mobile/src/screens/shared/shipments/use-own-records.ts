import {
  loadRoutes,
  offerRoutes,
  shipmentRoutes,
  type OwnListQuery,
  type OwnLoad,
  type OwnOffer,
  type Shipment,
} from '@freight-match/core';
import { useMemo } from 'react';
import { skipToken, useList, useUser } from '../../../store';
import type { ListQuery } from '../../../ui';
import { mergeNewestFirst } from './merge';

export type OwnRecord = Shipment | OwnLoad | OwnOffer;

export interface OwnRecords extends ListQuery<OwnRecord> {
  total: number | undefined;
}

/** What the list opens with. A Home asks for the same, so that its saved copy serves both. */
export const currentRecords = { query: { phase: 'current', scope: 'company' } } as const;

/** Shipments, with the owner's loads or the carrier's offers that have not become one. */
export function useOwnRecords(query: Pick<OwnListQuery, 'phase' | 'scope' | 'q'>): OwnRecords {
  const isCargo = useUser().role === 'cargo';
  const options = { keepPrevious: true };
  const shipments = useList(shipmentRoutes.list, { query }, options);
  const loads = useList(loadRoutes.own, isCargo ? { query } : skipToken, options);
  const offers = useList(offerRoutes.own, isCargo ? skipToken : { query }, options);
  const others = isCargo ? loads : offers;
  const both = [shipments, others];
  const isLoading = both.some((list) => list.isLoading);

  const items = useMemo(
    () =>
      isLoading
        ? []
        : mergeNewestFirst<OwnRecord>([
            { items: shipments.items, hasMore: shipments.hasMore },
            { items: others.items, hasMore: others.hasMore },
          ]),
    [isLoading, shipments.items, shipments.hasMore, others.items, others.hasMore],
  );

  return {
    items,
    isLoading,
    total:
      shipments.firstPage && others.firstPage && shipments.firstPage.total + others.firstPage.total,
    error: shipments.error ?? others.error,
    isLoadingMore: both.some((list) => list.isLoadingMore),
    loadMore: () => both.forEach((list) => list.loadMore()),
    refetch: () => both.forEach((list) => list.refetch()),
  };
}
