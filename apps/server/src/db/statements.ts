import { LRUCache } from 'lru-cache';
import type pg from 'pg';

const MAX_STATEMENTS = 400;
// Beyond this it is a bulk insert, whose text differs with each number of rows.
const MAX_VALUES = 100;

/** Where pg 8 privately notes what each connection has prepared. */
interface Preparing extends pg.Connection {
  parsedStatements: Record<string, string>;
}

export interface Statements {
  /** The name to prepare this query under, if it is worth preparing. */
  nameOf: (text: string, values: unknown[]) => string | undefined;
  forgetAll: () => void;
}

/**
 * Parsing and planning take most of a small query's time, so the texts used last stay prepared.
 * PostgreSQL keeps one plan for a statement only if that seems no worse than its first five.
 */
export function keepStatements(pool: pg.Pool): Statements {
  const connections = new Set<pg.Connection>();
  pool.on('connect', ({ connection }) => connections.add(connection));
  pool.on('remove', ({ connection }) => connections.delete(connection));

  let made = 0;
  const names = new LRUCache<string, string>({
    max: MAX_STATEMENTS,
    memoMethod: () => `s${made++}`,
    dispose: (name) => {
      for (const connection of connections) {
        connection.close({ type: 'S', name }, false);
        Reflect.deleteProperty((connection as Preparing).parsedStatements, name);
      }
    },
  });

  return {
    // A text with no values may hold several commands, which cannot be prepared.
    nameOf: (text, { length }) =>
      length > 0 && length <= MAX_VALUES ? names.memo(text) : undefined,
    forgetAll: () => names.clear(),
  };
}
