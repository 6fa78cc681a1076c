import { MINUTE_MS, SECOND_MS } from '@freight-match/core';
import { sql } from 'kysely';
import { newId } from '../../db';
import type { Services } from '../../services';
import type { AccountRow } from './connection';
import type { ReportRow } from './rows';

/** How often a held account tries one report, in case the carrier has fixed it on e-Devlet. */
export const HELD_RETRY_MS = 15 * MINUTE_MS;
const LEASE_MARGIN_MS = 20 * SECOND_MS;

export interface Claim {
  report: ReportRow;
  account: Pick<AccountRow, 'carrierId' | 'sealedCredentials' | 'status'>;
  /** The lease of the worker before ran out. */
  wasAbandoned: boolean;
}

export interface Room {
  /** The carrier of each report that this process is sending. */
  busy: string[];
  perCarrier: number;
  carriers: number;
}

/** A lease outlasts any one call, and is renewed before each. */
export const leaseEnd = ({ clock, config }: Services): Date =>
  new Date(clock().getTime() + config.uetdsTimeoutMs + LEASE_MARGIN_MS);

type ClaimedRow = ReportRow & {
  sealedCredentials: string;
  accountStatus: AccountRow['status'];
  wasAbandoned: boolean;
};

/**
 * Leases due reports: a few from every carrier, and of each carrier's those that leave first.
 * Searches for late copies come after every report that is still to be filed.
 */
export async function claimDue(services: Services, room: Room): Promise<Claim[]> {
  const now = services.clock();
  const { rows } = await sql<ClaimedRow>`
    with waiting as (
      select carrier_id, min(due_at) as since from etds_reports
      where due_at <= ${now} group by carrier_id
    ), lanes as (
      select account.*, waiting.since,
        case account.status when 'held' then 1 else ${room.perCarrier}::int end
          - cardinality(array_positions(${room.busy}::uuid[], carrier_id)) as free
      from waiting join etds_accounts account using (carrier_id)
      where account.status in ('ready', 'untested') or (account.status = 'held'
        and coalesce(checked_at <= ${new Date(now.getTime() - HELD_RETRY_MS)}, true))
    ), picked as materialized (
      select due.*, lane.sealed_credentials, lane.status as account_status
      from (select * from lanes where free > 0 order by since limit ${room.carriers}) lane,
      lateral (
        select id, lease_id is not null as was_abandoned from etds_reports
        where carrier_id = lane.carrier_id and due_at <= ${now}
        order by status not in ('queued', 'sending'), starts_at
        limit lane.free for no key update skip locked
      ) due
    )
    update etds_reports report
    set lease_id = ${newId()}, due_at = ${leaseEnd(services)},
      status = case report.status when 'queued' then 'sending' else report.status end
    from picked where report.id = picked.id
    returning report.*, sealed_credentials, account_status, was_abandoned
  `.execute(services.db);

  return rows.map(({ sealedCredentials, accountStatus, wasAbandoned, ...report }) => ({
    report,
    account: { carrierId: report.carrierId, sealedCredentials, status: accountStatus },
    wasAbandoned,
  }));
}
