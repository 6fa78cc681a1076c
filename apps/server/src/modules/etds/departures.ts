import { deletedUserName } from '@freight-match/core';
import { sql } from 'kysely';
import type { StoredParty } from '../../db/tables/etds';
import { Refusal } from '../../http';
import type { Tx } from '../../services';
import { isWaiting, tripColumns } from './rows';

/** Reports that are already saved go on being sent, since the duty to file them does not end. */
export async function stopReporting({ db }: Tx, carrierId: string): Promise<void> {
  await db.deleteFrom('etdsCrews').where('carrierId', '=', carrierId).execute();
  await db
    .updateTable('etdsAccounts')
    .set({ automatic: false })
    .where('carrierId', '=', carrierId)
    .execute();
}

/** A cargo owner cannot open reports, and so could not follow one that is still to be filed. */
export async function beforeRoleChange(tx: Tx, carrierId: string): Promise<void> {
  const waiting = await tx.db
    .selectFrom('etdsReports')
    .select('id')
    .where('carrierId', '=', carrierId)
    .where(isWaiting)
    .limit(1)
    .executeTakeFirst();
  if (waiting)
    throw new Refusal(409, 'reports_waiting', {
      tr: 'Gönderilmeyi bekleyen U-ETDS bildiriminiz var. Rolünüzü değiştirmeden önce sonucunu bekleyin, iptal edin ya da e-Devlet’ten bildirip “Kendim bildirdim” seçeneğine dokunun.',
      en: 'You have a U-ETDS report waiting to be sent. Before changing your role, wait for its result, cancel it, or file it on e-Devlet and tap “I filed it myself”.',
    });
  await stopReporting(tx, carrierId);
}

async function eraseFromOthersReports({ db }: Tx, userId: string): Promise<void> {
  const supplied = ['sender', 'receiver'].map((side) =>
    JSON.stringify({ loads: [{ [side]: { suppliedBy: userId } }] }),
  );
  const reports = await db
    .selectFrom('etdsReports')
    .select(['id', 'payload'])
    .where(sql<boolean>`payload @> any(${supplied}::jsonb[])`)
    .forNoKeyUpdate()
    .execute();
  const erased = (party: StoredParty): StoredParty =>
    party.suppliedBy === userId ? { ...party, name: deletedUserName.tr, taxOrIdNo: '' } : party;

  for (const { id, payload } of reports) {
    const loads = payload.loads.map((load) => ({
      ...load,
      sender: erased(load.sender),
      receiver: erased(load.receiver),
    }));
    await db
      .updateTable('etdsReports')
      .set(tripColumns({ ...payload, loads }))
      .where('id', '=', id)
      .execute();
  }
}

/** A user may have had both roles, so both sides are erased. */
export async function eraseUser(tx: Tx, userId: string): Promise<void> {
  for (const table of ['etdsReports', 'etdsCrews', 'etdsAccounts'] as const)
    await tx.db.deleteFrom(table).where('carrierId', '=', userId).execute();
  await eraseFromOthersReports(tx, userId);
}
