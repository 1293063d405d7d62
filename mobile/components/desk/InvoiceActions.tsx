import { canMove, isOpen } from '@flower/domain/invoiceRules';
import type { InvoiceDetail } from '@flower/domain/invoices';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReceiveSheet } from '@/components/invoices/ReceiveSheet';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { OptionRow } from '@/components/ui/OptionRow';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useCreateInvoices, useEmailInvoice, useInvoicePdf } from '@/hooks/desk/useDesk';
import { usePdfDownload } from '@/hooks/invoices/useInvoiceFiles';
import { useReassignInvoice } from '@/hooks/invoices/useInvoices';
import { errorMessage } from '@/utils/api/errors';
import { formatWon } from '@/utils/format/format';
import { AddressSheet } from './AddressSheet';
import { ApprovalSheet } from './ApprovalSheet';
import { CancellationSheet } from './CancellationSheet';
import { IssueSheet } from './IssueSheet';
import { RemovePdfSheet } from './RemovePdfSheet';
import { ReviseSheet } from './ReviseSheet';
import { SettleSheet } from './SettleSheet';

const FORMS = {
  issue: IssueSheet,
  receive: ReceiveSheet,
  settle: SettleSheet,
  cancel: CancellationSheet,
  revise: ReviseSheet,
  approval: ApprovalSheet,
  address: AddressSheet,
  removePdf: RemovePdfSheet,
};

interface Props {
  invoice: InvoiceDetail;
  onShowDetail: () => void;
}

/** The moves that the invoice allows now, the likeliest first. */
export function InvoiceActions({ invoice, onShowDetail }: Props): ReactElement {
  const { t } = useTranslation(['desk', 'settling']);
  const { id, stage, pdfAttached, yearMonth, shopId, wholesalerId } = invoice;
  const [form, setForm] = useState<keyof typeof FORMS>();
  const Form = form && FORMS[form];
  const create = useCreateInvoices();
  const email = useEmailInvoice(id);
  const pdf = useInvoicePdf(id);
  const reassign = useReassignInvoice(id);
  const download = usePdfDownload('save');
  // One action runs at a time, and only the last one's error shows.
  const running = useApiMutation((action: () => unknown) => Promise.resolve(action()));

  const row = (allowed: boolean, icon: IconName, label: string, action: () => unknown): ReactElement | false =>
    allowed && (
      <OptionRow icon={icon} label={label} disabled={running.isPending} onPress={() => running.mutate(action)} />
    );
  const can = (move: Parameters<typeof canMove>[1]): boolean => canMove(invoice, move);
  const sending = stage === 'sending' ? 'tryNow' : stage === 'to_email' ? 'email' : 'resend';
  const [replaced] = invoice.history;
  // Until its correction is issued, the revision before is the invoice that the shop really has.
  const standing = isOpen(invoice) && replaced?.status !== 'self_issue' && replaced;

  return (
    <View>
      <Notice tone="bad" message={running.error && errorMessage(running.error)} />
      {row(invoice.askState === 'differing', 'git-compare-outline', t('settling:settle.title'), () =>
        setForm('settle'),
      )}
      {row(stage === 'void', 'close-circle-outline', t('settling:void.action'), () => setForm('cancel'))}
      {row(invoice.waitingCount > 0, 'add-circle-outline', t('action.addWaiting'), () =>
        create.mutateAsync({ yearMonth, wholesalerId, shopId: shopId! }),
      )}
      {row(can('issue') && stage !== 'void', 'checkmark-circle-outline', t('settling:issue.title'), () =>
        setForm('issue'),
      )}
      {row(can('receive') && stage !== 'void', 'checkmark-circle-outline', t('action.receive'), () =>
        setForm('receive'),
      )}
      {row(can('email'), 'mail-outline', t(`action.${sending}`), () =>
        email.mutateAsync({ resend: sending !== 'email' }),
      )}
      {standing &&
        row(true, 'mail-outline', t('action.emailIssued', { total: formatWon(standing.totalAmount) }), () =>
          email.mutateAsync({ resend: true, revision: standing.revision }),
        )}
      {row(stage === 'undelivered', 'at-outline', t('action.changeAddress'), () => setForm('address'))}
      {row(can('attach'), 'attach-outline', t(pdfAttached ? 'action.replacePdf' : 'action.attachPdf'), () =>
        pdf.mutateAsync('attach'),
      )}
      {row(can('attach') && pdfAttached, 'trash-outline', t('action.removePdf'), () => setForm('removePdf'))}
      {row(true, 'download-outline', t('action.download'), () => download.run(invoice))}
      {row(can('approve'), 'barcode-outline', t('action.approval'), () => setForm('approval'))}
      {row(can('selfIssue'), 'hand-left-outline', t('action.selfIssue'), () => reassign.mutateAsync('self-issue'))}
      {row(can('request'), 'arrow-undo-outline', t('action.request'), () => reassign.mutateAsync('request'))}
      {row(can('revise'), 'create-outline', t('action.revise'), () => setForm('revise'))}
      {row(true, 'receipt-outline', t('action.detail'), onShowDetail)}
      {Form && <Form invoice={invoice} onClose={() => setForm(undefined)} />}
    </View>
  );
}
