import { languages, type Language } from '@freight-match/core';
import { test as base } from '../etds/fixture';
import { accessibilityFaults, expect, type Browser } from '../harness';
import { CONTROLS, layoutFaults, textFaults, thumbFaults } from './faults';
import { audiencesOf, namespaces, screens, type Audience } from './registry';
import { visitsTo } from './visits';
import { createWorld, origin, type World } from './world';

/** Tall, so that lists draw all their rows. */
const NARROW = { width: 320, height: 1600 };
const WIDE = { width: 1280, height: 900 };
/** The status bar and the home bar of an iPhone. */
const BARS = { top: 47, bottom: 34 };

const test = base.extend<object, { world: World }>({
  world: [
    async ({ server }, use) => use(await createWorld(server.url)),
    { scope: 'worker', timeout: 90_000 },
  ],
});
test.describe.configure({ mode: 'parallel' });

const groups: Record<string, Audience[]> = {
  'a cargo owner': ['cargo'],
  'a carrier': ['carrier'],
  'a visitor': ['signedOut', 'roleSetup'],
};

async function settle({ page, byId }: Browser) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await page.waitForLoadState('networkidle');
  await expect(byId('spinner')).toHaveCount(0);
  await expect(byId('crashed-screen').or(byId('retry')).or(byId('not-found'))).toHaveCount(0);
  // A sheet may still be rising.
  await page.waitForFunction(() =>
    document.getAnimations().every(({ effect }) => effect?.getTiming().iterations === Infinity),
  );
}

/** axe is slow, so it sees the phone's layout in one language and the desk's in the other. */
async function faultsOf({ page }: Browser, language: Language, shotName: string) {
  const faults = [
    ...(await page.evaluate(layoutFaults, CONTROLS)),
    ...(await page.evaluate(thumbFaults, { controls: CONTROLS, bars: BARS })),
    ...(await page.evaluate(textFaults, namespaces)),
  ];
  if (process.env.SHOTS)
    await page.screenshot({ path: `${process.env.SHOTS}/${language}/${shotName}.png` });
  if (language === 'en') await page.setViewportSize(WIDE);
  faults.push(...(await accessibilityFaults(page)));
  await page.setViewportSize(NARROW);
  return faults;
}

for (const [who, audiences] of Object.entries(groups))
  for (const language of languages)
    test(`every screen of ${who} is accessible, has its texts and fits 320 px (${language})`, async ({
      newBrowser,
      world,
    }) => {
      test.setTimeout(300_000);
      for (const audience of audiences) {
        const browser = await newBrowser(world.tokens[audience]);
        const { page, open, byId } = browser;
        await page.setViewportSize(NARROW);
        const devTools = await page.context().newCDPSession(page);
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: BARS });
        await page.emulateMedia({ reducedMotion: 'reduce' });
        await page.context().grantPermissions(['geolocation']);
        await page.context().setGeolocation({ latitude: origin.lat, longitude: origin.lng });
        await page.addInitScript((value) => localStorage.setItem('language', value), language);

        for (const screen of screens.filter((entry) => audiencesOf(entry).includes(audience))) {
          let state = 0;
          for (const [address, ...presses] of visitsTo(screen, world))
            for (const press of [undefined, ...presses]) {
              await (press ? byId(press).click() : open(address));
              await settle(browser);
              // An address that the app does not know would lead Home.
              expect(page.url()).toContain(`/app/${address.split('?')[0]}`);
              const name = `${audience}-${screen.name}-${state++}`;
              expect.soft(await faultsOf(browser, language, name), name).toEqual([]);
            }
        }
      }
    });
