import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import { packagePath } from '../../paths';
import type * as documents from '../../templates/drawing.worker';

type Documents = typeof documents;

/** Threads start on demand and leave a core to the requests. */
const drawing = new Piscina<unknown, Uint8Array>({
  filename: packagePath('dist/drawing.worker.js'),
  name: 'drawInvoicePdf',
  minThreads: 0,
  maxThreads: Math.min(2, Math.max(1, availableParallelism() - 1)),
  idleTimeout: 10 * 60_000,
});

export async function drawInWorker<Name extends keyof Documents>(
  name: Name,
  subject: Parameters<Documents[Name]>[0],
): Promise<Buffer> {
  return Buffer.from(await drawing.run(subject, { name }));
}
