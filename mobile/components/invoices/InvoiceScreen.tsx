import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useInvoiceDetail } from '@/hooks/invoices/useInvoices';
import { useIsOperator } from '@/hooks/account/useMe';
import { CloseInvoiceSheet } from './CloseInvoiceSheet';
import { DeliveryHistory } from './DeliveryHistory';
import { InvoiceHistory } from './InvoiceHistory';
import { InvoiceReceipts } from './InvoiceReceipts';
import { InvoiceSummary } from './InvoiceSummary';
import { NextStep } from './NextStep';
import { PdfButtons } from './PdfButtons';

export function InvoiceScreen(): ReactElement {
  const { t } = useTranslation(['invoices', 'invoiceState']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useInvoiceDetail(id);
  const isOperator = useIsOperator();
  const [receiving, setReceiving] = useState(false);
  return (
    <Screen title={query.data ? t(`invoiceState:form.${query.data.taxType}`) : t('title')}>
      <QueryState query={query}>
        {(invoice) => (
          <>
            <InvoiceSummary invoice={invoice} />
            <Card>
              {!isOperator && <NextStep invoice={invoice} />}
              <PdfButtons invoice={invoice} onReceive={() => setReceiving(true)} />
            </Card>
            <InvoiceReceipts invoice={invoice} />
            <DeliveryHistory invoiceId={id} />
            <InvoiceHistory invoice={invoice} />
            {receiving && <CloseInvoiceSheet invoice={invoice} onClose={() => setReceiving(false)} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
