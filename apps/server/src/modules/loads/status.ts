// Every change of a load's status. Each is one guarded write: no row back means it had moved on.
import type { LoadStatus } from '@freight-match/core';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import type { Database } from '../../db';
import { notFound, Refusal } from '../../http';
import type { CargoCaller, Tx } from '../../services';
import { notify } from '../notifications';
import { loadClosed, loadReopened } from './events';
import { aboutLoad, findLoad, isOpenLoad, loadColumns, type LoadRow } from './rows';

export const EXPIRY_BATCH = 50;

export type WhichLoads = ExpressionOrFactory<Database, 'loads', SqlBool>;

export const loadNotOpen = (): Refusal =>
  new Refusal(409, 'load_not_open', {
    tr: 'Bu ilan artık açık değil.',
    en: 'This load is no longer open.',
  });

export async function closeLoads(
  tx: Tx,
  status: Exclude<LoadStatus, 'open'>,
  which: WhichLoads,
): Promise<LoadRow[]> {
  const closed = await tx.db
    .updateTable('loads')
    .set({ status })
    .where(isOpenLoad)
    .where(which)
    .returning(loadColumns)
    .execute();
  for (const load of closed) {
    await tx.emit(loadClosed, { load });
    tx.changed({ companyId: load.companyId }, 'loads');
  }
  return closed;
}

export async function cancelLoad(tx: Tx, caller: CargoCaller, id: string): Promise<void> {
  const load = await findLoad(tx.db, id);
  if (load?.companyId !== caller.companyId) throw notFound();
  const closed = await closeLoads(tx, 'cancelled', (eb) => eb('id', '=', id));
  if (closed.length === 0) throw loadNotOpen();
}

/** Expires one batch of the loads whose window has passed, and says how many. */
export async function expireLoads(tx: Tx): Promise<number> {
  const due = await tx.db
    .selectFrom('loads')
    .select('id')
    .where(isOpenLoad)
    .where('pickupTo', '<=', tx.now)
    .orderBy('pickupTo')
    .limit(EXPIRY_BATCH)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
  if (due.length === 0) return 0;
  const ids = due.map(({ id }) => id);
  for (const load of await closeLoads(tx, 'expired', (eb) => eb('id', 'in', ids)))
    await notify(
      tx,
      { companyId: load.companyId },
      {
        type: 'load_expired',
        loadId: load.id,
        text: aboutLoad(load, {
          tr: 'yükleme aralığı geçti. İlanı yeniden verebilirsiniz.',
          en: 'the pickup window has passed. You can post the load again.',
        }),
      },
    );
  return due.length;
}

/** Frees an assigned load whose shipment was cancelled. */
export async function releaseLoad(
  tx: Tx,
  id: string,
  status: Exclude<LoadStatus, 'assigned'>,
): Promise<LoadRow> {
  const load = await tx.db
    .updateTable('loads')
    .set({ status })
    .where('id', '=', id)
    .where('status', '=', 'assigned')
    .returning(loadColumns)
    .executeTakeFirstOrThrow();
  if (status === 'open') await tx.emit(loadReopened, { load });
  tx.changed({ companyId: load.companyId }, 'loads');
  return load;
}
