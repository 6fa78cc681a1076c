import { formatPlate, vehicleRoutes } from '@freight-match/core';
import { expect, expectAccessible, test } from '../harness';
import { addVehicle, choosePlace } from './steps';

test('a vehicle is edited, given a home base and deleted', async ({ person }) => {
  const carrier = await person('carrier');
  const [{ id }, other] = [await addVehicle(carrier), await addVehicle(carrier)];
  await carrier.open('vehicles');
  await carrier.byId(`vehicle-${id}`).click();
  const plate = await carrier.byId('vehicle-plate').inputValue();
  await carrier.byId('vehicle-plate').fill(formatPlate(other.plate));
  await carrier.byId('save-vehicle').click();
  await expect(carrier.byId('vehicle-plate-error')).toBeVisible();

  await carrier.byId('vehicle-plate').fill(plate);
  await carrier.byId('vehicle-capacity').fill('25,5 ton');
  await carrier.byId('vehicle-body-frigo').click();
  await choosePlace(carrier, 'vehicle-home-base', 'Bornova');
  await carrier.byId('save-vehicle').click();
  await expect(carrier.byId(`vehicle-${id}`)).toContainText('Tır · Frigo · 25.500 kg');
  await expectAccessible(carrier.page);
  const { homeBase } = await carrier.call(vehicleRoutes.get, { params: { id } });
  expect(homeBase?.label).toContain('Bornova');

  await carrier.byId(`vehicle-${id}`).click();
  await carrier.byId('remove-vehicle').click();
  await carrier.byId('confirm-yes').click();
  await expect(carrier.byId(`vehicle-${other.id}`)).toBeVisible();
  await expect(carrier.byId(`vehicle-${id}`)).toBeHidden();
});
