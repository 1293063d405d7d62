import { formatApprovalNo } from '@flower/domain/approvalNo';
import { formatBizRegNo } from '@flower/domain/bizRegNo';
import { canMove } from '@flower/domain/invoiceRules';
import type { InvoiceDetail } from '@flower/domain/invoices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { formatMonth, formatWon } from '@/utils/format/format';
import { InvoiceTags } from './InvoiceTags';

export function InvoiceSummary({ invoice }: { invoice: InvoiceDetail }): ReactElement {
  const { t } = useTranslation('invoices', { keyPrefix: 'summary' });
  const { t: nameOf } = useTranslation('collect', { keyPrefix: 'medium' });
  const { supplier, buyer, approvalNo, medium } = invoice;
  return (
    <Card icon="document-text-outline" title={supplier.name} subtitle={formatMonth(invoice.yearMonth)}>
      <Text variant="display" tabular>
        {formatWon(invoice.totalAmount)}
      </Text>
      <InvoiceTags invoice={invoice} />
      <View className="gap-1.5">
        {invoice.taxType === 'taxable' && (
          <>
            <ValueRow label={t('supply')} value={formatWon(invoice.supplyAmount)} />
            <ValueRow label={t('vat')} value={formatWon(invoice.vatAmount)} />
          </>
        )}
        <ValueRow label={t('supplierNo')} value={supplier.bizRegNo && formatBizRegNo(supplier.bizRegNo)} />
        <ValueRow label={t('buyer')} value={buyer.name} />
        {approvalNo && <ValueRow label={t('approvalNo')} value={formatApprovalNo(approvalNo)} />}
        {medium && <ValueRow label={t('medium')} value={nameOf(medium)} />}
        <ValueRow
          label="PDF"
          value={t(invoice.pdfAttached ? 'attached' : canMove(invoice, 'receive') ? 'form' : 'copy')}
        />
        {invoice.pdfLocked && <Text variant="caption">{t('locked')}</Text>}
      </View>
    </Card>
  );
}
