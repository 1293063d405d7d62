import { idParamsSchema } from '@flower/domain/api';
import { MAX_PHOTO_BYTES } from '@flower/domain/media';
import { z } from 'zod';
import type { Routes } from '../../core/http/api';
import { MULTIPART, readUpload } from '../../core/http/files';
import { photoUrlOf } from '../../core/photos';
import { readPhoto, storePhoto } from './photos';

export const mediaRoutes: Routes = (api, services) => {
  api.post(
    '/media',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'Upload a photo', ...MULTIPART, response: { 200: z.object({ url: z.string() }) } },
    },
    async (request) => ({
      url: await storePhoto(services, request.caller.userId, await readUpload(request, MAX_PHOTO_BYTES)),
    }),
  );

  api.get(
    '/media/:id',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'A photo or its thumbnail, as JPEG',
        params: idParamsSchema,
        querystring: z.object({ size: z.literal('thumb').optional() }),
      },
    },
    async ({ caller, params, query }, reply) => {
      const bytes = await readPhoto(services, caller, photoUrlOf(params.id), query.size ? 'thumbnail' : 'photo');
      return reply
        .type('image/jpeg')
        .header('cache-control', 'private, max-age=31536000, immutable')
        .header('vary', 'authorization')
        .send(bytes);
    },
  );
};
