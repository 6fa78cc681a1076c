import { sql, type RawBuilder } from 'kysely';

/**
 * A value that the planner cannot look at. Every call then gets the same plan, so it is made once,
 * and an unseen limit gets the plan that starts soonest.
 */
export const unseen = (value: unknown, type: string): RawBuilder<unknown> =>
  sql`(select ${value}::${sql.raw(type)})`;
