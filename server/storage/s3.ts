import { AwsClient } from 'aws4fetch';
import { setTimeout as pause } from 'node:timers/promises';
import { Outage, reasonOf } from '../outage';
import { StartError } from '../settings';
import { MissingFile, type Store } from './store';

const TIMEOUT_MS = 20_000;
const RETRY_PAUSES_MS = [100, 500];

export interface Bucket {
  endpoint: string;
  name: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** The text of each element of that name. Keys hold nothing that XML escapes. */
function elements(xml: Buffer, name: string): string[] {
  return [...xml.toString().matchAll(new RegExp(`<${name}>([^<]*)</${name}>`, 'g'))].map((match) => match[1]!);
}

/** Opens a bucket of an S3-compatible store, and makes it if it is missing. */
export async function openS3Store({ endpoint, name, ...credentials }: Bucket): Promise<Store> {
  const signer = new AwsClient({ ...credentials, service: 's3' });
  const base = `${endpoint.replace(/\/+$/, '')}/${name}`;

  const attempt = async (method: string, path: string, body?: Buffer): Promise<{ status: number; body: Buffer }> => {
    const { url, headers } = await signer.sign(base + path, { method });
    const response = await fetch(url, { method, headers, body, signal: AbortSignal.timeout(TIMEOUT_MS) });
    return { status: response.status, body: Buffer.from(await response.arrayBuffer()) };
  };

  /** Resolves to the reply's body, or to undefined for a 404. Every call here is safe to repeat. */
  const call = async (method: string, path: string, body?: Buffer): Promise<Buffer | undefined> => {
    for (let retry = 0; ; retry += 1) {
      const reply = await attempt(method, path, body).catch((error: Error) => error);
      const isError = reply instanceof Error;
      if (!isError && reply.status < 300) return reply.body;
      if (!isError && reply.status === 404 && method !== 'PUT') return undefined;
      const mayPass = isError ? reply.name !== 'TimeoutError' : reply.status >= 500;
      if (!mayPass || retry === RETRY_PAUSES_MS.length) {
        const cause = isError ? reply : new Error(`HTTP ${reply.status} ${elements(reply.body, 'Code').join()}`);
        throw new Outage('The file store failed', { cause });
      }
      await pause(RETRY_PAUSES_MS[retry]);
    }
  };

  const exists = (): Promise<Buffer | undefined> => call('GET', '?list-type=2&max-keys=1');
  try {
    // Another server may be making it at the same moment.
    if (!(await exists()))
      await call('PUT', '').catch(async (error: unknown) => (await exists()) ?? Promise.reject(error));
  } catch (error) {
    throw new StartError(`Cannot use the bucket ${name} at S3_ENDPOINT: ${reasonOf(error)}`);
  }

  return {
    put: async (key, bytes) => void (await call('PUT', `/${key}`, bytes)),
    get: async (key) => (await call('GET', `/${key}`)) ?? Promise.reject(new MissingFile(key)),
    delete: async (key) => void (await call('DELETE', `/${key}`)),
    keys: async function* () {
      for (let from = ''; ;) {
        const page = await call('GET', `?list-type=2${from}`);
        if (!page) throw new Outage(`The bucket ${name} is gone`);
        yield* elements(page, 'Key').filter((key) => !key.endsWith('/'));
        const [token] = elements(page, 'NextContinuationToken');
        if (!token) return;
        from = `&continuation-token=${encodeURIComponent(token)}`;
      }
    },
  };
}
