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
