import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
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

export function isDeadlock(error: unknown): boolean {
  return error instanceof pg.DatabaseError && LOST_A_RACE.includes(error.code ?? '');
}

export function isDatabaseUnavailable(error: unknown): boolean {
  return (
    error instanceof DatabaseUnavailableError ||
    (error instanceof pg.DatabaseError && UNAVAILABLE.test(error.code ?? ''))
  );
}
