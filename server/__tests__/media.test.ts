import { readFileSync } from 'node:fs';
import { Readable } from 'node:stream';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { photos } from '../db/schema/media';
import { drawPages } from '../features/media/pages';
import { fileForm, newPhoto, pendingOwner, uploadedReceipt, verifiedOwner } from './support/client';
import { pdfOf, tiffOf } from './support/pagedFiles';
import { useServer } from './support/server';

const server = useServer();
let owner;
beforeAll(async () => void (owner = await verifiedOwner(server.operator)));

const HEIC = readFileSync(new URL('fixtures/black-top.heic', import.meta.url));
const blank = (width, height, background = 'white', channels = 3) =>
  sharp({ create: { width, height, channels, background } });
const stored = async (bytes, suffix = '') => owner.get((await owner.upload(bytes)) + suffix);
const greyAt = async (jpeg, left, top) =>
  (await sharp(jpeg).extract({ left, top, width: 1, height: 1 }).greyscale().raw().toBuffer())[0];

test('a sideways photo and its thumbnail are stored upright, with no location', async () => {
  const sideways = await blank(400, 300)
    .composite([{ input: await blank(200, 300, 'black').png().toBuffer(), left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  const photo = await stored(sideways);
  const metadata = await sharp(photo).metadata();
  expect([metadata.width, metadata.height, metadata.exif]).toEqual([300, 400, undefined]);
  // Turned a quarter clockwise, the black left half is on top.
  for (const image of [photo, await stored(sideways, '?size=thumb')])
    expect(await greyAt(image, 170, 10)).toBeLessThan(30);
  expect(await greyAt(photo, 10, 390)).toBeGreaterThan(225);
});

test.each([
  ['a till roll', 800, 8000, 720],
  ['a long screenshot', 1080, 20_000, 720],
  ['a 48 MP photo', 8000, 6000, 2309],
])('%s is scaled down, and stays legible', async (_name, width, height, storedWidth) => {
  const metadata = await sharp(await stored(await blank(width, height).jpeg().toBuffer())).metadata();
  expect(metadata.width).toBe(storedWidth);
  expect(metadata.width / metadata.height).toBeCloseTo(width / height, 2);
});

test('a transparent PNG becomes a JPEG on white', async () => {
  const photo = await stored(await blank(50, 50, '#00000000', 4).png().toBuffer());
  expect((await sharp(photo).metadata()).format).toBe('jpeg');
  expect(await greyAt(photo, 5, 5)).toBeGreaterThan(250);
});

test('a clean JPEG is kept byte for byte, and anything appended to one is dropped', async () => {
  const clean = await newPhoto();
  expect((await stored(clean)).equals(clean)).toBe(true);
  const hidden = Buffer.from('37.5N 127.0E');
  for (const tail of [hidden, Buffer.concat([hidden, clean])]) {
    expect((await stored(Buffer.concat([clean, tail]))).includes(hidden)).toBe(false);
  }
});

test('a JPEG whose scan header draws only a warning is accepted', async () => {
  const odd = await blank(60, 80).jpeg().toBuffer();
  const scan = odd.indexOf(Buffer.from([0xff, 0xda]));
  odd[scan + odd.readUInt16BE(scan + 2)] = 0;
  await expect(sharp(odd).toBuffer()).rejects.toThrow('SOS');
  expect(await greyAt(await stored(odd, '?size=thumb'), 5, 5)).toBeGreaterThan(250);
});

test.each([
  ['PDF', () => pdfOf(['#f00', '#00f', '#000']), ['100', '001', '000']],
  ['PDF behind stray text', async () => Buffer.concat([Buffer.from('\ufeff\r\n'), await pdfOf(['#0f0'])]), ['010']],
  ['TIFF', () => tiffOf([255, 0]), ['111', '000']],
  ['HEIC photo', () => HEIC, ['000']],
])('each page of a %s becomes a photo, in order', async (_name, make, colours) => {
  const { url, pageUrls } = await owner.post('/media', fileForm(await make()));
  const cornerOf = async (page) => {
    const pixels = await sharp(await owner.get(page))
      .raw()
      .toBuffer();
    return pixels
      .subarray(0, 3)
      .map((channel) => channel >> 7)
      .join('');
  };
  expect(await Promise.all([url, ...pageUrls].map(cornerOf))).toEqual(colours);
});

test('an operator may send a scan of more pages than one receipt has', async () => {
  const { pageUrls } = await server.operator.post('/media', fileForm(tiffOf(Array(11).fill(0))));
  expect(pageUrls).toHaveLength(10);
});

test('drawing stops at its time limits, and the next file is drawn', async () => {
  const file = { kind: 'pdf', bytes: await pdfOf(Array(10).fill('#000')), maxPages: 10 };
  for (const limits of [
    { pageMs: 1, fileMs: 60_000 },
    { pageMs: 60_000, fileMs: 0 },
  ])
    await expect(drawPages('a', file, undefined, limits)).rejects.toMatchObject({ code: 'file_too_complex' });
  expect(await drawPages('a', file)).toHaveLength(10);
});

test.each([
  ['a locked PDF', () => pdfOf(['#000'], { userPassword: 'secret' }), 415, 'file_locked'],
  ['a truncated PDF', async () => (await pdfOf(['#000'])).subarray(0, 200), 415, 'file_damaged'],
  ['a PDF of 11 pages', () => pdfOf(Array(11).fill('#000')), 413, 'file_too_many_pages'],
  ['a TIFF of 11 pages', () => tiffOf(Array(11).fill(0)), 413, 'file_too_many_pages'],
  ['a TIFF cut in its last page', () => tiffOf([0, 0]).subarray(0, -100), 415, 'file_damaged'],
  ['a TIFF over 50 MP', () => tiffOf([0], { declaredSide: 7100 }), 413, 'photo_too_many_pixels'],
  ['a truncated HEIC photo', () => HEIC.subarray(0, 200), 415, 'file_damaged'],
  ['a truncated JPEG', async () => (await newPhoto(600, 800)).subarray(0, 100_000), 415, 'photo_damaged'],
  ['an empty file', () => Buffer.alloc(0), 400, 'file_required'],
  ['text', () => Buffer.from('영수증'), 415, 'not_a_photo'],
  ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 415, 'not_a_photo'],
  ['a file just over 15 MB', () => Buffer.alloc(15 * 2 ** 20 + 1), 413, 'file_too_large'],
  ['a file far over 15 MB', () => Buffer.alloc(40 * 2 ** 20), 413, 'file_too_large'],
  ['a photo just over 50 MP', () => blank(7100, 7100).jpeg().toBuffer(), 413, 'photo_too_many_pixels'],
])('%s is refused and nothing is stored', async (_name, make, status, code) => {
  const countStored = async () => {
    const files = await Readable.from(server.services.store.keys()).toArray();
    return [files.length, await server.services.db.$count(photos)];
  };
  const before = await countStored();
  expect(await owner.send('POST', '/media', fileForm(await make()))).toMatchObject({ status, body: { code } });
  expect(await countStored()).toEqual(before);
});

test('a photo can be seen and attached only by its shop', async () => {
  const photoUrl = await owner.upload();
  const other = await verifiedOwner(server.operator);
  expect((await other.send('GET', photoUrl)).status).toBe(404);
  await expect(uploadedReceipt(other, { photoUrl })).rejects.toThrow('photo_missing');
  const pending = await pendingOwner(server.url);
  expect((await pending.send('PATCH', `/shops/${pending.shop.id}`, { certPhotoUrl: photoUrl })).body.code).toBe(
    'photo_missing',
  );
  expect((await server.operator.send('GET', photoUrl)).status).toBe(200);
});
