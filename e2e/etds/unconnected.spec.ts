import { expect, test } from '../harness';
import { addVehicle } from '../loads/steps';
import { saveReport } from './form-steps';

test.use({ locale: 'tr-TR' });

test('on a server with no U-ETDS address a report waits, and says why', async ({ person }) => {
  const carrier = await person('carrier');
  const { id } = await saveReport(carrier, (await addVehicle(carrier)).id);
  await carrier.open('reports');
  await expect(carrier.byId('queue-blocked')).toContainText('U-ETDS’ye bağlı değil');
  await carrier.byId(`report-${id}`).click();
  await expect(carrier.byId('report-standing')).toContainText(/Henüz bildirilmedi.*bağlı değil/);
  await expect(carrier.byId('resend-report')).toHaveCount(0);
});
