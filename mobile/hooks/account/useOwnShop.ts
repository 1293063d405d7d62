import type { Me } from '@flower/domain/accounts';
import type { Shop, ShopInput, ShopPatch } from '@flower/domain/shops';
import { useRef, useState } from 'react';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { updateMe, useSession } from '@/store/session';
import { agreeToPolicies, createAccount } from '@/store/auth';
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

/** An earlier try may have been saved and lost its reply. What she has corrected since then goes on that shop. */
function submitShop(input: ShopInput): Promise<Shop> {
  return api.post('/shops', input).catch(async (error: unknown) => {
    const saved = hasCode(error, 'shop_exists') && (await api.get('/me')).shop;
    if (!saved) throw error;
    return api.patch(`/shops/${saved.id}`, input);
  });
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
      throw error;
    }
  }

  async function signUp({ email, password, agreed, ...shop }: SignUpValues): Promise<void> {
    const account = useSession.getState().me ?? (await createAccount({ email, password, agreed }));
    const me = account.needsAgreement ? await agreeToPolicies() : account;
    const certPhotoUrl = await storedCertificate(shop.certPhotoUrl, me.user.id);
    await save(me, submitShop({ ...shop, certPhotoUrl }));
  }

  async function change(shopId: string, patch: ShopPatch): Promise<void> {
    const { me } = useSession.getState();
    if (!me) return;
    const certPhotoUrl = patch.certPhotoUrl && (await storedCertificate(patch.certPhotoUrl, me.user.id));
    await save(me, api.patch(`/shops/${shopId}`, { ...patch, certPhotoUrl }));
  }

  return { signUp, change, progress };
}

/** Whether another shop is verified under this one's registration number. */
export function useIsNumberTaken(shopId = ''): boolean {
  return useApiQuery('me', `/shops/${shopId}/number-check`, { enabled: shopId !== '' }).data?.taken ?? false;
}
