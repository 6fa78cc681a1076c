import type { Db } from '../../db';

/** The ids of a company's members, longest-standing first. The first is its founder. */
export async function membersOf(db: Db, companyId: string): Promise<string[]> {
  const members = await db
    .selectFrom('users')
    .select('id')
    .where('companyId', '=', companyId)
    .where('deletionRequestedAt', 'is', null)
    .orderBy('joinedCompanyAt')
    .orderBy('id')
    .execute();
  return members.map((member) => member.id);
}
