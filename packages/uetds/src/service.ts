const MINISTRY_HOST = 'servis.turkiye.gov.tr';

const ministryPaths: Readonly<Record<string, Service>> = {
  '/services/g2g/kdgm/uetdsesya': 'production',
  '/services/g2g/kdgm/test/uetdsesya': 'ministry_test',
};

/** Only what is sent to `production` is a legal filing. */
export type Service = 'production' | 'ministry_test' | 'other';

export function serviceAt(address: string): Service {
  const { origin, pathname } = new URL(address);
  if (origin !== `https://${MINISTRY_HOST}`) return 'other';
  return ministryPaths[pathname.replace(/\/$/, '')] ?? 'other';
}

// The test service's own plates are no valid plates, so a vehicle is given their look-alike.
const testPlates: Readonly<Record<string, string>> = {
  '06TST123': '06TEST123',
  '34TST123': '34TEST123',
};

/** A plate as it is sent to this address. Only the ministry's test service gets another. */
export const plateFor = (address: string, plate: string): string =>
  (serviceAt(address) === 'ministry_test' ? testPlates[plate] : undefined) ?? plate;
