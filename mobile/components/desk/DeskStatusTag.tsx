import type { Invoice } from '@flower/domain/invoices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InvoiceStatusTag } from '@/components/invoices/InvoiceStatusTag';
import { StatusTag } from '@/components/ui/StatusTag';
import { COUNT_LOOKS } from './countLooks';

/** For one that is still to issue, how far it has come with its wholesaler says more than its stage. */
export function DeskStatusTag({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation('desk');
  const { stage, askState } = invoice;
  return (
    <>
      {stage !== 'to_issue' && <InvoiceStatusTag invoice={invoice} />}
      {askState && <StatusTag label={t(`count.${askState}`)} {...COUNT_LOOKS[askState]} />}
    </>
  );
}
