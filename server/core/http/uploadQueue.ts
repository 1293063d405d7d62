import { MAX_PHOTO_BYTES } from '@flower/domain/media';
import { Refusal } from '@flower/domain/problems';
import type { FastifyRequest, RouteOptions } from 'fastify';
import { addressOf } from './address';

/** An upload is held in memory whole. Those beyond these bounds wait unread, which costs next to nothing. */
export const UPLOAD_BOUNDS = {
  bytes: 8 * MAX_PHOTO_BYTES,
  /** One account on a slow line must not hold up the others. */
  bytesPerAccount: 4 * MAX_PHOTO_BYTES,
  waiting: 2000,
  waitingPerAccount: 500,
};

interface Upload {
  account: string;
  bytes: number;
  begin: () => void;
}

export interface Place {
  turn: Promise<void>;
  /** Gives up the place or the turn. Safe to repeat. */
  leave: () => void;
}

export function createUploadQueue(bounds = UPLOAD_BOUNDS): (account: string, bytes: number) => Place {
  const waiting = new Set<Upload>();
  const running = new Set<Upload>();
  const bytesOf = new Map<string, number>();
  let totalBytes = 0;

  const count = (account: string, bytes: number): void => {
    totalBytes += bytes;
    const held = (bytesOf.get(account) ?? 0) + bytes;
    if (held > 0) bytesOf.set(account, held);
    else bytesOf.delete(account);
  };

  const admit = (): void => {
    for (const upload of waiting) {
      if ((bytesOf.get(upload.account) ?? 0) + upload.bytes > bounds.bytesPerAccount) continue;
      if (totalBytes + upload.bytes > bounds.bytes) return;
      waiting.delete(upload);
      running.add(upload);
      count(upload.account, upload.bytes);
      upload.begin();
    }
  };

  return (account, bytes) => {
    const queuedBefore = [...waiting].filter((other) => other.account === account).length;
    if (queuedBefore >= bounds.waitingPerAccount) throw new Refusal('too_often');
    if (waiting.size >= bounds.waiting) throw new Refusal('unavailable');
    const upload: Upload = { account, bytes, begin: () => undefined };
    const turn = new Promise<void>((begin) => (upload.begin = begin));
    waiting.add(upload);
    admit();
    const leave = (): void => {
      waiting.delete(upload);
      if (running.delete(upload)) count(account, -bytes);
      admit();
    };
    return { turn, leave };
  };
}

/** A body of unknown length may be of the largest size; a longer one is refused before it is read. */
function declaredBytes({ headers }: FastifyRequest): number {
  return Math.min(Number(headers['content-length'] ?? Infinity), MAX_PHOTO_BYTES);
}

/** An `onRoute` hook that puts the handlers of all multipart routes behind one queue. */
export function queueUploads(): (route: RouteOptions) => void {
  const join = createUploadQueue();
  return (route) => {
    if (!route.schema?.consumes?.includes('multipart/form-data')) return;
    const { handler } = route;
    route.handler = async function (request, reply) {
      if (!request.isMultipart()) return handler.call(this, request, reply);
      if (request.raw.destroyed) throw new Refusal('bad_request');
      const { turn, leave } = join(request.caller?.userId ?? addressOf(request), declaredBytes(request));
      // Once the body is read its memory stays in use until the handler ends, whatever the client does.
      reply.raw.once('close', () => request.raw.readableEnded || leave());
      await turn;
      try {
        return await handler.call(this, request, reply);
      } finally {
        leave();
      }
    };
  };
}
