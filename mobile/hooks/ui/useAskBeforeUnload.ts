import { useEffect } from 'react';
import { askBeforeUnload } from '@/utils/device/unload';

/** While `active`, a browser asks before the page is reloaded or closed. */
export function useAskBeforeUnload(active: boolean): void {
  useEffect(() => (active ? askBeforeUnload() : undefined), [active]);
}
