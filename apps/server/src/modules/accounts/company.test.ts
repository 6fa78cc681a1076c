import {
  COMPANY_CODE_LIFE_MS,
  companyRoutes,
  formatCompanyCode,
  profileRoutes,
} from '@freight-match/core';
import { expect, test } from 'vitest';
import { startServer, type Person } from '../../../test';
import { admit, codeOf } from '../../../test/accounts';

async function start() {
  const server = await startServer();
  const owner = () => server.signUp('cargo', { companyName: 'Yılmaz Gıda' });
  // The oldest account joins last, so that neither age nor id can make a founder.
  const [third, second, founder] = [await owner(), await owner(), await owner()];
  return { server, founder, second, third };
}

const teamOf = async (person: Person) =>
  (await person.call(companyRoutes.get)).members.map(({ id }) => id);

const refusalOf = async (person: Person, code: string) =>
  (await person.refused(companyRoutes.join, { body: { code } })).code;

test('the same company name and tax number make no team, and a code does', async () => {
  const { founder, second } = await start();
  expect(await teamOf(second)).toEqual([second.id]);

  const code = ` ${formatCompanyCode(await codeOf(founder)).toLowerCase()} `;
  const { members } = await second.call(companyRoutes.join, { body: { code } });
  expect(members).toMatchObject([
    { id: founder.id, isFounder: true },
    { id: second.id, isFounder: false },
  ]);
});

test('of two people who use one code at once, one gets in', async () => {
  const { founder, second, third } = await start();
  const json = { code: await codeOf(founder) };
  const replies = await Promise.all(
    [second, third].map((person) => person.fetch('/company/join', { json })),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
  expect(await teamOf(founder)).toHaveLength(2);
});

test('a code dies when replaced, revoked or expired', async () => {
  const { server, founder, second } = await start();
  const [replaced, revoked] = [await codeOf(founder), await codeOf(founder)];
  expect(await refusalOf(second, replaced)).toBe('invitation_unknown');
  await founder.call(companyRoutes.revokeInvitation);
  expect(await refusalOf(second, revoked)).toBe('invitation_unknown');

  const expired = await codeOf(founder);
  server.clock.advance(COMPANY_CODE_LIFE_MS);
  expect(await refusalOf(second, expired)).toBe('invitation_unknown');
  expect((await founder.call(companyRoutes.get)).invitation).toBeNull();
});

test('a refused join does not use up the code', async () => {
  const { founder, second, third } = await start();
  await admit(second, third);
  const code = await codeOf(founder);
  expect(await refusalOf(founder, code)).toBe('already_member');
  expect(await refusalOf(third, code)).toBe('has_colleagues');

  await third.call(companyRoutes.leave);
  await third.call(companyRoutes.join, { body: { code } });
  expect(await teamOf(third)).toEqual([founder.id, third.id]);
});

test('only the founder invites, sees the code and removes, and only within the team', async () => {
  const { founder, second, third } = await start();
  await admit(founder, second);
  await codeOf(founder);

  expect((await second.call(companyRoutes.get)).invitation).toBeNull();
  expect(await second.refused(companyRoutes.invite)).toMatchObject({ status: 403 });
  expect(await second.refused(companyRoutes.revokeInvitation)).toMatchObject({ status: 403 });
  expect(
    await second.refused(companyRoutes.removeMember, { params: { id: founder.id } }),
  ).toMatchObject({ status: 403 });
  for (const { id } of [third, founder])
    expect(await founder.refused(companyRoutes.removeMember, { params: { id } })).toMatchObject({
      status: 404,
    });
  expect(await third.refused(companyRoutes.leave)).toMatchObject({ code: 'no_colleagues' });
});

test.each([
  ['leaves', (founder: Person) => founder.call(companyRoutes.leave)],
  [
    'changes role',
    (founder: Person) => founder.call(profileRoutes.update, { body: { role: 'carrier' } }),
  ],
  ['is deleted', (founder: Person) => founder.call(profileRoutes.requestDeletion)],
])('when the founder %s, the longest-standing member leads and the code dies', async (_, go) => {
  const { server, founder, second, third } = await start();
  await admit(founder, second);
  await admit(founder, third);
  const code = await codeOf(founder);

  await go(founder);

  expect((await third.call(companyRoutes.get)).members).toMatchObject([
    { id: second.id, isFounder: true },
    { id: third.id },
  ]);
  expect(await refusalOf(await server.signUp('cargo'), code)).toBe('invitation_unknown');
});
