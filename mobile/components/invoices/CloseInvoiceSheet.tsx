import { earlierAmounts, isOpen } from '@flower/domain/invoiceRules';
import { closingSchema, type Invoice } from '@flower/domain/invoices';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { useHasKeyboard } from '@/hooks/ui/useHasKeyboard';
import { useCloseInvoice } from '@/hooks/invoices/useInvoices';
import { useSubmit } from '@/hooks/ui/useSubmit';
import { showToast } from '@/store/toast';
import { formatMonth, formatWon } from '@/utils/format/format';
import { IssuedAmountQuestion } from './IssuedAmountQuestion';

interface Props {
  /** Keep it current, so that a total that changes shows at once. */
  invoice: Invoice;
  onClose: () => void;
}

/** Marks a partner's invoice issued, or a self-issue one received. It is open while it is mounted. */
export function CloseInvoiceSheet({ invoice, onClose }: Props): ReactElement {
  const { t } = useTranslation('invoiceState', { keyPrefix: 'close' });
  const move = invoice.status === 'self_issue' ? 'receive' : 'issue';
  const close = useCloseInvoice(invoice, move);
  const [issuedAmount, setIssuedAmount] = useState<number>();
  const hasKeyboard = useHasKeyboard();
  const mustAsk = earlierAmounts(invoice).length > 0;

  const form = useForm({ resolver: zodResolver(closingSchema), defaultValues: { approvalNo: '' } });
  const { submit, busy, error } = useSubmit(form, async ({ approvalNo }) => {
    const after = await close.mutateAsync({ approvalNo, issuedAmount, shownAmount: invoice.totalAmount });
    onClose();
    showToast(t(isOpen(after) ? 'reopened' : move === 'issue' ? 'issued' : 'received'), 'good');
  });

  return (
    <Sheet
      visible
      title={t(move === 'issue' ? 'issue' : 'receiveTitle')}
      busy={busy}
      onClose={onClose}
      closeOnBackdrop={!form.formState.isDirty}
    >
      <ValueRow
        bold
        label={`${invoice.wholesalerName} · ${formatMonth(invoice.yearMonth)}`}
        value={formatWon(invoice.totalAmount)}
      />
      {invoice.waitingCount > 0 && <Notice tone="warning" message={t('waiting', { count: invoice.waitingCount })} />}
      {mustAsk ? (
        <IssuedAmountQuestion invoice={invoice} value={issuedAmount} onChange={setIssuedAmount} />
      ) : (
        <Text>{t(`${move}Hint`)}</Text>
      )}
      {move === 'issue' && (
        <FormTextField
          control={form.control}
          name="approvalNo"
          label={t('approvalNo')}
          hint={t('approvalHint')}
          autoFocus={hasKeyboard && !mustAsk}
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={submit}
        />
      )}
      <Notice tone="bad" message={error} />
      <Button label={t(move)} busy={busy} disabled={mustAsk && issuedAmount === undefined} onPress={submit} />
    </Sheet>
  );
}
