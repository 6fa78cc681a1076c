import { MAX_PHOTO_BYTES, MAX_PHOTO_SIDE_PX } from '@freight-match/core';
import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { expect, expectAccessible, test, type Person } from '../harness';
import { addVehicle, openLoad, shownLoad } from './steps';

const speckled = (width: number, height: number) =>
  sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } })
    .png({ compressionLevel: 0 })
    .toBuffer();

async function pick(person: Person, ...files: Buffer[]) {
  const chooser = person.page.waitForEvent('filechooser');
  await person.byId('photo-from-library').click();
  await (
    await chooser
  ).setFiles(files.map((buffer, n) => ({ name: `${n}.png`, mimeType: 'image/png', buffer })));
}

test('a photo over 5 MB is shrunk, posted with the load and seen by a carrier', async ({
  person,
}) => {
  const [owner, carrier] = [await person('cargo'), await person('carrier')];
  const [large, small] = [await speckled(2000, 1000), await speckled(20, 20)];
  expect(large.length).toBeGreaterThan(MAX_PHOTO_BYTES);
  await owner.open(`post-load?copyOf=${(await openLoad(owner)).id}`);
  await owner.byId('review-cargo').click();

  await pick(owner, large, small, small, small, small, small);
  await expect(owner.byId('remove-photo-5')).toBeVisible();
  await expect(owner.byId('photos-error')).toContainText('En çok 5');
  await expect(owner.byId('photo-from-library')).toBeHidden();
  await owner.byId('remove-photo-5').click();
  await expectAccessible(owner.page);
  await owner.byId('next-step').click();
  await owner.byId('publish-load').click();
  const load = await shownLoad(owner);
  expect(load.photoUrls).toHaveLength(4);

  await carrier.open(`loads/${load.id}`);
  await carrier.byId('open-photo-1').click();
  await expect(carrier.byId('photo-viewer').locator('img')).toHaveJSProperty(
    'naturalWidth',
    MAX_PHOTO_SIDE_PX,
  );
  await expectAccessible(carrier.page);
});

test('a file that is no photo is explained, and the vehicle takes another', async ({ person }) => {
  const carrier = await person('carrier');
  const { id } = await addVehicle(carrier);
  await carrier.open('vehicles');
  await carrier.byId(`vehicle-${id}`).click();
  await pick(carrier, Buffer.from('not a picture'));
  await expect(carrier.byId('photos-error')).toContainText('fotoğraf olarak açılamadı');

  await pick(carrier, await speckled(30, 20));
  await expect(carrier.byId('remove-photo-1')).toBeVisible();
  await carrier.byId('save-vehicle').click();
  await expect(carrier.byId(`vehicle-${id}`).locator('img')).toHaveJSProperty('naturalWidth', 30);
});
