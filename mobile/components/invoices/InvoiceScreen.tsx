import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessagePhoto } from '@/components/chat/MessagePhoto';
import { Card } from '@/components/ui/Card';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useInvoiceDetail } from '@/hooks/invoices/useInvoices';
import { useIsOperator } from '@/hooks/account/useMe';
import { FinishFormSheet } from './FinishFormSheet';
import { DeliveryHistory } from './DeliveryHistory';
import { InvoiceHistory } from './InvoiceHistory';
import { InvoiceReceipts } from './InvoiceReceipts';
import { InvoiceSummary } from './InvoiceSummary';
import { NextStep } from './NextStep';
import { PdfButtons } from './PdfButtons';
import { UndoButton } from './UndoButton';

export function InvoiceScreen(): ReactElement {
  const { t } = useTranslation(['invoices', 'invoiceState', 'collect']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useInvoiceDetail(id);
  const isOperator = useIsOperator();
  const [finishing, setFinishing] = useState(false);
  return (
    <Screen title={query.data ? t(`invoiceState:form.${query.data.taxType}`) : t('title')}>
      <QueryState query={query}>
        {(invoice) => (
          <>
            <InvoiceSummary invoice={invoice} />
            <Card>
              {!isOperator && <NextStep invoice={invoice} />}
              <PdfButtons invoice={invoice} onFinish={() => setFinishing(true)} />
              <UndoButton invoice={invoice} />
            </Card>
            {invoice.stampedPhotoUrl && (
              <Card icon="image-outline" title={t('collect:stampedPhoto')}>
                <MessagePhoto url={invoice.stampedPhotoUrl} />
              </Card>
            )}
            <InvoiceReceipts invoice={invoice} />
            <DeliveryHistory invoiceId={id} />
            <InvoiceHistory invoice={invoice} />
            {finishing && <FinishFormSheet invoice={invoice} onClose={() => setFinishing(false)} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
