import type { Me } from '@flower/domain/accounts';
import type { Shop, ShopInput } from '@flower/domain/shops';
import { useRef, useState } from 'react';
import { updateMe, useSession } from '@/store/session';
import { createAccount } from '@/store/auth';
import { api, uploadPhoto } from '@/utils/api/client';
import { refreshTopics } from '@/store/live/queryClient';
import { hasCode } from '@/utils/api/errors';
import type { SignUpValues } from '@/utils/account/shopForm';

interface OwnShop {
  /** Makes the account, uploads the certificate and submits the shop. Another try skips the steps that are done. */
  signUp: (values: SignUpValues) => Promise<void>;
  /** Submits the shop, or changes it if there is one. */
  save: (input: ShopInput) => Promise<void>;
  /** The share of the certificate sent, while it uploads. */
  progress: number | undefined;
}

export function useOwnShop(): OwnShop {
  const [progress, setProgress] = useState<number>();
  const uploaded = useRef(new Map<string, string>());

  async function storedCertificate(uri: string, userId: string): Promise<string> {
    if (uri.startsWith('/media/')) return uri;
    const key = `${userId} ${uri}`;
    const file = { uri, name: 'certificate.jpg', mimeType: 'image/jpeg' };
    const url =
      uploaded.current.get(key) ??
      (await uploadPhoto(file, { onProgress: setProgress }).finally(() => setProgress(undefined)));
    uploaded.current.set(key, url);
    return url;
  }

  async function save(input: ShopInput): Promise<void> {
    const { me } = useSession.getState();
    if (!me) return;
    const body = { ...input, certPhotoUrl: await storedCertificate(input.certPhotoUrl, me.user.id) };
    try {
      const shop = await (me.shop ? api.patch(`/shops/${me.shop.id}`, body) : api.post('/shops', body));
      await updateMe({ ...me, shop });
      void refreshTopics(['me']);
    } catch (error) {
      // The server clears away a photo that stays unattached.
      if (hasCode(error, 'photo_missing')) uploaded.current.clear();
      // An earlier try was saved, and only its reply was lost.
      if (hasCode(error, 'shop_exists')) return updateMe(await api.get('/me'));
      throw error;
    }
  }

  async function signUp({ email, password, ...shop }: SignUpValues): Promise<void> {
    const me = useSession.getState().me ?? (await createAccount({ email, password }));
    if (me.user.role === 'owner' && !me.shop) await save(shop);
  }

  return { signUp, save, progress };
}
