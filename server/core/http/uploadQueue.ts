import { MAX_PHOTO_BYTES } from '@flower/domain/media';
import { Refusal } from '@flower/domain/problems';
import type { FastifyRequest, RouteOptions } from 'fastify';
import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { createTurns } from '../turns';
import { addressOf } from './address';

/**
 * Uploads are held in memory, and only bytes that have come count. Past these bounds an upload is read no further,
 * which costs next to nothing, until there is room or it is let finish.
 */
export const UPLOAD_BOUNDS = {
  bytes: 12 * MAX_PHOTO_BYTES,
  /** The part of `bytes` that is kept for accounts that hold no more than a photo or two. */
  reservedBytes: 4 * MAX_PHOTO_BYTES,
  modestBytes: 4 * 2 ** 20,
  bytesPerAccount: 4 * MAX_PHOTO_BYTES,
  /** How many may finish beyond the bounds, since uploads that are all half read would free nothing. */
  finishing: 4,
  /** Others wait for one that is let finish, so it is cut off after this long a silence. */
  finishingSilenceMs: 10_000,
  open: 2000,
  openPerAccount: 500,
};

export interface Place {
  read: (body: Readable) => Promise<Buffer>;
  /** Frees what the upload holds. Safe to repeat. */
  leave: () => void;
}

export function createUploadQueue(bounds = UPLOAD_BOUNDS): (account: string) => Place {
  const letFinish = createTurns({ atOnce: bounds.finishing, perAccount: 1 });
  const all = { open: 0, bytes: 0 };
  const accounts = new Map<string, typeof all>();
  const paused = new Set<() => void>();

  function lookAgain(): void {
    for (const resume of paused) resume();
    paused.clear();
  }

  return (account) => {
    const own = accounts.get(account) ?? { open: 0, bytes: 0 };
    if (own.open >= bounds.openPerAccount) throw new Refusal('too_often');
    if (all.open >= bounds.open) throw new Refusal('unavailable');
    accounts.set(account, own);
    const left = new AbortController();
    let held = 0;
    let turn: Promise<unknown> | undefined;
    let finishing = false;

    function count(open: number, bytes: number): void {
      held += bytes;
      for (const tally of [all, own]) {
        tally.open += open;
        tally.bytes += bytes;
      }
    }

    const hasRoom = (): boolean =>
      own.bytes < bounds.bytesPerAccount &&
      all.bytes < bounds.bytes - (own.bytes < bounds.modestBytes ? 0 : bounds.reservedBytes);

    function finish(): Promise<unknown> {
      finishing = true;
      lookAgain();
      return once(left.signal, 'abort');
    }

    async function awaitRoom(): Promise<void> {
      while (!finishing && !hasRoom() && !left.signal.aborted) {
        turn ??= letFinish(account, finish, left.signal).catch(() => undefined);
        await new Promise<void>((resume) => paused.add(resume));
      }
    }

    async function read(body: Readable): Promise<Buffer> {
      const chunks: Buffer[] = [];
      let silence: NodeJS.Timeout | undefined;
      try {
        for await (const chunk of body) {
          await awaitRoom();
          left.signal.throwIfAborted();
          count(0, chunk.length);
          chunks.push(chunk);
          if (!finishing) continue;
          silence ??= setTimeout(() => body.destroy(new Refusal('unavailable')), bounds.finishingSilenceMs);
          silence.refresh();
        }
      } finally {
        clearTimeout(silence);
      }
      return Buffer.concat(chunks);
    }

    function leave(): void {
      if (left.signal.aborted) return;
      left.abort();
      count(-1, -held);
      if (own.open === 0) accounts.delete(account);
      lookAgain();
    }

    count(1, 0);
    return { read, leave };
  };
}

const places = new WeakMap<FastifyRequest, Place>();

/** Reads a file of a multipart route's request, as fast as the queue has room for it. */
export function readInQueue(request: FastifyRequest, file: Readable): Promise<Buffer> {
  return places.get(request)!.read(file);
}

/** An `onRoute` hook that gives each request to a multipart route a place in one queue. */
export function queueUploads(): (route: RouteOptions) => void {
  const join = createUploadQueue();
  return (route) => {
    if (!route.schema?.consumes?.includes('multipart/form-data')) return;
    const { handler } = route;
    route.handler = async function (request, reply) {
      if (!request.isMultipart()) return handler.call(this, request, reply);
      if (request.raw.destroyed) throw new Refusal('bad_request');
      const place = join(request.caller?.userId ?? addressOf(request));
      places.set(request, place);
      // Once the body is read its memory stays in use until the handler ends, whatever the client does.
      reply.raw.once('close', () => request.raw.readableEnded || place.leave());
      try {
        return await handler.call(this, request, reply);
      } finally {
        place.leave();
      }
    };
  };
}
