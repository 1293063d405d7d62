import { idParamsSchema } from '@flower/domain/api';
import { documentKind, MAX_PHOTO_BYTES, MAX_SCAN_PAGES, uploadedSchema } from '@flower/domain/media';
import { MAX_SHEETS } from '@flower/domain/receipts';
import { z } from 'zod';
import type { Routes } from '../../core/http/api';
import { MULTIPART, readUpload, whenAbandoned } from '../../core/http/files';
import { photoUrlOf } from '../../core/photos';
import { drawPages } from './pages';
import { readPhoto, storePhoto } from './photos';

export const mediaRoutes: Routes = (api, services) => {
  api.post(
    '/media',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'Upload a photo, or a PDF or TIFF of several pages',
        ...MULTIPART,
        response: { 200: uploadedSchema },
      },
    },
    async (request, reply) => {
      const { userId, role } = request.caller;
      const bytes = await readUpload(request, MAX_PHOTO_BYTES);
      const kind = documentKind(bytes);
      const maxPages = role === 'operator' ? MAX_SCAN_PAGES : MAX_SHEETS;
      const pages = kind ? await drawPages(userId, { kind, bytes, maxPages }, whenAbandoned(reply)) : [bytes];
      const urls: string[] = [];
      for (const page of pages) urls.push(await storePhoto(services, userId, page));
      return { url: urls[0]!, pageUrls: urls.slice(1) };
    },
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
