// Signed-in people, each with a browser of their own, on the built server: `npm run build` first.
import AxeBuilder from '@axe-core/playwright';
import type { Role } from '@freight-match/core';
import { test as base, type BrowserContext, type Locator, type Page } from '@playwright/test';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { signUpAt, type Person as Account, type PersonDetails } from '../apps/server/test/person';
import { fromBuild, spawnServer } from '../apps/server/test/process';
import { fakeCameraArgs } from './trips/camera';

export interface Browser {
  page: Page;
  open: (path: string) => Promise<unknown>;
  /** Screens under the top one stay in the page, so only what is in sight counts. */
  byId: (testId: string) => Locator;
}

export interface Person extends Browser {
  account: Account;
  call: Account['call'];
}

interface Fixtures {
  /** Signed out, unless given a token. A crash or a request to another host fails the test. */
  newBrowser: (token?: string) => Promise<Browser>;
  person: (role: Role, details?: PersonDetails) => Promise<Person>;
}

interface Server {
  url: string;
  /** On the same address and the same data. */
  restart: () => Promise<void>;
}

export const expect = base.expect.configure({ timeout: 15_000 });

export async function accessibilityFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, and this spares axe a blank page of its own for each run.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag21a', 'wcag2aa', 'wcag21aa', 'wcag22aa'])
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

export const expectAccessible = async (page: Page) =>
  expect(await accessibilityFaults(page)).toEqual([]);

const usual: PersonDetails = {
  name: 'Ayşe Demir',
  phone: '05320000000',
  taxOrIdNo: '12345678950',
  language: 'tr',
};

export const test = base.extend<Fixtures, { server: Server }>({
  viewport: { width: 390, height: 844 },
  launchOptions: {
    executablePath: process.env.CHROMIUM ?? '/usr/bin/chromium',
    args: fakeCameraArgs,
  },

  server: [
    async ({ browserName }, use) => {
      const env = {
        DATA_DIR: await mkdtemp(join(tmpdir(), `freight-${browserName}-`)),
        RATE_LIMIT_SCALE: '1000',
      };
      let running = await spawnServer({ cli: fromBuild, env });
      const { url } = running;
      await use({
        url,
        async restart() {
          await running.stop();
          running = await spawnServer({ cli: fromBuild, env: { ...env, PORT: new URL(url).port } });
        },
      });
      await running.stop();
      await rm(env.DATA_DIR, { recursive: true });
    },
    { scope: 'worker', timeout: 90_000 },
  ],

  newBrowser: async ({ browser, server }, use, testInfo) => {
    testInfo.setTimeout(90_000);
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    await use(async (token) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => faults.push(String(error.stack)));
      page.on('request', (request) => {
        if (/^https?:/.test(request.url()) && !request.url().startsWith(server.url))
          faults.push(`Outside request: ${request.url()}`);
      });
      if (token)
        await page.addInitScript((value) => localStorage.setItem('session-token', value), token);
      return {
        page,
        open: (path) => page.goto(`${server.url}/app/${path}`),
        byId: (testId) => page.getByTestId(testId).filter({ visible: true }),
      };
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },

  person: ({ newBrowser, server }, use) =>
    use(async (role, details) => {
      const account = await signUpAt(server.url, role, { ...usual, ...details });
      return { ...(await newBrowser(account.token)), account, call: account.call };
    }),
});
