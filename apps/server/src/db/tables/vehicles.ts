import type { Vehicle, VehicleBody, VehicleType } from '@freight-match/core';
import type { Generated, JSONColumnType } from 'kysely';

export interface VehiclesTables {
  /** A deleted vehicle stays, inactive, for the shipments that it carried. */
  vehicles: {
    id: string;
    ownerId: string;
    /** Empty once its owner's data is erased. */
    plate: string;
    type: VehicleType;
    body: VehicleBody | null;
    capacityKg: number;
    volumeM3: number | null;
    homeBase: JSONColumnType<Vehicle['homeBase'], string | null, string | null>;
    photoUrl: string | null;
    active: Generated<boolean>;
    createdAt: Date;
  };
}
