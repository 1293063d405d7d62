import { escapeUTF8 } from 'entities';
import { Outage, reasonOf } from '../outage';
import { StartError } from '../settings';
import { bucketCalls, elements, type Bucket, type S3Call } from './s3Calls';
import { MissingFile, type Store } from './store';

/** The one region that must not be named when a bucket is made. */
const DEFAULT_REGION = 'us-east-1';

function checkListing(page: Buffer | undefined): Buffer {
  if (!page?.includes('</ListBucketResult>')) throw new Outage('The reply is not the listing of an S3 bucket');
  return page;
}

async function ensureBucket(call: S3Call, region: string): Promise<void> {
  const exists = async (): Promise<Buffer | undefined> => {
    const page = await call('GET', '?max-keys=1', { absent: 'NoSuchBucket' });
    return page && checkListing(page);
  };
  if (await exists()) return;
  const location = Buffer.from(
    '<CreateBucketConfiguration xmlns="http://s3.amazonaws.com/doc/2006-03-01/">' +
      `<LocationConstraint>${escapeUTF8(region)}</LocationConstraint></CreateBucketConfiguration>`,
  );
  // Another server may be making it at the same moment.
  await call('PUT', '', { body: region === DEFAULT_REGION ? undefined : location }).catch(
    async (error: unknown) => (await exists()) ?? Promise.reject(error),
  );
}

/** Pages by marker, which every store understands. Some ignore the newer continuation tokens. */
async function* listKeys(call: S3Call): AsyncIterable<string> {
  for (let marker = ''; ;) {
    const page = checkListing(await call('GET', marker && `?marker=${encodeURIComponent(marker)}`));
    const keys = elements(page, 'Key');
    yield* keys.filter((key) => !key.endsWith('/'));
    if (elements(page, 'IsTruncated')[0] !== 'true') return;
    const next = elements(page, 'NextMarker')[0] || keys.at(-1);
    if (!next || next === marker) throw new Outage('The file store does not list the rest of the bucket');
    marker = next;
  }
}

/** Opens a bucket of an S3-compatible store, and makes it if it is missing. */
export async function openS3Store(bucket: Bucket): Promise<Store> {
  const call = bucketCalls(bucket);
  await ensureBucket(call, bucket.region).catch((error: unknown) => {
    throw new StartError(`Cannot use the bucket ${bucket.name} at S3_ENDPOINT: ${reasonOf(error)}`);
  });
  const absent = 'NoSuchKey';
  return {
    put: async (key, body) => void (await call('PUT', `/${key}`, { body })),
    get: async (key) => (await call('GET', `/${key}`, { absent })) ?? Promise.reject(new MissingFile(key)),
    delete: async (key) => void (await call('DELETE', `/${key}`, { absent })),
    keys: () => listKeys(call),
  };
}
