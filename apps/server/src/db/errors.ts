import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
const NOT_SUPPORTED = '0A000';
const LOST_A_RACE = ['40001', '40P01'];
// Connection failures, exhausted resources, and a server that is stopping, starting or too slow.
const UNAVAILABLE = /^(08|53|57)/;

/** No connection could be had, or it broke in mid-query. */
export class DatabaseUnavailableError extends Error {}

/** Whether the named unique constraint or index refused a write. Its transaction is then over. */
export function isUniqueViolation(error: unknown, constraint: string): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === UNIQUE_VIOLATION &&
    error.constraint === constraint
  );
}

/** A migration, perhaps by a newer process, has changed the columns of a prepared statement. */
export function isStaleStatement(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === NOT_SUPPORTED &&
    error.routine === 'RevalidateCachedQuery'
  );
}

/** The driver's `query_timeout` has run out. It gives that error no code, and keeps the connection. */
export const isUnanswered = (error: unknown): boolean =>
  error instanceof Error && error.message === 'Query read timeout';

/** Whether the transaction failed through no fault of its own, and may simply run again. */
export function isWorthRetrying(error: unknown): boolean {
  return (
    isStaleStatement(error) ||
    (error instanceof pg.DatabaseError && LOST_A_RACE.includes(error.code ?? ''))
  );
}

export function isDatabaseUnavailable(error: unknown): boolean {
  return (
    error instanceof DatabaseUnavailableError ||
    (error instanceof pg.DatabaseError && UNAVAILABLE.test(error.code ?? ''))
  );
}
