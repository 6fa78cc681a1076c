import type { Db } from '../../db';
import type { StoredParty } from '../../db/tables/etds';
import { membersOf } from '../accounts';
import type { ShipmentRow } from '../shipments';

/** A team sends under its founder's name and number, whichever colleague posted the load. */
export async function senderOf(
  db: Db,
  { companyId, cargoOwnerId }: Pick<ShipmentRow, 'companyId' | 'cargoOwnerId'>,
): Promise<StoredParty> {
  const [suppliedBy = cargoOwnerId] = await membersOf(db, companyId);
  const { name, companyName, taxOrIdNo } = await db
    .selectFrom('users')
    .select(['name', 'companyName', 'taxOrIdNo'])
    .where('id', '=', suppliedBy)
    .executeTakeFirstOrThrow();
  return { name: companyName ?? name, taxOrIdNo, suppliedBy };
}
