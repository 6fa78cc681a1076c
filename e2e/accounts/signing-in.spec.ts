import { sessionRoutes } from '@freight-match/core';
import { randomUUID } from 'node:crypto';
import { PASSWORD, signUpAt } from '../../apps/server/test/person';
import { expect, expectAccessible } from '../harness';
import { signIn, test } from './visitor';

test('a new account picks the cargo role and reaches the empty cargo Home', async ({
  newBrowser,
}) => {
  const browser = await newBrowser();
  const { page, open, byId } = browser;
  await open('');
  await expect(byId('screen-title')).toHaveText('Giriş yapın');
  await expectAccessible(page);
  await byId('switch-mode').click();
  const email = `${randomUUID()}@example.com`;
  await signIn(browser, { email, password: 'kısa' });
  await expect(byId('password-error')).toHaveText('En az 8 karakter yazın.');
  await signIn(browser, { email, password: PASSWORD });

  await expect(byId('role-setup-screen')).toBeVisible();
  await page.reload();
  await byId('role-cargo').click();
  await byId('name').fill('Ayşe Yılmaz');
  await byId('phone').fill('0532');
  await byId('tax-or-id-no').fill('12345678901');
  await byId('submit').click();
  await expect(byId('phone-error')).toBeVisible();
  await expect(byId('tax-or-id-no-error')).toBeVisible();
  await expectAccessible(page);
  await byId('sign-out').click();
  await byId('confirm-no').click();
  await byId('phone').fill('0532 111 22 33');
  await byId('phone').press('Enter');
  await expect(byId('company-name')).toBeFocused();
  await byId('tax-or-id-no').fill('10000000146');
  await byId('tax-or-id-no').press('Enter');

  await expect(byId('home-empty')).toContainText('Henüz yük yok');
  await page.reload();
  await expect(byId('home-empty')).toBeVisible();
});

test('a wrong password can be tried again, and the link that was opened is then followed', async ({
  newBrowser,
  server,
}) => {
  const account = await signUpAt(server.url, 'cargo');
  const browser = await newBrowser();
  const { open, byId } = browser;
  await open('profile/team');
  await byId('switch-language').click();
  await signIn(browser, { ...account, password: 'a wrong one' });
  await expect(byId('form-error')).toHaveText('The email or the password is wrong.');

  await signIn(browser, account);
  await expect(byId('screen-title')).toHaveText('My team');
  await byId('back').click();
  await expect(byId('cargo-home')).toBeVisible();
});

test('signing out kills the token and leaves nothing of the user on the device', async ({
  member,
  server,
}) => {
  const browser = await member('cargo');
  const { page, byId, account } = browser;
  const stored = () => page.evaluate('JSON.stringify(localStorage)');
  await expect.poll(stored).toContain(account.email);
  const token = await page.evaluate('localStorage.getItem("session-token")');

  await byId('tab-profile').click();
  await byId('sign-out').click();
  await byId('confirm-yes').click();
  await expect(byId('sign-in-screen')).toBeVisible();
  await expect.poll(stored).not.toContain(account.email);
  const reply = await fetch(server.url + sessionRoutes.me.path, {
    headers: { authorization: `Bearer ${String(token)}` },
  });
  expect(reply.status).toBe(401);

  await signIn(browser, await signUpAt(server.url, 'carrier'));
  await expect(byId('carrier-home')).toBeVisible();
});
