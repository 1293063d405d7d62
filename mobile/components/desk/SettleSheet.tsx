import { isOpen } from '@flower/domain/invoiceRules';
import { issuedAmountSchema, settlementSchema, type Invoice } from '@flower/domain/invoices';
import { groupDigits } from '@flower/domain/money';
import { readAmount } from '@flower/domain/typed';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { useSettleInvoice } from '@/hooks/desk/useSettling';
import { leaveFromSheet } from '@/hooks/ui/useSheetStack';
import { useSubmit } from '@/hooks/ui/useSubmit';
import { showToast } from '@/store/toast';
import { WordNotice } from './WordNotice';

const formSchema = settlementSchema
  .pick({ note: true })
  .extend({ issuedAmount: z.string().transform(readAmount).pipe(issuedAmountSchema) });

/** The two ways out of a differing amount: the receipts are corrected, or the wholesaler is asked to correct its own. */
export function SettleSheet({ invoice, onClose }: { invoice: Invoice; onClose: () => void }): ReactElement {
  const { t } = useTranslation('settling', { keyPrefix: 'settle' });
  const { id, word, asked } = invoice;
  const settle = useSettleInvoice(invoice);
  const issuedSoFar = word?.isIssued ? word.amount : (asked?.totalAmount ?? 0);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { issuedAmount: groupDigits(issuedSoFar), note: '' },
  });
  const submission = useSubmit(form, async (settlement) => {
    const { askState } = await settle.mutateAsync(settlement);
    onClose();
    showToast(t(askState === 'to_ask' ? 'sendNext' : 'done'), 'good');
  });
  return (
    <FormSheet title={t('title')} submitLabel={t('keep')} {...{ submission, onClose }}>
      <WordNotice invoice={invoice} />
      <Text variant="heading">{t('theirs')}</Text>
      <Text>{t(isOpen(invoice) ? 'correctReceipts' : 'reviseFirst')}</Text>
      <Button
        variant="secondary"
        label={t('showReceipts')}
        onPress={() => leaveFromSheet(onClose, () => router.push(`/invoice/${id}`))}
      />
      <Text variant="heading">{t('ours')}</Text>
      <FormTextField
        control={form.control}
        name="issuedAmount"
        label={t('issuedSoFar')}
        hint={t('issuedHint')}
        keyboardType="numbers-and-punctuation"
        onSubmitEditing={submission.submit}
      />
      <FormTextField control={form.control} name="note" label={t('note')} onSubmitEditing={submission.submit} />
    </FormSheet>
  );
}
