import { Refusal } from '@flower/domain/problems';
import contentDisposition from 'content-disposition';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Readable } from 'node:stream';
import { readInQueue } from './uploadQueue';

/** Spread into the schema of a route that takes a multipart `file`. */
export const MULTIPART = { consumes: ['multipart/form-data'], description: 'Send the file as the part `file`.' };

/** Room for the multipart headers around a file of exactly the limit. */
const ENVELOPE_BYTES = 16_384;

export interface UploadedFile {
  name: string;
  bytes: Buffer;
}

/** Every file that the request carries. `maxBytes` is for all of them together. */
export async function readUploads(
  request: FastifyRequest,
  { maxBytes, maxFiles }: { maxBytes: number; maxFiles: number },
): Promise<UploadedFile[]> {
  if (!request.isMultipart()) return [];
  const tooLarge = (): Refusal =>
    new Refusal('file_too_large', { params: { megabytes: maxBytes / 2 ** 20 }, field: 'file' });
  if (Number(request.headers['content-length']) > maxBytes + ENVELOPE_BYTES) throw tooLarge();
  const files: UploadedFile[] = [];
  let room = maxBytes;
  try {
    for await (const part of request.files({ limits: { fileSize: maxBytes, fields: 10, fieldSize: 1000 } })) {
      if (files.length === maxFiles) throw new Refusal('too_many_files', { params: { maxFiles }, field: 'file' });
      const bytes = await readInQueue(request, part.file);
      room -= bytes.length;
      if (part.file.truncated || room < 0) throw tooLarge();
      files.push({ name: part.filename ?? '', bytes });
    }
    return files;
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge();
    throw error instanceof Refusal ? error : new Refusal('bad_request');
  }
}

/** The uploaded file's bytes, or undefined if the request carries no file. */
export async function readOptionalUpload(request: FastifyRequest, maxBytes: number): Promise<Buffer | undefined> {
  return (await readUploads(request, { maxBytes, maxFiles: 1 }))[0]?.bytes;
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
