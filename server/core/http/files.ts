import { Refusal } from '@flower/domain/problems';
import contentDisposition from 'content-disposition';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Readable } from 'node:stream';
import { readInQueue } from './uploadQueue';

/** Spread into the schema of a route that takes a multipart `file`. */
export const MULTIPART = { consumes: ['multipart/form-data'], description: 'Send the file as the part `file`.' };

/** Room for the multipart headers around a file of exactly the limit. */
const ENVELOPE_BYTES = 16_384;

/** The uploaded file's bytes, or undefined if the request carries no file. */
export async function readOptionalUpload(request: FastifyRequest, maxBytes: number): Promise<Buffer | undefined> {
  if (!request.isMultipart()) return undefined;
  const tooLarge = (): Refusal =>
    new Refusal('file_too_large', { params: { megabytes: maxBytes / 2 ** 20 }, field: 'file' });
  if (Number(request.headers['content-length']) > maxBytes + ENVELOPE_BYTES) throw tooLarge();
  try {
    const part = await request.file({ limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1000 } });
    const bytes = part && (await readInQueue(request, part.file));
    if (part?.file.truncated) throw tooLarge();
    return bytes;
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge();
    throw error instanceof Refusal ? error : new Refusal('bad_request');
  }
}

export async function readUpload(request: FastifyRequest, maxBytes: number): Promise<Buffer> {
  const bytes = await readOptionalUpload(request, maxBytes);
  if (!bytes?.length) throw new Refusal('file_required', { field: 'file' });
  return bytes;
}

/** Aborts once nobody waits for this reply any more. */
export function whenAbandoned({ raw }: FastifyReply): AbortSignal {
  const gone = new AbortController();
  raw.once('close', () => gone.abort(new Refusal('bad_request')));
  return gone.signal;
}

export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export function sendDownload(
  reply: FastifyReply,
  file: { name: string; type: string; body: Buffer | Readable },
): FastifyReply {
  return reply
    .type(file.type)
    .header('content-disposition', contentDisposition(file.name))
    .header('cache-control', 'no-store')
    .send(file.body);
}
