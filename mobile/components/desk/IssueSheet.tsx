import { earlierAmounts, isOpen, vatDrift } from '@flower/domain/invoiceRules';
import { closingSchema, type Closing, type Invoice } from '@flower/domain/invoices';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { UnderReviewNotice } from '@/components/invoices/UnderReviewNotice';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { useCloseInvoice } from '@/hooks/invoices/useInvoices';
import { useHasKeyboard } from '@/hooks/ui/useHasKeyboard';
import { useSubmit } from '@/hooks/ui/useSubmit';
import { showToast } from '@/store/toast';
import { formatMonth, formatWon } from '@/utils/format/format';
import { RunningMonthNotice } from './RunningMonthNotice';
import { WordNotice } from './WordNotice';

const NUMBERINGS = ['earlier', 'current'] as const;

/** Marks a partner's invoice issued. What the wholesaler has not confirmed is put to her as her own statement. */
export function IssueSheet({ invoice, onClose }: { invoice: Invoice; onClose: () => void }): ReactElement {
  const { t } = useTranslation('settling', { keyPrefix: 'issue' });
  const { totalAmount, askState, word, renumbered, waitingCount, underReviewCount, yearMonth } = invoice;
  const close = useCloseInvoice(invoice, 'issue');
  const hasKeyboard = useHasKeyboard();
  const [opened] = useState(invoice);
  const [chosenAmount, setChosenAmount] = useState<number>();
  const [issuedUnder, setIssuedUnder] = useState<Closing['issuedUnder']>();

  const earlier = earlierAmounts(invoice);
  const issuedAmount = earlier.length > 0 ? chosenAmount : totalAmount;
  const asksNumbering = renumbered && issuedAmount === totalAmount;
  const isAnswered = issuedAmount !== undefined && (!asksNumbering || issuedUnder !== undefined);
  const departsFromWord =
    (issuedAmount ?? word?.amount) !== word?.amount || (asksNumbering && issuedUnder === 'current');
  const isHerStatement = askState !== 'confirmed' || departsFromWord;
  const drift = vatDrift(invoice);

  const form = useForm({ resolver: zodResolver(closingSchema), defaultValues: { approvalNo: '' } });
  const { submit, busy, dirty, error } = useSubmit(form, async ({ approvalNo }) => {
    const shown = { shownAmount: totalAmount, shownRevision: opened.revision, shownUnderReview: underReviewCount };
    // An amount is given only as an answer, so that the server still refuses a difference that she has not seen.
    const answered = earlier.length > 0 || askState === 'differing' ? issuedAmount : undefined;
    const after = await close.mutateAsync({ approvalNo, issuedAmount: answered, issuedUnder, ...shown });
    onClose();
    showToast(t(isOpen(after) ? 'reopened' : 'done'), 'good');
  });

  const footer = (
    <>
      <Notice tone="bad" message={error} />
      <Button label={t(isHerStatement ? 'state' : 'title')} busy={busy} disabled={!isAnswered} onPress={submit} />
    </>
  );
  return (
    <Sheet visible title={t('title')} closeOnBackdrop={!dirty} {...{ busy, footer, onClose }}>
      <ValueRow bold label={`${invoice.wholesalerName} · ${formatMonth(yearMonth)}`} value={formatWon(totalAmount)} />
      <WordNotice invoice={invoice} />
      {isHerStatement && <Notice tone="warning" message={t(invoice.asked ? 'unconfirmed' : 'neverAsked')} />}
      <UnderReviewNotice invoice={invoice} />
      <RunningMonthNotice yearMonth={yearMonth} />
      {drift !== 0 && <Notice tone="warning" message={t('drift', { amount: formatWon(Math.abs(drift)) })} />}
      {waitingCount > 0 && <Notice tone="warning" message={t('waiting', { count: waitingCount })} />}
      {earlier.length > 0 && (
        <>
          <Text bold>{t('whichAmount')}</Text>
          <Chips
            label={t('whichAmount')}
            options={[totalAmount, ...earlier].map((value) => ({
              value,
              label: t(value === totalAmount ? 'totalNow' : 'totalEarlier', { amount: formatWon(value) }),
            }))}
            value={chosenAmount}
            onChange={setChosenAmount}
          />
        </>
      )}
      {asksNumbering && (
        <>
          <Text bold>{t('whichNumber')}</Text>
          <Chips
            label={t('whichNumber')}
            options={NUMBERINGS.map((value) => ({ value, label: t(`under.${value}`) }))}
            value={issuedUnder}
            onChange={setIssuedUnder}
          />
        </>
      )}
      <Text>{t(earlier.length > 0 || renumbered ? 'correctionFollows' : 'closes')}</Text>
      <FormTextField
        control={form.control}
        name="approvalNo"
        label={t('approvalNo')}
        hint={t('approvalHint')}
        autoFocus={hasKeyboard && earlier.length === 0 && !renumbered}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={isAnswered ? submit : undefined}
      />
    </Sheet>
  );
}
