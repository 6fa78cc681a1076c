import type { SelectQueryBuilder } from 'kysely';
import type { Database, Db } from '../../db';

/** A company's members, longest-standing first. The first is its founder. */
export const selectMembers = (
  db: Db,
  companyId: string,
): SelectQueryBuilder<Database, 'users', { id: string }> =>
  db
    .selectFrom('users')
    .select('id')
    .where('companyId', '=', companyId)
    .where('deletionRequestedAt', 'is', null)
    .orderBy('joinedCompanyAt')
    .orderBy('id');

/** Their ids, in that order. */
export async function membersOf(db: Db, companyId: string): Promise<string[]> {
  return (await selectMembers(db, companyId).execute()).map((member) => member.id);
}
