import type { EntryTask } from '@flower/domain/queue';
import { isCounted } from '@flower/domain/receipts';
import { rejectReasonIn } from '@flower/domain/rejections';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useLanguage } from '@/hooks/ui/useLanguage';

/** What to know about a receipt before typing. */
export function EntryNotices({ task: { receipt, heldBy } }: { task: EntryTask }): ReactElement {
  const { t } = useTranslation('entry');
  const language = useLanguage();
  const { status, paperId, taxType, rejectReason } = receipt;
  return (
    <>
      {heldBy && <Notice tone="warning" message={t('heldBy', { operator: heldBy })} />}
      {paperId && <Notice tone="info" message={t(`split.half.${taxType}`)} />}
      {isCounted(receipt) && <Notice tone="info" message={t(status === 'invoiced' ? 'onInvoice' : 'correcting')} />}
      {status === 'rejected' && (
        <Notice tone="warning" message={t('wasRejected', { reason: rejectReasonIn(rejectReason ?? '', language) })} />
      )}
    </>
  );
}
