import { on } from '../../core/events';
import type { Feature } from '../../core/feature';
import { removeFiles } from '../../core/fileRemoval';
import { releasePhoto } from '../../core/photos';
import { receiptChanged, receiptDeleted } from '../../ledger/events';
import { mediaRoutes } from './routes';
import { dropStaleUploads } from './staleUploads';

export const media: Feature = {
  routes: [mediaRoutes],
  jobs: [dropStaleUploads, removeFiles],
  reactions: [
    on(receiptDeleted, (tx, { photoUrl }) => releasePhoto(tx, photoUrl)),
    on(receiptChanged, async (tx, { before, after }) => {
      if (before.photoUrl !== after.photoUrl) await releasePhoto(tx, before.photoUrl);
    }),
  ],
};
