import type { Locator } from '@playwright/test';
import sharp from 'sharp';
import { expect, test } from '../harness';
import { openLoad } from '../loads/steps';

/** Out of 255. Less than this is lost on a phone in daylight. */
const CLEAR_CHANGE = 16;
const MARGIN_PX = 2;

/** The greatest change of brightness in and just around a part, when something is done. */
async function changeOf(part: Locator, act: () => Promise<unknown>): Promise<number> {
  await part.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await part.boundingBox())!;
  const clip = { x: x - MARGIN_PX, y, width: width + 2 * MARGIN_PX, height };
  const pixels = async () =>
    sharp(await part.page().screenshot({ clip }))
      .greyscale()
      .raw()
      .toBuffer();
  const before = await pixels();
  await act();
  return (await pixels()).reduce((most, now, at) => Math.max(most, Math.abs(now - before[at]!)), 0);
}

test('a card, a tile and a row of a menu each show that they are pressed', async ({ person }) => {
  const owner = await person('cargo');
  const controls = {
    home: `load-${(await openLoad(owner)).id}`,
    'post-load': 'load-type-partial',
    profile: 'open-details',
  };
  for (const [address, testId] of Object.entries(controls)) {
    await owner.open(address);
    const control = owner.byId(testId);
    const hold = () => control.hover().then(() => owner.page.mouse.down());
    expect.soft(await changeOf(control, hold), testId).toBeGreaterThan(CLEAR_CHANGE);
    await owner.page.mouse.move(0, 0);
    await owner.page.mouse.up();
  }
});

test('a browser that darkens pages by itself leaves the colours alone', async ({ newBrowser }) => {
  const { page, open, byId } = await newBrowser();
  await open('sign-in');
  await page.waitForLoadState('networkidle');
  const devTools = await page.context().newCDPSession(page);
  const darken = async () => {
    await page.emulateMedia({ colorScheme: 'dark' });
    await devTools.send('Emulation.setAutoDarkModeOverride', { enabled: true });
  };
  expect(await changeOf(byId('email'), darken)).toBe(0);
});
