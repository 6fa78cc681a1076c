import { gebze, izmit, postLoad, standAt } from '../trips/deal';
import { expect, expectAccessible, test } from '../harness';
import { addVehicle } from '../loads/steps';

test('the Route screen plans the way home with a return load, and leads to its offer', async ({
  person,
}) => {
  const [owner, carrier] = [await person('cargo'), await person('carrier')];
  const { byId } = carrier;
  await postLoad(owner);
  await addVehicle(carrier, { homeBase: izmit });

  await carrier.open('route');
  await expect(byId('no-start')).toBeVisible();
  await standAt(carrier, gebze);
  await byId('start-here').click();

  await expect(byId('plan-title')).toHaveText('Gebze → İzmit');
  const km = parseInt(await byId('plan-distance').innerText());
  expect(parseInt(await byId('plan-co2').innerText())).toBeCloseTo(0.9 * km, -0.5);
  await expectAccessible(carrier.page);

  await byId('open-load').click();
  await expect(byId('offer-price')).toBeVisible();
});
