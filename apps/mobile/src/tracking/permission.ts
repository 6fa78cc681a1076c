import { locator, type LocationAccess } from '../platform/location';

/**
 * Asks for what a trip needs, in the order that the systems demand. `explain` gives the reason
 * before the second question, which on Android 11 and later is a bare page of Settings.
 */
export async function askToShare(explain: () => Promise<boolean>): Promise<LocationAccess> {
  if (['denied', 'approximate'].includes(await locator.access())) await locator.askForeground();
  if ((await locator.access()) === 'foregroundOnly' && (await explain()))
    await locator.askBackground();
  return locator.access();
}
