import type { CodeKind, Role, ShipmentStatus } from '@freight-match/core';
import type { Generated } from 'kysely';

export interface ShipmentsTables {
  shipments: {
    id: string;
    loadId: string;
    offerId: string;
    companyId: string;
    /** The member of the company whom the carrier calls. */
    cargoOwnerId: string;
    carrierId: string;
    vehicleId: string;
    /** Shared by partial loads that hold one vehicle at the same time. */
    runId: string;
    /** As it was at acceptance. Empty once the carrier's data is erased. */
    plate: string;
    status: ShipmentStatus;
    priceKurus: number;
    /** The route between the exact points. */
    routePolyline: string;
    routeEstimated: boolean;
    distanceKm: number;
    durationMin: number;
    etaAt: Date | null;
    /** What this load would save alone. Null when the vehicle's start or home base was unknown. */
    avoidedEmptyKm: number | null;
    co2SavedKg: Generated<number>;
    createdAt: Date;
    loadedAt: Date | null;
    startedAt: Date | null;
    deliveredAt: Date | null;
    deliveredWithoutCode: Generated<boolean>;
    cancelledAt: Date | null;
    cancelledBy: Role | null;
  };
  handoverCodes: {
    shipmentId: string;
    kind: CodeKind;
    code: string;
    triesLeft: number;
    lockedUntil: Date | null;
  };
}
