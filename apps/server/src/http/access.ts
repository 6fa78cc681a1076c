import type { Access, Text } from '@freight-match/core';
import type { FastifyRequest, onRequestHookHandler } from 'fastify';
import type { AccountCaller } from '../services';
import { CALLS_PER_ADDRESS, CALLS_PER_USER, type Limiter } from './limits';
import { Refusal, unauthenticated } from './refusal';
import type { SessionStore } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    caller: AccountCaller | null;
  }
}

const BEARER = 'bearer ';

const noRoleYet: Text = { tr: 'Önce rolünüzü seçin.', en: 'Choose your role first.' };

const onlyFor: Partial<Record<Access, Text>> = {
  cargo: { tr: 'Bunu yalnızca yük sahipleri yapabilir.', en: 'Only cargo owners can do this.' },
  carrier: { tr: 'Bunu yalnızca nakliyeciler yapabilir.', en: 'Only carriers can do this.' },
};

export function bearerOf({ headers: { authorization = '' } }: FastifyRequest): string {
  const isBearer = authorization.slice(0, BEARER.length).toLowerCase() === BEARER;
  return isBearer ? authorization.slice(BEARER.length) : '';
}

function roleRefusal(access: Access, { role }: AccountCaller): Refusal | undefined {
  if (access === 'account' || access === role) return undefined;
  if (!role) return new Refusal(403, 'role_setup_needed', noRoleYet);
  const text = onlyFor[access];
  return text && new Refusal(403, 'wrong_role', text);
}

/** Runs before the body is read, and makes no promise for a token that is known. */
export function guard(
  access: Access,
  sessions: SessionStore,
  limits: Limiter,
): onRequestHookHandler {
  function refusalFor(request: FastifyRequest, caller: AccountCaller | null): Refusal | undefined {
    request.caller = caller;
    if (caller) return limits.takeNow(caller.id, CALLS_PER_USER) ?? roleRefusal(access, caller);
    const tooFast = limits.takeNow(request.ip, CALLS_PER_ADDRESS);
    return tooFast ?? (access === 'public' ? undefined : unauthenticated());
  }

  if (access === 'public') return (request, _, done) => done(refusalFor(request, null));

  return (request, _, done) => {
    const token = bearerOf(request);
    const known = sessions.recall(token);
    if (known) done(refusalFor(request, known));
    else sessions.authenticate(token).then((caller) => done(refusalFor(request, caller)), done);
  };
}
