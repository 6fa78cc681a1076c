// People who sign in through the form, so that the app alone manages their token.
import type { Role } from '@freight-match/core';
import { signUpAt } from '../../apps/server/test/person';
import { expect, test as base, type Browser, type Person } from '../harness';

export async function signIn({ byId }: Browser, account: { email: string; password: string }) {
  await byId('email').fill(account.email);
  await byId('password').fill(account.password);
  await byId('password').press('Enter');
}

export const test = base.extend<{ member: (role: Role, name?: string) => Promise<Person> }>({
  member: ({ newBrowser, server }, use) =>
    use(async (role, name = 'Ayşe Yılmaz') => {
      const account = await signUpAt(server.url, role, { name });
      const browser = await newBrowser();
      await browser.open('');
      await signIn(browser, account);
      await expect(browser.byId(`${role}-home`)).toBeVisible();
      return { ...browser, account, call: account.call };
    }),
});
