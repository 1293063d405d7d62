import { AwsClient } from 'aws4fetch';
import { decodeXML } from 'entities';
import { createHash } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { Outage } from '../outage';

const TIMEOUT_MS = 20_000;
const RETRY_PAUSES_MS = [100, 500];
const INSUFFICIENT_STORAGE = 507;
/** The last two mean that an upload was damaged on the way. */
const PASSING_CODES = ['RequestTimeout', 'OperationAborted', 'BadDigest', 'XAmzContentSHA256Mismatch'];

export interface Bucket {
  endpoint: string;
  name: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

interface Reply {
  status: number;
  body: Buffer;
}

/** Resolves to the reply's body, or to undefined if the store answers with the error code `absent`. */
export type S3Call = (
  method: string,
  path: string,
  options?: { body?: Buffer; absent?: 'NoSuchKey' | 'NoSuchBucket' },
) => Promise<Buffer | undefined>;

/** The text of each element of that name. */
export function elements(xml: Buffer, name: string): string[] {
  const found = xml.toString().matchAll(new RegExp(`<${name}>([^<]*)</${name}>`, 'g'));
  return [...found].map((match) => decodeXML(match[1]!));
}

const codeOf = ({ body }: Reply): string => elements(body, 'Code')[0] ?? '';

function mayPass(reply: Reply | Error): boolean {
  if (reply instanceof Error) return reply.name !== 'TimeoutError';
  if (reply.status === INSUFFICIENT_STORAGE) return false;
  return reply.status >= 500 || [408, 429].includes(reply.status) || PASSING_CODES.includes(codeOf(reply));
}

function errorOf(reply: Reply | Error): Error {
  if (reply instanceof Error) return reply;
  const code = reply.status === INSUFFICIENT_STORAGE ? 'ENOSPC' : undefined;
  return Object.assign(new Error(`HTTP ${reply.status} ${codeOf(reply)}`), { code });
}

/** Signed calls to one bucket. Each is tried again after a failure that may pass, so it must be safe to repeat. */
export function bucketCalls({ endpoint, name, ...credentials }: Bucket): S3Call {
  const signer = new AwsClient({ ...credentials, service: 's3' });
  const base = `${endpoint.replace(/\/+$/, '')}/${name}`;

  const attempt = async (method: string, path: string, body?: Buffer): Promise<Reply> => {
    const checksum = body && { 'content-md5': createHash('md5').update(body).digest('base64') };
    const { url, headers } = await signer.sign(base + path, { method, headers: checksum });
    const response = await fetch(url, { method, headers, body, signal: AbortSignal.timeout(TIMEOUT_MS) });
    return { status: response.status, body: Buffer.from(await response.arrayBuffer()) };
  };

  return async (method, path, { body, absent } = {}) => {
    for (let retry = 0; ; retry += 1) {
      const reply = await attempt(method, path, body).catch((error: Error) => error);
      const isAnswered = !(reply instanceof Error);
      if (isAnswered && reply.status < 300) return reply.body;
      if (isAnswered && codeOf(reply) === absent) return undefined;
      if (!mayPass(reply) || retry === RETRY_PAUSES_MS.length) {
        throw new Outage('The file store failed', { cause: errorOf(reply) });
      }
      await pause(RETRY_PAUSES_MS[retry]);
    }
  };
}
