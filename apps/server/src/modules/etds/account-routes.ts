import {
  codeListRoutes,
  etdsAccountRoutes,
  MINUTE_MS,
  type EtdsAccount,
} from '@freight-match/core';
import { notFound } from '../../http';
import type { Host, Services } from '../../services';
import { lockVehicle } from '../vehicles';
import {
  changeAccount,
  checkAccount,
  noCredentials,
  readAccount,
  saveCredentials,
} from './account';
import { codeListsFor } from './code-lists';
import { listCrews, removeCrew, saveCrew } from './crews';
import { wholeList } from './queries';

// Every carrier's calls leave from our one address, which wrong passwords could get blocked.
const signInLimit = { limit: { max: 10, windowMs: MINUTE_MS } };

export function serveAccounts(services: Services, host: Host): void {
  const { db, transact } = services;

  async function stateAfter(carrierId: string, change: Promise<void>): Promise<EtdsAccount> {
    await change;
    return readAccount(services, carrierId);
  }

  host.handle(etdsAccountRoutes.get, ({ caller }) => readAccount(services, caller.id));

  host.handle(
    etdsAccountRoutes.save,
    ({ caller: { id }, body }) => stateAfter(id, saveCredentials(services, id, body)),
    signInLimit,
  );

  host.handle(
    etdsAccountRoutes.check,
    ({ caller: { id } }) => stateAfter(id, checkAccount(services, id)),
    signInLimit,
  );

  host.handle(etdsAccountRoutes.setAutomatic, ({ caller: { id }, body }) =>
    stateAfter(
      id,
      transact((tx) => changeAccount(tx, id, body)),
    ),
  );

  host.handle(etdsAccountRoutes.remove, ({ caller: { id } }) =>
    stateAfter(
      id,
      transact((tx) => changeAccount(tx, id, noCredentials)),
    ),
  );

  host.handle(etdsAccountRoutes.crews, async ({ caller }) =>
    wholeList(await listCrews(db, caller.id)),
  );

  host.handle(etdsAccountRoutes.saveCrew, ({ caller, params, body }) =>
    transact((tx) => saveCrew(tx, caller.id, params.id, body)),
  );

  host.handle(etdsAccountRoutes.removeCrew, ({ caller, params }) =>
    transact(async (tx) => {
      if (!(await lockVehicle(tx, caller.id, params.id))) throw notFound();
      await removeCrew(tx, caller.id, params.id);
      return { ok: true as const };
    }),
  );

  host.handle(codeListRoutes.all, ({ caller }) => codeListsFor(services, caller.id));

  host.handle(codeListRoutes.goodsKinds, async ({ caller }) =>
    wholeList((await codeListsFor(services, caller.id)).goodsKinds),
  );
}
