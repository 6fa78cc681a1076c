import type {
  Load,
  LoadStatus,
  LoadType,
  Stop,
  VehicleBody,
  VehicleType,
} from '@freight-match/core';
import type { JSONColumnType } from 'kysely';

export interface LoadsTables {
  loads: {
    id: string;
    companyId: string;
    ownerId: string;
    status: LoadStatus;
    /** Exact, and so never for strangers. */
    origin: JSONColumnType<Stop>;
    destination: JSONColumnType<Stop>;
    /** Rounded. Whatever strangers search, sort or see comes from these four. */
    originLat: number;
    originLng: number;
    destinationLat: number;
    destinationLng: number;
    pickupFrom: Date;
    pickupTo: Date;
    loadType: LoadType;
    weightKg: number;
    volumeM3: number | null;
    description: string;
    vehicleType: VehicleType;
    bodies: VehicleBody[];
    photoUrls: string[];
    targetPriceKurus: number | null;
    recipient: JSONColumnType<Load['recipient'], string | null, string | null>;
    goodsKindId: string | null;
    /** The route between the rounded points. */
    routeKm: number;
    durationMin: number;
    routePolyline: string;
    routeEstimated: boolean;
    /** Folded towns and description. */
    searchText: string;
    createdAt: Date;
  };
}
