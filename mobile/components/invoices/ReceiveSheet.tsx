import { earlierAmounts, isOpen } from '@flower/domain/invoiceRules';
import type { Invoice } from '@flower/domain/invoices';
import { differsInVat, MEDIUMS } from '@flower/domain/invoiceWord';
import { readAmount } from '@flower/domain/typed';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '@/components/ui/Checkbox';
import { Field } from '@/components/ui/Field';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { Chips } from '@/components/ui/Chips';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { useIsOperator } from '@/hooks/account/useMe';
import { useCloseInvoice } from '@/hooks/invoices/useInvoices';
import { useStampedPhoto } from '@/hooks/invoices/useStampedPhoto';
import { useSubmit } from '@/hooks/ui/useSubmit';
import { showToast } from '@/store/toast';
import { formatMonth, formatWon } from '@/utils/format/format';
import { receiveFormSchema, reportedAmount } from '@/utils/invoices/receiveForm';
import { IssuedAmountQuestion } from './IssuedAmountQuestion';
import { StampedPhotoField } from './StampedPhotoField';
import { UnderReviewNotice } from './UnderReviewNotice';

const NUMBERS = ['current', 'earlier'] as const;

interface Props {
  /** Keep it current, so that a total that changes shows at once. */
  invoice: Invoice;
  onClose: () => void;
}

/** Marks a self-issue invoice received. It is open while it is mounted. */
export function ReceiveSheet({ invoice, onClose }: Props): ReactElement {
  const { t } = useTranslation(['collect', 'invoiceState', 'invoices']);
  const { totalAmount, waitingCount, underReviewCount } = invoice;
  const isOperator = useIsOperator();
  const receive = useCloseInvoice(invoice, 'receive');
  const photo = useStampedPhoto(invoice.id);
  const reported = reportedAmount(invoice);

  const form = useForm({
    resolver: zodResolver(receiveFormSchema(invoice)),
    defaultValues: {
      isOther: reported !== undefined,
      otherAmount: '',
      issuedAmount: undefined,
      issuedUnder: undefined,
      medium: undefined,
    },
  });
  const { control } = form;
  const { errors } = form.formState;
  const isOther = useController({ control, name: 'isOther' }).field;
  const issuedAmount = useController({ control, name: 'issuedAmount' }).field;
  const issuedUnder = useController({ control, name: 'issuedUnder' }).field;
  const chosenMedium = useController({ control, name: 'medium' }).field;
  const medium = chosenMedium.value ?? (photo.url ? 'paper' : undefined);
  const typedAmount = readAmount(useWatch({ control, name: 'otherAmount' }));

  const submission = useSubmit(form, async (said) => {
    const shown = { shownAmount: totalAmount, shownUnderReview: underReviewCount };
    const after = await receive.mutateAsync({ ...said, medium, stampedPhotoUrl: photo.url, ...shown });
    onClose();
    showToast(t(isOpen(after) ? 'invoiceState:close.reopened' : 'invoiceState:close.received'));
  });

  return (
    <FormSheet
      title={t('invoiceState:close.receiveTitle')}
      submitLabel={t('invoiceState:close.receive')}
      submission={{ ...submission, busy: submission.busy || photo.isUploading }}
      dirty={submission.dirty || photo.url !== undefined}
      onClose={onClose}
    >
      <ValueRow
        bold
        label={`${invoice.wholesalerName} · ${formatMonth(invoice.yearMonth)}`}
        value={formatWon(totalAmount)}
      />
      {waitingCount > 0 && <Notice tone="warning" message={t('invoiceState:close.waiting', { count: waitingCount })} />}
      <UnderReviewNotice invoice={invoice} />
      {reported !== undefined && (
        <Notice
          tone="warning"
          message={
            differsInVat(invoice)
              ? t('invoices:next.standing.otherVat')
              : t('receive.reported', { amount: formatWon(reported) })
          }
        />
      )}
      {earlierAmounts(invoice).length === 0 ? (
        <Text>{t('receive.hint')}</Text>
      ) : (
        <IssuedAmountQuestion
          invoice={invoice}
          value={isOther.value ? undefined : issuedAmount.value}
          onChange={(amount) => {
            isOther.onChange(false);
            issuedAmount.onChange(amount);
          }}
        />
      )}
      <Notice tone="bad" message={errors.issuedAmount && !isOther.value ? t('receive.choose') : null} />
      <Checkbox label={t('receive.other')} value={isOther.value} onChange={isOther.onChange} />
      {isOther.value && (
        <FormTextField
          control={control}
          name="otherAmount"
          label={t('receive.amount')}
          hint={t('receive.amountHint')}
          keyboardType="numeric"
          autoFocus
        />
      )}
      {isOther.value && !!typedAmount && typedAmount !== totalAmount && (
        <Text>{t('invoiceState:close.staysOpen', { total: formatWon(totalAmount) })}</Text>
      )}
      {invoice.renumbered && (
        <Field label={t('receive.renumbered')} error={errors.issuedUnder && t('receive.choose')}>
          <Chips
            label={t('receive.renumbered')}
            options={NUMBERS.map((value) => ({ value, label: t(`receive.${value}`) }))}
            value={issuedUnder.value}
            onChange={issuedUnder.onChange}
          />
        </Field>
      )}
      <Field label={t('receive.medium')}>
        <Chips
          label={t('receive.medium')}
          options={MEDIUMS.map((value) => ({ value, label: t(`medium.${value}`) }))}
          value={medium}
          onChange={chosenMedium.onChange}
        />
      </Field>
      {!isOperator && <StampedPhotoField photo={photo} />}
    </FormSheet>
  );
}
