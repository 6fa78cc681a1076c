// What becomes of a user's loads when they leave their company, their role or the service.
import type { Tx } from '../../services';
import { membersOf, type Departure } from '../accounts';
import { searchTextOf } from './posting';
import { selectLoads } from './rows';
import { closeLoads } from './status';
import { publicStop } from './views';

export type Leaver = Pick<Departure, 'userId' | 'companyId'>;

/** The longest-standing member who stays, if anyone does. */
export async function successorOf(
  tx: Tx,
  { userId, companyId }: Leaver,
): Promise<string | undefined> {
  const members = companyId ? await membersOf(tx.db, companyId) : [];
  return members.find((member) => member !== userId);
}

/** The company keeps the leaver's live loads under a member who stays, or else they are cancelled. */
export async function handOverLoads(tx: Tx, leaver: Leaver): Promise<void> {
  const { userId, companyId } = leaver;
  if (!companyId) return;
  const successor = await successorOf(tx, leaver);
  if (!successor) {
    await closeLoads(tx, 'cancelled', (eb) => eb('companyId', '=', companyId));
    return;
  }
  await tx.db
    .updateTable('loads')
    .set({ ownerId: successor })
    .where('companyId', '=', companyId)
    .where('ownerId', '=', userId)
    .where('status', '=', 'open')
    .execute();
  tx.changed({ companyId }, 'loads');
}

/** Leaves only the towns, dates, weight and price of the loads of a company that nobody can return to. */
export async function eraseLoads(tx: Tx, { companyId, lastMember }: Departure): Promise<void> {
  if (!lastMember) return;
  const orphans = await selectLoads(tx.db).where('companyId', '=', companyId).execute();
  for (const { id, origin, destination } of orphans)
    await tx.db
      .updateTable('loads')
      .set({
        origin: JSON.stringify(publicStop(origin)),
        destination: JSON.stringify(publicStop(destination)),
        description: '',
        searchText: searchTextOf(origin, destination, ''),
        photoUrls: [],
        recipient: null,
      })
      .where('id', '=', id)
      .execute();
}
