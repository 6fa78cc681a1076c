import { SECOND_MS, type Point } from '@freight-match/core';
import { locator } from './locator';

export { locator };
export type { LocationAccess } from './types';

const GIVE_UP_AFTER_MS = 8 * SECOND_MS;

/** Where the device is, or null if it may not or cannot say. It prompts only when told to ask. */
export async function currentPosition({ ask = false } = {}): Promise<Point | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (ask && (await locator.access()) === 'denied') await locator.askForeground();
    if ((await locator.access()) === 'denied') return null;
    // Indoors, a phone may wait for a fix without end.
    const givenUp = new Promise<null>((resolve) => {
      timer = setTimeout(() => resolve(null), GIVE_UP_AFTER_MS);
    });
    return await Promise.race([locator.locate(), givenUp]);
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}
