import type { Invoice } from '@flower/domain/invoices';
import { shopInputSchema } from '@flower/domain/shops';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmailField } from '@/components/auth/EmailField';
import { FormSheet } from '@/components/ui/FormSheet';
import { useChangeInvoiceEmail, useEmailInvoice } from '@/hooks/desk/useDesk';
import { useShop } from '@/hooks/queue/useShops';
import { useSubmit } from '@/hooks/ui/useSubmit';

const addressSchema = shopInputSchema.pick({ invoiceEmail: true });

/** After a bounce: corrects the shop's invoice e-mail and sends the invoice there. */
export function AddressSheet({ invoice, onClose }: { invoice: Invoice; onClose: () => void }): ReactElement {
  const { t } = useTranslation('desk');
  const change = useChangeInvoiceEmail(invoice.shopId);
  const email = useEmailInvoice(invoice.id);
  // Most bounces are one wrong letter, so she starts from the address as it stands.
  const invoiceEmail = useShop(invoice.shopId!).data?.invoiceEmail ?? '';
  const form = useForm({
    resolver: zodResolver(addressSchema),
    values: { invoiceEmail },
    resetOptions: { keepDirtyValues: true },
  });
  const submission = useSubmit(form, async (patch) => {
    await change.mutateAsync(patch);
    await email.mutateAsync({ resend: false });
    onClose();
  });
  return (
    <FormSheet title={t('action.changeAddress')} submitLabel={t('address.save')} {...{ submission, onClose }}>
      <EmailField
        control={form.control}
        name="invoiceEmail"
        label={t('address.label')}
        hint={t('address.hint')}
        autoComplete="off"
        autoFocus
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}
