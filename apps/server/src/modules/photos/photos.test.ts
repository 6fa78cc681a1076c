import {
  companyRoutes,
  DAY_MS,
  HOUR_MS,
  loadRoutes,
  MAX_PHOTO_BYTES,
  offerRoutes,
  photoRoutes,
  profileRoutes,
  vehicleRoutes,
} from '@freight-match/core';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { startServer, type Person, type TestServer, type Visitor } from '../../../test';
import { admit } from '../../../test/accounts';
import { picture, uploadPhoto as upload } from '../../../test/photos';
import { uploadOf } from '../../../test/sheets';

const form = (bytes: Buffer | string) => ({ body: uploadOf(Buffer.from(bytes)) });

const statuses = (url: string, ...visitors: Visitor[]): Promise<number[]> =>
  Promise.all(visitors.map(async (visitor) => (await visitor.fetch(url)).status));

const storedCount = async (server: TestServer): Promise<number> =>
  (await server.db.selectFrom('photos').select('id').execute()).length;

const loadWith = (server: TestServer, photoUrls: string[]) => ({
  body: {
    origin: { lat: 40.8, lng: 29.43, label: 'Gebze', provinceCode: 41 },
    destination: { lat: 39.92, lng: 32.85, label: 'Ankara', provinceCode: 6 },
    pickupFrom: server.clock.in(HOUR_MS),
    pickupTo: server.clock.in(60 * DAY_MS),
    loadType: 'full' as const,
    weightKg: 12000,
    description: 'Seramik',
    vehicleType: 'truck' as const,
    photoUrls,
  },
});

const truckWith = (photoUrl: string | null) => ({
  body: { plate: '34 ABC 123', type: 'truck' as const, capacityKg: 24000, photoUrl },
});

describe('an upload', () => {
  it('is turned upright and shrunk, and loses its EXIF and GPS', async () => {
    const owner = await (await startServer()).signUp('cargo');
    const sideways = await picture(2400, 1200)
      .withExif({ IFD0: { Make: 'SecretPhone' }, IFD3: { GPSLatitude: '40/1 48/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    expect(sideways.includes('SecretPhone')).toBe(true);

    const reply = await owner.fetch(await upload(owner, sideways));
    const stored = Buffer.from(await reply.arrayBuffer());
    const { width, height, exif } = await sharp(stored).metadata();
    expect({ width, height, exif }).toEqual({ width: 800, height: 1600, exif: undefined });
    expect(stored.includes('SecretPhone')).toBe(false);
    expect(reply.headers.get('content-type')).toBe('image/jpeg');
    expect(reply.headers.get('cache-control')).toBe('no-store');
  });

  it('may be a PNG or a WebP', async () => {
    const server = await startServer();
    const owner = await server.signUp('cargo');
    await upload(owner, await picture().png().toBuffer());
    await upload(owner, await picture().webp().toBuffer());
    expect(await storedCount(server)).toBe(2);
  });

  it('is refused unless it is a whole picture of a bearable size', async () => {
    const server = await startServer();
    const owner = await server.signUp('cargo');
    const [jpeg, png] = [
      await picture(900, 900).jpeg().toBuffer(),
      await picture(900, 900).png().toBuffer(),
    ];
    const files = [
      '',
      'not a picture',
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      jpeg.subarray(0, jpeg.length / 2),
      png.subarray(0, png.length / 2),
      await picture(8100, 8000).png({ compressionLevel: 3 }).toBuffer(),
    ];
    for (const file of files)
      expect(await owner.refused(photoRoutes.upload, form(file))).toMatchObject({
        status: 422,
        fields: { file: expect.any(String) },
      });
    const padded = Buffer.concat([jpeg], MAX_PHOTO_BYTES + 1);
    expect((await owner.refused(photoRoutes.upload, form(padded))).status).toBe(413);
    expect(await storedCount(server)).toBe(0);
  });

  it('is its uploader’s alone until attached, and is swept after a day', async () => {
    const server = await startServer();
    const [owner, carrier] = [await server.signUp('cargo'), await server.signUp('carrier')];
    const [loose, attached] = [await upload(owner), await upload(owner)];
    await owner.call(loadRoutes.post, loadWith(server, [attached]));
    await server.runJobs('sweep-photos');
    expect(await statuses(loose, owner, carrier, server.stranger)).toEqual([200, 404, 401]);

    server.clock.advance(DAY_MS + 1);
    await server.runJobs('sweep-photos');
    expect(await statuses(loose, owner)).toEqual([404]);
    expect(await statuses(attached, owner)).toEqual([200]);
  });
});

describe('a load’s photo', () => {
  it('is seen by exactly those who may open the load', async () => {
    const server = await startServer();
    const [owner, rival] = [await server.signUp('cargo'), await server.signUp('cargo')];
    const carrier = await server.signUp('carrier');
    const url = await upload(owner);
    const load = await owner.call(loadRoutes.post, loadWith(server, [url]));
    expect(load.photoUrls).toEqual([url]);
    expect(await statuses(url, owner, carrier, rival, server.stranger)).toEqual([
      200, 200, 404, 401,
    ]);

    await owner.call(loadRoutes.cancel, { params: { id: load.id } });
    expect(await statuses(url, owner, carrier)).toEqual([200, 404]);
  });

  it('must be the poster’s own, or no load is saved', async () => {
    const server = await startServer();
    const [owner, rival] = [await server.signUp('cargo'), await server.signUp('cargo')];
    const [own, loose, posted] = [await upload(owner), await upload(rival), await upload(rival)];
    await rival.call(loadRoutes.post, loadWith(server, [posted]));
    const sixOfOwn = await Promise.all(Array.from({ length: 6 }, () => upload(owner)));

    for (const urls of [[loose], [own, posted], [own, own], ['/photos/1'], ['photo.jpg'], sixOfOwn])
      expect(await owner.refused(loadRoutes.post, loadWith(server, urls))).toMatchObject({
        status: 422,
        fields: { photoUrls: expect.any(String) },
      });
    expect((await owner.call(loadRoutes.own)).total).toBe(0);
  });

  it('goes with the load when a colleague posts it again, and not with one who is removed', async () => {
    const server = await startServer();
    const founder = await server.signUp('cargo');
    const colleague = await admit(founder, await server.signUp('cargo'));
    const url = await upload(colleague);
    await colleague.call(loadRoutes.post, loadWith(server, [url]));
    await founder.call(loadRoutes.post, loadWith(server, [url]));
    await founder.call(companyRoutes.removeMember, { params: { id: colleague.id } });
    expect(await statuses(url, founder, colleague)).toEqual([200, 404]);
  });
});

describe('a vehicle’s photo', () => {
  it('reaches the cargo side only once the offer is accepted', async () => {
    const server = await startServer();
    const owner = await server.signUp('cargo');
    const [carrier, rival] = [await server.signUp('carrier'), await server.signUp('carrier')];
    const url = await upload(carrier);
    const truck = await carrier.call(vehicleRoutes.add, truckWith(url));
    const load = await owner.call(loadRoutes.post, loadWith(server, []));
    const offer = await carrier.call(offerRoutes.make, {
      params: { id: load.id },
      body: { vehicleId: truck.id, priceTry: 25000 },
    });
    expect(await statuses(url, carrier, owner, rival)).toEqual([200, 404, 404]);

    await owner.call(offerRoutes.accept, { params: { id: offer.id } });
    expect(await statuses(url, carrier, owner, rival)).toEqual([200, 200, 404]);
  });

  it('survives an edit, and is erased when replaced or when the vehicle is deleted', async () => {
    const server = await startServer();
    const [carrier, rival] = [await server.signUp('carrier'), await server.signUp('carrier')];
    const first = await upload(carrier);
    const params = { id: (await carrier.call(vehicleRoutes.add, truckWith(first))).id };
    await carrier.call(vehicleRoutes.edit, { params, ...truckWith(first) });
    const foreign = await upload(rival);
    const refusal = await carrier.refused(vehicleRoutes.edit, { params, ...truckWith(foreign) });
    expect(refusal.fields).toHaveProperty('photoUrl');
    expect(await statuses(first, carrier)).toEqual([200]);

    const second = await upload(carrier);
    await carrier.call(vehicleRoutes.edit, { params, ...truckWith(second) });
    expect(await statuses(first, carrier)).toEqual([404]);
    await carrier.call(vehicleRoutes.remove, { params });
    expect(await statuses(second, carrier)).toEqual([404]);
  });
});

describe('the purge of an account', () => {
  async function purge(server: TestServer, person: Person): Promise<void> {
    await person.call(profileRoutes.requestDeletion);
    server.clock.advance(29 * DAY_MS);
    await server.runJobs();
  }

  it('erases its photos and takes them off the loads that the company keeps', async () => {
    const server = await startServer();
    const founder = await server.signUp('cargo');
    const colleague = await admit(founder, await server.signUp('cargo'));
    const [theirs, kept] = [await upload(colleague), await upload(founder)];
    await colleague.call(loadRoutes.post, loadWith(server, [theirs]));
    const { id } = await founder.call(loadRoutes.post, loadWith(server, [theirs, kept]));

    await purge(server, colleague);
    expect((await founder.call(loadRoutes.get, { params: { id } })).photoUrls).toEqual([kept]);
    expect(await storedCount(server)).toBe(1);
  });

  it('leaves no photo of a company that has ended, or of a carrier', async () => {
    const server = await startServer();
    const [founder, carrier] = [await server.signUp('cargo'), await server.signUp('carrier')];
    const colleague = await admit(founder, await server.signUp('cargo'));
    await colleague.call(loadRoutes.post, loadWith(server, [await upload(colleague)]));
    await colleague.call(companyRoutes.leave);
    await carrier.call(vehicleRoutes.add, truckWith(await upload(carrier)));

    await carrier.call(profileRoutes.requestDeletion);
    await purge(server, founder);
    expect(await storedCount(server)).toBe(0);
  });
});
