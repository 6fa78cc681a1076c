import type { Page } from '@playwright/test';
import { signUpAt } from '../../apps/server/test/person';
import { expect, test, type Browser } from '../harness';
import { addVehicle, offerFor, openLoad } from '../loads/steps';

const MAX_TABS = 60;

/** Runs in the page. A field's ring is drawn by the box around it. */
function readFocus() {
  const element = document.activeElement!;
  const { outlineStyle, outlineWidth } = getComputedStyle(element);
  const box = element.closest('div:has(> input, > textarea, > div > input)');
  const boxes = [box, box?.parentElement].map((each) => each && getComputedStyle(each));
  const { top, bottom } = element.getBoundingClientRect();
  return {
    id: element.getAttribute('data-testid') ?? element.ariaLabel ?? element.tagName,
    isControl: element !== document.body && (element as HTMLElement).tabIndex >= 0,
    hasRing:
      (outlineStyle !== 'none' && outlineWidth !== '0px') ||
      (element.matches('input, textarea') &&
        boxes.some((each) => each && each.boxShadow !== 'none')),
    isInSight: element.checkVisibility() && bottom > 0 && top < innerHeight,
    isInDialog: element.closest('[role=dialog]') !== null,
  };
}

/** Every stop on the way must show where the focus is. */
async function step(page: Page, key: 'Tab' | 'Shift+Tab') {
  await page.keyboard.press(key);
  const focus = await page.evaluate(readFocus);
  if (focus.isControl)
    await expect
      .poll(() => page.evaluate(readFocus), focus.id)
      .toMatchObject({ hasRing: true, isInSight: true });
  return focus;
}

function keyboardOf({ page, byId }: Browser) {
  async function reach(testId: string) {
    await expect(byId(testId)).toBeVisible();
    for (let tabs = 0; (await page.evaluate(readFocus)).id !== testId; tabs++) {
      expect(tabs, `Tab reaches ${testId}`).toBeLessThan(MAX_TABS);
      await step(page, 'Tab');
    }
  }
  return {
    async press(testId: string, key: 'Enter' | 'Space' = 'Enter') {
      await reach(testId);
      await page.keyboard.press(key);
    },
    async type(testId: string, text: string) {
      await reach(testId);
      await page.keyboard.type(text);
    },
  };
}

/** Opens a dialog, goes more than once round it each way, and leaves by Escape. */
async function expectModal(browser: Browser, opener: string) {
  const { page, byId } = browser;
  const dialog = page.getByRole('dialog');
  await keyboardOf(browser).press(opener);
  await expect(dialog).toBeVisible();
  const stops = await dialog.locator('button, input, [tabindex="0"]').count();
  for (const key of ['Tab', 'Shift+Tab'] as const) {
    const reached = new Set<string>();
    for (let tabs = 0; tabs < stops + 2; tabs++) {
      const { id, isInDialog } = await step(page, key);
      expect(isInDialog, `${key} stays inside, at ${id}`).toBe(true);
      reached.add(id);
    }
    expect(reached.size).toBeGreaterThan(1);
  }
  await page.keyboard.press('Escape');
  await expect(dialog).toBeHidden();
  await expect(byId(opener)).toBeFocused();
}

test('by keyboard alone, an owner signs in, posts a load and accepts an offer', async ({
  newBrowser,
  person,
  server,
}) => {
  const [{ email, password }, carrier] = [
    await signUpAt(server.url, 'cargo'),
    await person('carrier'),
  ];
  const owner = await newBrowser();
  const { page, byId } = owner;
  const { press, type } = keyboardOf(owner);
  await owner.open('');
  await type('email', email);
  await type('password', `${password}\n`);

  await press('post-load');
  await type('load-description', 'Cam');
  await press('next-step');
  await expectModal(owner, 'load-origin');
  for (const [picker, town] of Object.entries({
    'load-origin': 'Sinop',
    'load-destination': 'Rize',
  })) {
    await press(picker);
    await type('place-search', town);
    await expect(byId('place-result-0')).toContainText(town);
    await press('place-result-0');
    await expect(byId(picker)).toBeFocused();
  }
  await press('next-step');
  await type('load-weight', '12 ton');
  await press('next-step');
  await press('load-vehicle-truck', 'Space');
  await press('next-step');
  await press('publish-load');

  await page.waitForURL(/\/loads\//);
  const offer = await offerFor(carrier, page.url().split('/').at(-1)!, 25_000);
  await expectModal(owner, `accept-offer-${offer.id}`);
  await press(`accept-offer-${offer.id}`);
  await press('confirm-yes');
  await expect(byId('loading-code')).toHaveText(/^\d{6}$/);
});

test('by keyboard alone, a carrier filters loads and offers, and comes back to the same card', async ({
  person,
}) => {
  const [owner, carrier] = [await person('cargo'), await person('carrier')];
  const [load] = [
    await openLoad(owner, { vehicleType: 'tow' }),
    await addVehicle(carrier, { type: 'tow' }),
  ];
  const { page, byId } = carrier;
  const { press, type } = keyboardOf(carrier);
  await carrier.open('home');
  await press('tab-find-loads');

  await expectModal(carrier, 'open-filters');
  await press('open-filters');
  await press('filter-vehicle-tow', 'Space');
  await press('show-loads');
  await press(`load-${load.id}`);
  await expect(page).toHaveTitle(/^Kocaeli → Ankara/);
  await type('offer-price', '9.500');
  await press('make-offer');
  await expect(byId('withdraw-offer')).toBeVisible();

  await press('back');
  await expect(byId(`load-${load.id}`)).toBeFocused();
});
