import type { InvoiceDetail } from '@flower/domain/invoices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { usePdfDownload } from '@/hooks/invoices/useInvoiceFiles';
import { formatWon } from '@/utils/format/format';
import { HistoryEntry } from './HistoryEntry';

/** What was done to the invoice, newest first. A revision shows the total that it replaced, with that PDF. */
export function InvoiceHistory({ invoice }: { invoice: InvoiceDetail }): ReactElement {
  const { t } = useTranslation('invoices', { keyPrefix: 'history' });
  const saving = usePdfDownload('save');
  return (
    <Card icon="time-outline" title={t('title')}>
      {invoice.events.map(({ action, revision, at, actorEmail, note }, index) => {
        const replaced = action === 'revised' && invoice.history.find((past) => past.revision === revision - 1);
        return (
          <HistoryEntry key={index} title={t(action)} at={at} who={actorEmail} note={note}>
            {replaced && (
              <Button
                variant="secondary"
                icon="download-outline"
                className="mt-2 self-start"
                label={t('earlierPdf', { total: formatWon(replaced.totalAmount) })}
                disabled={saving.busy}
                onPress={() => saving.start({ ...invoice, ...replaced })}
              />
            )}
          </HistoryEntry>
        );
      })}
      <HistoryEntry title={t('created')} at={invoice.createdAt} />
    </Card>
  );
}
