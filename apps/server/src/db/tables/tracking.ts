import type { Belief, Duty, Point, VehicleType } from '@freight-match/core';
import type { Generated, JSONColumnType } from 'kysely';

export interface TripPlan {
  drop: Point;
  vehicleType: VehicleType;
  distanceKm: number;
  durationMin: number;
}

/** What a trip's fixes have added up to so far. */
export interface Progress extends Belief {
  duty: Duty;
  clockOffsetMs: number;
  /** The time of the fix that last called for a review. */
  reviewedAt: number;
}

export interface TrackingTables {
  /** One for each trip that was started, with all that judging a fix needs. */
  tracks: {
    shipmentId: string;
    carrierId: string;
    companyId: string;
    plan: JSONColumnType<TripPlan>;
    startedAt: Date;
    endedAt: Date | null;
    /** Rises with every change that bears on how a fix is judged. */
    version: Generated<number>;
    progress: JSONColumnType<Progress>;
    /** The time of the latest fix that was not grey on arrival, or else of the start. */
    lastSeenAt: Date;
    /** Road km for each straight km to the drop, as last measured. */
    winding: number;
    reviewDue: Generated<boolean>;
    nearTold: Generated<boolean>;
    silenceToldAt: Date | null;
  };
  positions: {
    shipmentId: string;
    slot: number;
    at: Date;
    lat: number;
    lng: number;
    speedKmh: number | null;
    heading: number | null;
  };
  shareLinks: {
    shipmentId: string;
    token: string;
    withCode: boolean;
    createdAt: Date;
  };
}
