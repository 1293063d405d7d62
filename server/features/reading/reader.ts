import type { Page } from '@flower/domain/reading/page';
import { Piscina } from 'piscina';
import { packagePath } from '../../paths';
import type { ModelFiles } from './engine/networks';

/** Far more than a photo needs, because on a busy machine the thread gets only what time is left over. */
const PATIENCE_MS = 120_000;
const IDLE_MS = 60_000;

/** Rejects if the photo cannot be read, takes too long, or `stopping` fires. */
export type Reader = (photo: Uint8Array, stopping?: AbortSignal) => Promise<Page>;

/** One thread of low priority. It starts on demand and ends when idle, which is what frees WebAssembly's memory. */
export function createReader(models: ModelFiles, { patienceMs = PATIENCE_MS, niceIncrement = 10 } = {}): Reader {
  const pool = new Piscina<Uint8Array, Page>({
    filename: packagePath('dist/reading.worker.js'),
    workerData: models,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_MS,
    niceIncrement,
    resourceLimits: { maxOldGenerationSizeMb: 192, maxYoungGenerationSizeMb: 16 },
  });
  return async (photo, stopping) => {
    stopping?.throwIfAborted();
    const giveUp = new AbortController();
    const abort = (): void => giveUp.abort();
    const timer = setTimeout(abort, patienceMs);
    stopping?.addEventListener('abort', abort);
    try {
      return await pool.run(photo, { signal: giveUp.signal });
    } finally {
      clearTimeout(timer);
      stopping?.removeEventListener('abort', abort);
    }
  };
}
