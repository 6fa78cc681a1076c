// A browser that starts signed out, and whose token the app alone manages.
import type { Role } from '@freight-match/core';
import type { BrowserContext, Page } from '@playwright/test';
import { signUpAt, type Person as Account } from '../../apps/server/test/person';
import { expect, test as base, type Person } from '../harness';

export interface Browser extends Omit<Person, 'call'> {
  signIn: (account: { email: string; password: string }) => Promise<void>;
}

interface Fixtures {
  newBrowser: () => Promise<Browser>;
  /** A new account, signed in through the form. */
  member: (role: Role, name?: string) => Promise<Browser & { account: Account }>;
}

/** Saves test-results/shots/<name>.png. */
export const shot = (page: Page, name: string) =>
  page.screenshot({ path: `test-results/shots/${name}.png` });

export const test = base.extend<Fixtures>({
  newBrowser: async ({ browser, server }, use, testInfo) => {
    testInfo.setTimeout(90_000);
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => faults.push(String(error.stack)));
      page.on('request', (request) => {
        if (/^https?:/.test(request.url()) && !request.url().startsWith(server.url))
          faults.push(`Outside request: ${request.url()}`);
      });
      const byId: Browser['byId'] = (testId) => page.getByTestId(testId).filter({ visible: true });
      return {
        page,
        byId,
        open: (path) => page.goto(`${server.url}/app/${path}`),
        async signIn({ email, password }) {
          await byId('email').fill(email);
          await byId('password').fill(password);
          await byId('password').press('Enter');
        },
      };
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },

  member: ({ newBrowser, server }, use) =>
    use(async (role, name = 'Ayşe Yılmaz') => {
      const account = await signUpAt(server.url, role, { name });
      const browser = await newBrowser();
      await browser.open('');
      await browser.signIn(account);
      await expect(browser.byId(`${role}-home`)).toBeVisible();
      return { ...browser, account };
    }),
});
