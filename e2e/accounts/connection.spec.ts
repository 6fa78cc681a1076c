import { CALL_TIMEOUT_MS, passwordRoutes, vehicleRoutes } from '@freight-match/core';
import { expect } from '../harness';
import { test } from './visitor';

const isApi = (url: URL) => !url.pathname.startsWith('/app/');
const truck = (plate: string) => ({ body: { plate, type: 'truck', capacityKg: 24_000 } }) as const;

test('after a cold start with no server, saved lists show under a banner until it is back', async ({
  member,
}) => {
  const { page, byId, account } = await member('carrier');
  const first = await account.call(vehicleRoutes.add, truck('34 CS 101'));
  await byId('tab-vehicles').click();
  await expect(byId(`vehicle-${first.id}`)).toBeVisible();
  await expect
    .poll(() => page.evaluate('localStorage.getItem("offline-copy")'))
    .toContain(first.id);

  await page.route(isApi, (route) => route.abort());
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
  await expect(byId('offline-banner')).toBeVisible();
  await expect(byId(`vehicle-${first.id}`)).toBeVisible();
  await byId(`vehicle-${first.id}`).click();
  await expect(byId('back')).toBeVisible();
  await byId('back').click();

  const second = await account.call(vehicleRoutes.add, truck('34 CS 102'));
  await page.unrouteAll();
  await expect(byId(`vehicle-${second.id}`)).toBeVisible();
  await expect(byId('offline-banner')).toBeHidden();
});

test('a call with no answer asks for a retry after 15 s, and the retry creates nothing twice', async ({
  member,
}) => {
  const { page, open, byId, account } = await member('carrier');
  await page.clock.install();
  await open('vehicle');
  await byId('vehicle-plate').fill('34 CS 103');
  await byId('vehicle-type-truck').click();
  await byId('vehicle-capacity').fill('24 ton');
  // The server gets the first call, and its reply is lost.
  await page.route(
    (url) => url.pathname === '/vehicles',
    (route) => (route.request().method() === 'POST' ? route.fetch() : route.fallback()),
  );
  await byId('save-vehicle').click();
  const saved = async () => (await account.call(vehicleRoutes.list)).items;
  await expect.poll(saved).toHaveLength(1);
  await expect(byId('save-vehicle').getByTestId('spinner')).toBeVisible();

  await page.clock.fastForward(CALL_TIMEOUT_MS);
  await expect(byId('toast')).toContainText('15 saniyede yanıt vermedi');
  await page.unrouteAll();
  await byId('save-vehicle').click();

  await expect(byId('save-vehicle')).toBeHidden();
  expect(await saved()).toHaveLength(1);
});

test('a token that dies elsewhere signs the open app out', async ({ member }) => {
  const { byId, account } = await member('cargo');
  await account.call(passwordRoutes.change, {
    body: { currentPassword: account.password, newPassword: 'başka bir şifre' },
  });
  await expect(byId('sign-in-screen')).toBeVisible();
  await expect(byId('toast')).toContainText('Oturumunuz sona erdi');
});
