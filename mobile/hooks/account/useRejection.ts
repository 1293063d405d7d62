import { rejectReasonIn } from '@flower/domain/rejections';
import type { Shop } from '@flower/domain/shops';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/hooks/ui/useLanguage';

/** What to tell her of a shop that was rejected: the team's note, if they left one. */
export function useRejection(shop: Shop | null | undefined): string | undefined {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  if (shop?.status !== 'rejected') return undefined;
  return shop.rejectNote
    ? t('pending.note', { note: rejectReasonIn(shop.rejectNote, language) })
    : t('pending.rejected');
}
