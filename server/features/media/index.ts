import { sheetsOf } from '@flower/domain/receipts';
import { inArray } from 'drizzle-orm';
import { on } from '../../core/events';
import type { Feature } from '../../core/feature';
import { removeFiles } from '../../core/fileRemoval';
import { dropUnusedPhotos } from '../../core/photos';
import { photos } from '../../db/schema/media';
import { receiptChanged, receiptDeleted } from '../../ledger/events';
import { mediaRoutes } from './routes';
import { dropStaleUploads } from './staleUploads';

export const media: Feature = {
  routes: [mediaRoutes],
  jobs: [dropStaleUploads, removeFiles],
  reactions: [
    on(receiptDeleted, (tx, receipt) => dropUnusedPhotos(tx, inArray(photos.url, sheetsOf(receipt)))),
    on(receiptChanged, async (tx, { before, after }) => {
      const replaced = sheetsOf(before).filter((url) => !sheetsOf(after).includes(url));
      if (replaced.length > 0) await dropUnusedPhotos(tx, inArray(photos.url, replaced));
    }),
  ],
};
