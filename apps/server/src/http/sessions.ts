import { DAY_MS, MINUTE_MS, TOKEN_LIFE_MS } from '@freight-match/core';
import { createSigner, createVerifier } from 'fast-jwt';
import { sql } from 'kysely';
import { newId } from '../db';
import { inGroups } from '../db/grouping';
import { deriveKey } from '../keys';
import type { AccountCaller, Services, Sessions, Tx } from '../services';

// Changes are announced, so this only bounds the harm of an announcement that went missing.
const CALLER_CACHE_MS = 10 * MINUTE_MS;
const RENEW_AFTER_MS = DAY_MS;

export interface SessionChange {
  who: { sessionId: string } | { userId: string };
  /** False when the tokens live on, with another role or company. */
  ended: boolean;
}

export interface SessionStore extends Sessions {
  /** The caller, if this token was checked lately. It costs one map lookup. */
  recall: (token: string) => AccountCaller | undefined;
  authenticate: (token: string) => Promise<AccountCaller | null>;
  onChange: (listener: (change: SessionChange) => void) => void;
  /** Acts on a change that another process made. */
  apply: (change: SessionChange) => void;
  /** Drops from memory the callers that are stale, or all of them. */
  forget: (which: 'stale' | 'all') => void;
}

const concerns = ({ who }: SessionChange, caller: AccountCaller): boolean =>
  'userId' in who ? caller.id === who.userId : caller.sessionId === who.sessionId;

/**
 * A token is a JWT that names a row of `sessions`. The row holds the expiry, which slides while the
 * token is in use, so an app never has to swap its token.
 */
export function createSessions(
  { config, db, clock }: Pick<Services, 'config' | 'db' | 'clock'>,
  announce?: (tx: Tx, change: SessionChange) => Promise<unknown>,
): SessionStore {
  const key = deriveKey(config.secret, 'tokens');
  const sign = createSigner({ key, algorithm: 'HS256' });
  const verify = createVerifier({ key, algorithms: ['HS256'] });
  const cache = new Map<string, { caller: AccountCaller; until: number }>();
  const listeners: ((change: SessionChange) => void)[] = [];
  /** For each lookup under way, the changes announced since it began. */
  const lookups = new Set<SessionChange[]>();

  function sessionIdOf(token: string): string | null {
    try {
      return (verify(token) as { sid: string }).sid;
    } catch {
      return null;
    }
  }

  // After a start a whole fleet is unknown at once.
  const load = inGroups(async (sessionIds: string[]): Promise<(AccountCaller | null)[]> => {
    const now = clock();
    const rows = await db
      .selectFrom('sessions')
      .leftJoin('users', 'users.id', 'sessions.accountId')
      .select(['sessions.id as sessionId', 'accountId as id', 'role', 'companyId', 'expiresAt'])
      .where(sql<boolean>`sessions.id = any(${sessionIds})`)
      .where('expiresAt', '>', now)
      .where('deletionRequestedAt', 'is', null)
      .execute();

    const renewed = new Date(now.getTime() + TOKEN_LIFE_MS);
    const ageing = rows
      .filter(({ expiresAt }) => renewed.getTime() - expiresAt.getTime() > RENEW_AFTER_MS)
      .map(({ sessionId }) => sessionId);
    // Skipping a row that is being renewed or ended elsewhere rules out a deadlock.
    if (ageing.length > 0)
      await sql`
        update sessions set expires_at = ${renewed} where id = any(array(
          select id from sessions where id = any(${ageing}) for no key update skip locked
        ))`.execute(db);

    const callers = new Map(rows.map(({ expiresAt, ...caller }) => [caller.sessionId, caller]));
    return sessionIds.map((sessionId) => callers.get(sessionId) ?? null);
  });

  function recall(token: string): AccountCaller | undefined {
    const entry = cache.get(token);
    return entry && entry.until > clock().getTime() ? entry.caller : undefined;
  }

  async function authenticate(token: string): Promise<AccountCaller | null> {
    const known = recall(token);
    if (known) return known;
    const sessionId = sessionIdOf(token);
    if (!sessionId) return null;

    const now = clock().getTime();
    const meanwhile: SessionChange[] = [];
    lookups.add(meanwhile);
    const caller = await load(sessionId).finally(() => lookups.delete(meanwhile));
    if (!caller) return null;
    if (meanwhile.some((change) => concerns(change, caller))) return authenticate(token);
    // The spread keeps a fleet that connected together from coming back to the database together.
    cache.set(token, { caller, until: now + CALLER_CACHE_MS * (1 - Math.random() / 2) });
    return caller;
  }

  function apply(change: SessionChange): void {
    for (const meanwhile of lookups) meanwhile.push(change);
    for (const [token, { caller }] of cache) if (concerns(change, caller)) cache.delete(token);
    for (const listener of listeners) listener(change);
  }

  async function change(tx: Tx, what: SessionChange): Promise<void> {
    await announce?.(tx, what);
    tx.afterCommit(() => apply(what));
  }

  return {
    recall,
    authenticate,
    apply,
    onChange: (listener) => listeners.push(listener),
    forget: (which) => {
      const now = clock().getTime();
      for (const [token, { until }] of cache)
        if (which === 'all' || until <= now) cache.delete(token);
    },
    open: async (tx, accountId) => {
      const id = newId();
      const expiresAt = new Date(tx.now.getTime() + TOKEN_LIFE_MS);
      await tx.db.insertInto('sessions').values({ id, accountId, expiresAt }).execute();
      return sign({ sub: accountId, sid: id });
    },
    end: async (tx, who) => {
      await tx.db
        .deleteFrom('sessions')
        .where((row) =>
          'userId' in who ? row('accountId', '=', who.userId) : row('id', '=', who.sessionId),
        )
        .execute();
      await change(tx, { who, ended: true });
    },
    refresh: (tx, userId) => change(tx, { who: { userId }, ended: false }),
  };
}
