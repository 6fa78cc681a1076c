import type {
  CodeLists,
  EtdsAccount,
  EtdsReport,
  ReportAttempt,
  ReportStatus,
  ShownCrew,
  ShownLoad,
  Text,
} from '@freight-match/core';
import type { Generated, JSONColumnType } from 'kysely';

export interface StoredParty {
  name: string;
  taxOrIdNo: string;
  /** The cargo owner from whose shipment the number came. The carrier sees it only masked. */
  suppliedBy: string | null;
}

export interface StoredLoad extends Omit<ShownLoad, 'filed' | 'error'> {
  sender: StoredParty;
  receiver: StoredParty;
}

/** The trip as the carrier wants the ministry to have it. */
export interface StoredTrip extends Omit<EtdsReport['payload'], 'loads'> {
  loads: StoredLoad[];
}

/** A trip or load that has been sent, under our own number for it. */
export interface SentItem {
  number: string;
  /** The ministry's id. Null while it is not known to hold the item. */
  id: string | null;
  /** A digest of what the ministry's copy says. Null when it may be one of several versions. */
  digest: string | null;
}

/** What is known of the ministry's copy. It is saved before each call, as if no answer will come. */
export interface MinistryRecord {
  /** Whether it describes a service other than production. */
  test: boolean;
  items: SentItem[];
  /** Where to look for trips whose creation went unanswered. */
  unansweredTrips: { plate: string; startsAt: string }[];
  unansweredLoads: boolean;
}

export interface Cancellation {
  reasonCode: string | null;
  reason: string;
  filedByHand: boolean;
}

export interface LoadError {
  loadId: string;
  message: string;
}

type NullableJson<Value extends object> = JSONColumnType<
  Value | null,
  string | null | undefined,
  string | null
>;
type JsonList<Item> = JSONColumnType<Item[], string | undefined>;

export interface EtdsTables {
  etdsAccounts: {
    carrierId: string;
    sealedCredentials: string | null;
    status: EtdsAccount['status'];
    problem: string | null;
    checkedAt: Date | null;
    automatic: Generated<boolean>;
  };
  etdsCrews: {
    vehicleId: string;
    carrierId: string;
    crew: JSONColumnType<ShownCrew>;
  };
  /** One row at most: that of the service which the server talks to. */
  etdsCodeLists: {
    service: string;
    lists: JSONColumnType<CodeLists>;
    fetchedAt: Date;
  };
  etdsReports: {
    id: string;
    carrierId: string;
    source: EtdsReport['source'];
    /** Names an imported trip, so that importing it again adds nothing. */
    fingerprint: string | null;
    payload: JSONColumnType<StoredTrip>;
    vehicleId: string;
    startsAt: Date;
    endsAt: Date;
    searchText: string;
    cancellation: NullableJson<Cancellation>;
    /** Counts the carrier's changes, so that a worker can tell whether it sent the latest. */
    revision: Generated<number>;
    status: ReportStatus;
    /** The next try, the end of a worker's lease, or a finished report's search for late copies. */
    dueAt: Date | null;
    leaseId: string | null;
    attempts: Generated<number>;
    /** The tries that have come to nothing since the last change or resend. */
    setbacks: Generated<number>;
    ministry: JSONColumnType<MinistryRecord>;
    reference: string | null;
    /** Whether the reference came, or was to come, from a service other than production. */
    test: boolean;
    error: NullableJson<Text>;
    loadErrors: JsonList<LoadError>;
    timeline: JsonList<ReportAttempt>;
    createdAt: Date;
    updatedAt: Date;
  };
  /** A shipment is in one report at a time. */
  etdsShipments: {
    shipmentId: string;
    reportId: string;
  };
}
