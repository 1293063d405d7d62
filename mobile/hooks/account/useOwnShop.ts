import type { Me } from '@flower/domain/accounts';
import type { Shop, ShopPatch } from '@flower/domain/shops';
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
  /** Changes these fields. A rejected shop is thereby submitted again. */
  change: (shopId: string, patch: ShopPatch) => Promise<void>;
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

  async function save(me: Me, saving: Promise<Shop>): Promise<void> {
    try {
      await updateMe({ ...me, shop: await saving });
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
    if (me.user.role !== 'owner' || me.shop) return;
    const certPhotoUrl = await storedCertificate(shop.certPhotoUrl, me.user.id);
    await save(me, api.post('/shops', { ...shop, certPhotoUrl }));
  }

  async function change(shopId: string, patch: ShopPatch): Promise<void> {
    const { me } = useSession.getState();
    if (!me) return;
    const certPhotoUrl = patch.certPhotoUrl && (await storedCertificate(patch.certPhotoUrl, me.user.id));
    await save(me, api.patch(`/shops/${shopId}`, { ...patch, certPhotoUrl }));
  }

  return { signUp, change, progress };
}
