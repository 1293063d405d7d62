import { hasReceiptUnderReview } from '@flower/domain/invoiceRules';
import type { Invoice } from '@flower/domain/invoices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';

/** Whoever closes an invoice under this notice says so with `shownUnderReview`. */
export function UnderReviewNotice({ invoice }: { invoice: Invoice }): ReactElement | null {
  const { t } = useTranslation('invoiceState');
  if (!hasReceiptUnderReview(invoice)) return null;
  return <Notice tone="warning" message={t('close.underReview', { count: invoice.underReviewCount })} />;
}
