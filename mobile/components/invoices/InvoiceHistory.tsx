import type { InvoiceDetail } from '@flower/domain/invoices';
import { describeRevisionReason } from '@flower/domain/revisionReasons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessagePhoto } from '@/components/chat/MessagePhoto';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { usePdfDownload } from '@/hooks/invoices/useInvoiceFiles';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { formatWon } from '@/utils/format/format';
import { HistoryEntry } from './HistoryEntry';

/** What was done to the invoice, newest first. A revision shows the total that it replaced, with that PDF. */
export function InvoiceHistory({ invoice }: { invoice: InvoiceDetail }): ReactElement {
  const { t } = useTranslation('invoices', { keyPrefix: 'history' });
  const saving = usePdfDownload('save');
  const language = useLanguage();
  const file = {
    variant: 'secondary',
    icon: 'download-outline',
    className: 'mt-2 self-start',
    disabled: saving.busy,
  } as const;
  return (
    <Card icon="time-outline" title={t('title')}>
      {invoice.events.map(({ action, revision, at, actorEmail, by, amount, note, pdfUrl }, index) => {
        const replaced = action === 'revised' && invoice.history.find((past) => past.revision === revision - 1);
        return (
          <HistoryEntry
            key={index}
            title={amount ? `${t(action)} · ${formatWon(amount)}` : t(action)}
            at={at}
            who={[by && t(`by.${by}`), actorEmail].filter(Boolean).join(' · ')}
            note={note && action === 'revised' ? describeRevisionReason(note, language) : note}
          >
            {replaced && replaced.stampedPhotoUrl && <MessagePhoto url={replaced.stampedPhotoUrl} />}
            {replaced && (
              <Button
                {...file}
                label={t('earlierPdf', { total: formatWon(replaced.totalAmount) })}
                onPress={() => saving.start({ ...invoice, ...replaced })}
              />
            )}
            {pdfUrl && (
              <Button
                {...file}
                label={t('removedPdf')}
                onPress={() => saving.start({ ...invoice, revision, pdfUrl })}
              />
            )}
          </HistoryEntry>
        );
      })}
      <HistoryEntry title={t('created')} at={invoice.createdAt} />
    </Card>
  );
}
