import { Readable } from 'node:stream';
import { expect, test } from 'vitest';
import { openStore } from '../backing';
import { outageCode, reasonOf } from '../outage';
import { readSettings } from '../settings';
import { MissingFile } from '../storage/store';
import { startOldS3 } from './support/oldS3';

const BYTES = Buffer.from('계산서');

async function newBucket(options?) {
  const s3 = await startOldS3(options);
  return { s3, store: await openStore(readSettings(s3.env)) };
}

test('a bucket is made in its region, takes checked uploads, and is listed to its end by marker', async () => {
  const { store } = await newBucket({ pageSize: 3 });
  const keys = [...'abcdefg'].map((name) => `invoices/${name}.pdf`);
  for (const key of keys) await store.put(key, BYTES);
  expect(await Readable.from(store.keys()).toArray()).toEqual(keys);
});

test.each([
  [429, 'TooManyRequests'],
  [400, 'RequestTimeout'],
  [400, 'BadDigest'],
  [503, 'SlowDown'],
])('an upload is tried again after %i %s', async (...setback) => {
  const { s3, store } = await newBucket();
  s3.setbacks.push(setback);
  await store.put('a.pdf', BYTES);
  expect(await store.get('a.pdf')).toEqual(BYTES);
});

test('a full store, a missing file and a missing bucket are told apart', async () => {
  const { s3, store } = await newBucket();
  s3.setbacks.push([507, 'StorageFull']);
  expect(await store.put('a.pdf', BYTES).catch(outageCode)).toBe('storage_full');
  await expect(store.get('a.pdf')).rejects.toThrow(MissingFile);
  s3.files = undefined;
  const error = await store.get('a.pdf').catch((caught) => caught);
  expect([outageCode(error), reasonOf(error)]).toEqual(['unavailable', 'HTTP 404 NoSuchBucket']);
});

test('a page that merely answers 200 does not pass for a bucket', async () => {
  const s3 = await startOldS3();
  s3.setbacks.push([200, 'Welcome']);
  await expect(openStore(readSettings(s3.env))).rejects.toThrow('not the listing of an S3 bucket');
});
