import type { Invoice } from '@flower/domain/invoices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { usePdfDownload } from '@/hooks/invoices/useInvoiceFiles';
import { CAN_SHARE } from '@/utils/device/saveFile';

/** Saving and sharing an invoice's PDF and, while it awaits the wholesaler's stamp, marking it received. */
export function PdfButtons({ invoice, onReceive }: { invoice: Invoice; onReceive: () => void }): ReactElement {
  const { t } = useTranslation(['invoices', 'invoiceState', 'common']);
  const saving = usePdfDownload('save');
  const sharing = usePdfDownload('share');
  const awaited = invoice.stage === 'self_issue';
  const isForm = invoice.status === 'self_issue' && !invoice.pdfAttached;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        className="grow"
        icon="download-outline"
        label={t(isForm ? 'downloadForm' : 'downloadPdf')}
        busy={saving.busy}
        onPress={() => saving.start(invoice)}
      />
      {CAN_SHARE && (
        <Button
          className="grow"
          variant="secondary"
          icon="share-outline"
          label={t(awaited ? 'sendToWholesaler' : 'common:share')}
          busy={sharing.busy}
          onPress={() => sharing.start(invoice)}
        />
      )}
      {awaited && (
        <Button className="grow" variant="secondary" label={t('invoiceState:close.receive')} onPress={onReceive} />
      )}
    </View>
  );
}
