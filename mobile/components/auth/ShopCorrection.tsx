import type { ReactElement } from 'react';
import { useEffect } from 'react';
import { create } from 'zustand';
import { ShopSheet } from '@/components/settings/ShopSheet';
import { useMe } from '@/hooks/account/useMe';

const useCorrecting = create(() => false);
const close = (): void => useCorrecting.setState(false);

export const correctShop = (): void => useCorrecting.setState(true);

/** Pending's edit sheet. It lives above the routes, because an approval closes Pending while she may be typing. */
export function ShopCorrection(): ReactElement | null {
  const shop = useMe()?.shop;
  const correcting = useCorrecting();
  useEffect(() => close, []);
  return correcting && shop ? <ShopSheet shop={shop} onClose={close} /> : null;
}
