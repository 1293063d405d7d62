import { LIST_LIMITS } from '@flower/domain/hometaxList';
import type { FastifyRequest } from 'fastify';
import { readUpload } from '../../core/http/files';
import type { ListFile } from './lists';

export async function readHometaxUploads(request: FastifyRequest): Promise<ListFile[]> {
  return [{ name: '', bytes: await readUpload(request, LIST_LIMITS.maxBytes) }];
}
