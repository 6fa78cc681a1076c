import type { OfferStatus, Point } from '@freight-match/core';
import type { JSONColumnType } from 'kysely';

export interface OffersTables {
  offers: {
    id: string;
    loadId: string;
    carrierId: string;
    vehicleId: string;
    priceKurus: number;
    note: string | null;
    startsFrom: JSONColumnType<Point | null, string | null, string | null>;
    status: OfferStatus;
    createdAt: Date;
  };
}
