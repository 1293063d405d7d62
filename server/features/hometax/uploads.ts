import { LIST_LIMITS } from '@flower/domain/hometaxList';
import { Refusal } from '@flower/domain/problems';
import type { FastifyRequest } from 'fastify';
import { readUploads, type UploadedFile } from '../../core/http/files';

export async function readHometaxUploads(request: FastifyRequest): Promise<UploadedFile[]> {
  const files = await readUploads(request, LIST_LIMITS);
  if (!files.some(({ bytes }) => bytes.length > 0)) throw new Refusal('file_required', { field: 'file' });
  return files;
}
