import type { Invoice } from '@flower/domain/invoices';
import { shopInputSchema } from '@flower/domain/shops';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { useChangeInvoiceEmail, useEmailInvoice } from '@/hooks/useDesk';
import { useSubmit } from '@/hooks/useSubmit';

const addressSchema = shopInputSchema.pick({ invoiceEmail: true });

/** After a bounce: corrects the shop's invoice e-mail and sends the invoice there. */
export function AddressSheet({ invoice, onClose }: { invoice: Invoice; onClose: () => void }): ReactElement {
  const { t } = useTranslation('desk');
  const change = useChangeInvoiceEmail(invoice.shopId);
  const email = useEmailInvoice(invoice.id);
  const form = useForm({ resolver: zodResolver(addressSchema), defaultValues: { invoiceEmail: '' } });
  const submission = useSubmit(form, async (patch) => {
    await change.mutateAsync(patch);
    await email.mutateAsync({ resend: false });
    onClose();
  });
  return (
    <FormSheet
      title={t('action.changeAddress')}
      submitLabel={t('address.save')}
      dirty={form.formState.isDirty}
      {...{ submission, onClose }}
    >
      <FormTextField
        control={form.control}
        name="invoiceEmail"
        label={t('address.label')}
        hint={t('address.hint')}
        inputMode="email"
        autoFocus
        autoCapitalize="none"
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}
