import { companyRoutes, DAY_MS, dayOf, offerRoutes, sessionRoutes } from '@freight-match/core';
import { admit } from '../../apps/server/test/accounts';
import { signUpAt } from '../../apps/server/test/person';
import { postTruck, towns } from '../../apps/server/test/availability';
import { offered, underWay } from '../../apps/server/test/journey';
import { expect, expectAccessible } from '../harness';
import { signIn, test } from './visitor';

test('details are edited, and typed text is not lost without a question', async ({ member }) => {
  const { byId } = await member('cargo');
  await byId('tab-profile').click();
  await byId('open-details').click();
  await byId('name').fill('Ayşe Kaya');
  await byId('back').click();
  await byId('confirm-no').click();
  await expect(byId('name')).toHaveValue('Ayşe Kaya');
  await byId('submit').click();
  await expect(byId('profile-name')).toHaveText('Ayşe Kaya');
});

test('language, notification settings and role are changed and kept', async ({ member }) => {
  const { page, byId, account } = await member('cargo');
  await byId('tab-profile').click();
  await byId('switch-language').click();
  await byId('open-notification-settings').click();
  await byId('notify-offers').click();
  await expect
    .poll(async () => (await account.call(sessionRoutes.me)).mutedNotifications)
    .toEqual(['offers']);
  await byId('back').click();
  await byId('change-role').click();
  await byId('confirm-yes').click();
  await expect(byId('tab-find-loads')).toBeVisible();
  await page.reload();
  await expect(byId('tab-find-loads')).toHaveText('Find loads');
});

test('whoever changes the password stays signed in', async ({ member }) => {
  const { page, byId, account } = await member('carrier');
  await byId('tab-profile').click();
  await byId('open-password').click();
  await byId('current-password').fill('a wrong one');
  await byId('new-password').fill('yepyeni-şifre');
  await byId('submit').click();
  await expect(byId('current-password-error')).toHaveText('Şu anki şifreniz bu değil.');
  await byId('back').click();
  await byId('confirm-no').click();
  await byId('current-password').fill(account.password);
  await byId('submit').click();
  await expect(byId('toast')).toContainText('Şifreniz değişti');
  await expect(page).toHaveURL(/profile$/);
  await page.reload();
  await expect(byId('profile-screen')).toBeVisible();
  expect(await account.refused(sessionRoutes.me)).toMatchObject({ status: 401 });
});

test('a colleague joins by a code, and when removed loses the open shipment and its codes', async ({
  member,
  server,
}) => {
  const [founder, colleague] = [await member('cargo'), await member('cargo', 'Can Öztürk')];
  const carrier = await signUpAt(server.url, 'carrier');
  const { offer } = await offered({ owner: founder, carrier, now: () => new Date() });
  const shipment = await founder.call(offerRoutes.accept, { params: { id: offer.id } });
  for (const { open } of [founder, colleague]) await open('profile/team');
  await founder.byId('invite-colleague').click();
  const code = await founder.byId('invitation-code').innerText();
  await expectAccessible(founder.page);

  await colleague.byId('company-code').fill(code);
  await colleague.byId('join-company').click();
  await colleague.byId('confirm-yes').click();
  await expect(colleague.byId('leave-company')).toBeVisible();
  await colleague.byId('back').click();
  await colleague.byId(`shipment-card-${shipment.id}`).click();
  await expect(colleague.byId('loading-code')).toHaveText(shipment.loadingCode!);
  const stored = () => colleague.page.evaluate('JSON.stringify(localStorage)');
  await expect.poll(stored).toContain(carrier.user.phone);

  await founder.byId(`remove-member-${colleague.account.id}`).click();
  await founder.byId('confirm-yes').click();
  await expect(colleague.byId('codes')).toBeHidden();
  await expect.poll(stored).not.toContain(carrier.user.phone);
  await colleague.byId('back').click();
  await expect(colleague.byId('home-empty')).toBeVisible();
});

test('a removed colleague is told, and keeps no copy of a shipment that they had opened', async ({
  member,
  server,
}) => {
  const [owner, carrier] = [
    await signUpAt(server.url, 'cargo'),
    await signUpAt(server.url, 'carrier'),
  ];
  const { shipment } = await underWay({ owner, carrier, now: () => new Date() });
  const { page, open, byId, account } = await admit(owner, await member('cargo'));
  const stored = () => page.evaluate('JSON.stringify(localStorage)');
  await open(`shipments/${shipment.id}`);
  await expect(byId('delivery-code')).toHaveText(shipment.deliveryCode!);
  await expect.poll(stored).toContain('/shipments/:id(');
  await open('home');
  await expect(byId(`shipment-card-${shipment.id}`)).toBeVisible();

  await owner.call(companyRoutes.removeMember, { params: { id: account.id } });

  await expect(byId('home-empty')).toBeVisible();
  await expect(byId('toast')).toContainText('Ekibiniz değişti');
  await expect.poll(stored).not.toContain(shipment.id);
});

test('the export is offered before a deletion, also when the reports cannot be counted', async ({
  member,
}) => {
  const { page, open, byId } = await member('carrier');
  await page.route('**/etdsreports*', (route) => route.fulfill({ status: 503 }));
  await open('profile/delete');
  await expect(byId('export-reports')).toBeVisible();
});

test('a deletion signs the user out and hides them from searches', async ({ member, server }) => {
  const browser = await member('carrier');
  const { byId, account } = browser;
  const owner = await signUpAt(server.url, 'cargo');
  const date = dayOf(Date.now() + DAY_MS);
  const { lat, lng } = towns.edirne;
  const post = await postTruck(account, { areaCenter: towns.edirne, date });
  const search = async () =>
    (await owner.fetch(`/availability?lat=${lat}&lng=${lng}&date=${date}`)).text();
  expect(await search()).toContain(post.id);

  await byId('tab-profile').click();
  await byId('open-deletion').click();
  await expect(byId('delete-account')).toBeDisabled();
  await byId('deletion-word').fill('sil');
  await byId('delete-account').click();

  await expect(byId('sign-in-screen')).toBeVisible();
  await expect(byId('toast')).toContainText('Hesabınız kapatıldı');
  expect(await search()).not.toContain(post.id);
  await signIn(browser, account);
  await expect(byId('form-error')).toBeVisible();
});
