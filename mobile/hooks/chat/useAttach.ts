import { showToast } from '@/store/toast';
import { upload } from '@/utils/api/client';
import { errorMessage } from '@/utils/api/errors';
import { preparePicked } from '@/utils/capture/photos';
import { releasePhoto } from '@/utils/device/captureShelf';
import { pickPhotos } from '@/utils/device/pickPhotos';
import type { PickSource } from '@/utils/device/pickReceiptFiles';
import type { Conversation } from './useConversation';

/** Gives what picks a photo or a file and sends it, a message for each page. */
export function useAttach(send: Conversation['send']): (source: PickSource) => Promise<void> {
  return async (source) => {
    try {
      const [picked] = await pickPhotos(source);
      if (!picked) return;
      const photo = await preparePicked(picked, 'receipt');
      if (!photo.fileName) return await send({ body: '', photo });
      const { url, pageUrls } = await upload('/media', photo).finally(() => releasePhoto(photo.uri));
      for (const attachmentUrl of [url, ...pageUrls]) await send({ body: '', attachmentUrl });
    } catch (error) {
      showToast(errorMessage(error), 'bad');
    }
  };
}
