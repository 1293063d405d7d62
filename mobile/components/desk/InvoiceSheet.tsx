import { formatApprovalNo } from '@flower/domain/approvalNo';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeliveryHistory } from '@/components/invoices/DeliveryHistory';
import { InvoiceOverview } from '@/components/invoices/InvoiceOverview';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { ValueRow } from '@/components/ui/ValueRow';
import { useInvoiceDetail } from '@/hooks/invoices/useInvoices';
import { leaveFromSheet } from '@/hooks/ui/useSheetStack';
import { formatMonth } from '@/utils/format/format';
import { DeskStatusTag } from './DeskStatusTag';
import { InvoiceActions } from './InvoiceActions';
import { WordNotice } from './WordNotice';

/** One invoice with everything that an operator can do to it. It stays open, and current, from one step to the next. */
export function InvoiceSheet({ id, onClose }: { id: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['desk', 'settling']);
  const query = useInvoiceDetail(id);
  const showDetail = (): void => leaveFromSheet(onClose, () => router.push(`/invoice/${id}`));
  return (
    <Sheet visible title={query.data?.shopName ?? ''} onClose={onClose}>
      <QueryState query={query}>
        {(invoice) => (
          <>
            <InvoiceOverview
              invoice={invoice}
              title={`${invoice.wholesalerName} · ${formatMonth(invoice.yearMonth)}`}
              status={<DeskStatusTag invoice={invoice} />}
              onPress={showDetail}
            >
              {invoice.approvalNo && <ValueRow label={t('approvalNo')} value={formatApprovalNo(invoice.approvalNo)} />}
            </InvoiceOverview>
            <WordNotice invoice={invoice} />
            {invoice.stage === 'void' && <Notice tone="warning" message={t('settling:void.notice')} />}
            {invoice.askState === 'held' && <Notice tone="warning" message={t('settling:held')} />}
            {invoice.pdfLocked && <Notice tone="warning" message={t('pdf.locked')} />}
            <InvoiceActions invoice={invoice} onShowDetail={showDetail} />
            <DeliveryHistory invoiceId={id} />
          </>
        )}
      </QueryState>
    </Sheet>
  );
}
