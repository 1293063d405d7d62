import type { Invoice } from '@flower/domain/invoices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusTag } from '@/components/ui/StatusTag';
import { STAGE_LOOKS } from './stageLooks';

export function InvoiceStatusTag({ invoice: { stage } }: { invoice: Pick<Invoice, 'stage'> }): ReactElement {
  const { t } = useTranslation('invoiceState');
  return <StatusTag label={t(`stage.${stage}`)} {...STAGE_LOOKS[stage]} />;
}
