import { passwordRoutes, RESET_LINK_LIFE_MS, sessionRoutes } from '@freight-match/core';
import { expect, onTestFinished, test } from 'vitest';
import { nextEvent, startServer, type Person, type TestServer } from '../../../test';
import { startMailbox } from '../../../test/accounts';

const newPassword = 'yepyeni-şifre';

const signsIn = async (server: TestServer, { email }: Person, password: string) =>
  (await server.stranger.fetch('/auth/signin', { json: { email, password } })).ok;

async function startWithMail() {
  const mailbox = await startMailbox();
  onTestFinished(mailbox.close);
  const server = await startServer({
    config: { smtpUrl: mailbox.url, publicUrl: 'https://yuk.example' },
  });
  const ayse = await server.signUp('cargo');
  async function mailedToken() {
    const count = mailbox.letters.length;
    await server.stranger.call(passwordRoutes.requestReset, { body: { email: ayse.email } });
    await expect.poll(() => mailbox.letters.length, { timeout: 10_000 }).toBe(count + 1);
    return mailbox.letters.at(-1)!.link.split('/').at(-1)!;
  }
  const refusalOf = async (token: string) =>
    (await server.stranger.refused(passwordRoutes.reset, { body: { token, newPassword } })).code;
  return { server, mailbox, ayse, mailedToken, refusalOf };
}

test('a new password kills every token and socket, and gives a new token', async () => {
  const server = await startServer();
  const ayse = await server.signUp('cargo');
  const dropped = nextEvent(await ayse.socket(), 'disconnect');

  const { token } = await ayse.call(passwordRoutes.change, {
    body: { currentPassword: ayse.password, newPassword },
  });

  await dropped;
  expect(await ayse.refused(sessionRoutes.me)).toMatchObject({ status: 401 });
  expect(await server.as(token).call(sessionRoutes.me)).toEqual(ayse.user);
  expect(await signsIn(server, ayse, ayse.password)).toBe(false);
  expect(await signsIn(server, ayse, newPassword)).toBe(true);
});

test('a wrong current password is named, signs nobody out, and cannot be guessed at for long', async () => {
  const ayse = await (await startServer()).signUp('cargo');
  const guess = () =>
    ayse.refused(passwordRoutes.change, { body: { currentPassword: 'a guess', newPassword } });
  expect(await guess()).toMatchObject({
    status: 422,
    fields: { currentPassword: 'This is not your current password.' },
  });
  for (let tries = 1; tries < 10; tries++) await guess();
  expect(await guess()).toMatchObject({ status: 429 });
  expect(await ayse.call(sessionRoutes.me)).toEqual(ayse.user);
});

test('a mailed link sets the password once, and signs out everywhere else', async () => {
  const { server, mailbox, ayse, mailedToken, refusalOf } = await startWithMail();
  const token = await mailedToken();
  expect(mailbox.letters).toEqual([
    { to: ayse.email, link: `https://yuk.example/app/reset-password/${token}` },
  ]);

  const session = await server.stranger.call(passwordRoutes.reset, {
    body: { token, newPassword },
  });

  expect(await server.as(session.token).call(sessionRoutes.me)).toEqual(ayse.user);
  expect(await ayse.refused(sessionRoutes.me)).toMatchObject({ status: 401 });
  expect(await signsIn(server, ayse, newPassword)).toBe(true);
  expect(await refusalOf(token)).toBe('reset_link_dead');
  await server.stranger.fetch(`/app/reset-password/${token}`);
  expect(server.logs.join()).not.toContain(token);
});

test('a link dies with a newer link, after an hour, and with a change of password', async () => {
  const { server, ayse, mailedToken, refusalOf } = await startWithMail();
  const [first, second] = [await mailedToken(), await mailedToken()];
  expect(await refusalOf(first)).toBe('reset_link_dead');
  server.clock.advance(RESET_LINK_LIFE_MS);
  expect(await refusalOf(second)).toBe('reset_link_dead');

  const third = await mailedToken();
  await ayse.call(passwordRoutes.change, { body: { currentPassword: ayse.password, newPassword } });
  expect(await refusalOf(third)).toBe('reset_link_dead');
});

test('an unknown email gets the same answer and no letter, and nobody can be flooded', async () => {
  const { server, mailbox } = await startWithMail();
  const ask = () =>
    server.stranger.fetch('/auth/password-reset', { json: { email: 'nobody@example.com' } });
  const statuses = [await ask(), await ask(), await ask(), await ask()].map(({ status }) => status);
  await server.close();
  expect([statuses, mailbox.letters]).toEqual([[200, 200, 200, 429], []]);
});

test('a mail server that is down is logged without the address', async () => {
  const { server, mailbox, ayse } = await startWithMail();
  await mailbox.close();
  await server.stranger.call(passwordRoutes.requestReset, { body: { email: ayse.email } });
  await server.close();
  expect(server.logs.join()).toContain('A password reset mail was not sent');
  expect(server.logs.join()).not.toContain(ayse.email);
});

test('without SMTP_URL the user is sent to the operator', async () => {
  const { stranger } = await startServer();
  expect(
    await stranger.refused(passwordRoutes.requestReset, { body: { email: 'ayse@example.com' } }),
  ).toMatchObject({ status: 409, code: 'mail_not_set_up' });
});
