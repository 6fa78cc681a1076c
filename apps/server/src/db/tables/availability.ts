import type {
  InviteStatus,
  LoadChoice,
  Point,
  PostStatus,
  SearchTerms,
  Supply,
} from '@freight-match/core';
import type { JSONColumnType } from 'kysely';

export interface AvailabilityTables {
  availability: {
    id: string;
    vehicleId: string;
    ownerId: string;
    status: PostStatus;
    /** Only for its carrier. */
    exactCenter: JSONColumnType<Point>;
    /** Rounded. Whatever strangers search, sort or see comes from these two. */
    lat: number;
    lng: number;
    provinceCode: number;
    district: string;
    radiusKm: number;
    date: string;
    dateTo: string;
    loadType: LoadChoice;
    freeCapacityKg: number;
    freeVolumeM3: number | null;
    destinationProvinceCodes: number[];
    postedAt: Date;
    repostedAt: Date | null;
    statedAt: Date;
    /** Set until the saved searches and open loads of that moment have been told of it. */
    alertsDueAt: Date | null;
    /** While alerts are due for a change: the post and its vehicle as they were before it. */
    formerSupply: JSONColumnType<Supply | null, string | null, string | null>;
  };
  savedSearches: {
    id: string;
    userId: string;
    terms: JSONColumnType<SearchTerms>;
    date: string;
    createdAt: Date;
  };
  /** The vehicles of which a saved search or an open load has been told. */
  vehicleAlerts: {
    searchId: string | null;
    loadId: string | null;
    vehicleId: string;
  };
  invites: {
    id: string;
    loadId: string;
    companyId: string;
    availabilityId: string;
    vehicleId: string;
    carrierId: string;
    status: InviteStatus;
    createdAt: Date;
    updatedAt: Date;
  };
}
