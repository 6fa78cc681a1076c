// Signed-in people, each with a browser of their own, on the built server: `npm run build` first.
import AxeBuilder from '@axe-core/playwright';
import { createClient, sessionRoutes, type Client, type Role } from '@freight-match/core';
import { test as base, type BrowserContext, type Locator, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fromBuild, spawnServer } from '../apps/server/test/process';
import { fakeCameraArgs } from './trips/camera';

export interface Person {
  page: Page;
  call: Client['call'];
  open: (path: string) => Promise<unknown>;
  /** Screens under the top one stay in the page, so only what is in sight counts. */
  byId: (testId: string) => Locator;
}

interface Server {
  url: string;
  /** On the same address and the same data. */
  restart: () => Promise<void>;
}

export const expect = base.expect.configure({ timeout: 15_000 });

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa'])
    .analyze();
  expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual(
    [],
  );
}

async function signUp(baseUrl: string, role: Role) {
  const body = { email: `${randomUUID()}@example.com`, password: 'a-long-password' };
  const { token } = await createClient({ baseUrl }).call(sessionRoutes.signUp, { body });
  const { call } = createClient({ baseUrl, token: () => token });
  await call(sessionRoutes.setUpRole, {
    body: { role, name: 'Ayşe Demir', phone: '05320000000', taxOrIdNo: '12345678950' },
  });
  return { token, call };
}

export const test = base.extend<{ person: (role: Role) => Promise<Person> }, { server: Server }>({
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

  person: async ({ browser, server }, use, testInfo) => {
    testInfo.setTimeout(90_000);
    const contexts: BrowserContext[] = [];
    const crashes: Error[] = [];
    await use(async (role) => {
      const { token, call } = await signUp(server.url, role);
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => crashes.push(error));
      await page.addInitScript((value) => localStorage.setItem('session-token', value), token);
      return {
        page,
        call,
        open: (path) => page.goto(`${server.url}/app/${path}`),
        byId: (testId) => page.getByTestId(testId).filter({ visible: true }),
      };
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});
