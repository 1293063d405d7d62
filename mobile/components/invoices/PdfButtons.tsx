import { canMove } from '@flower/domain/invoiceRules';
import type { Invoice } from '@flower/domain/invoices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useIsOperator } from '@/hooks/account/useMe';
import { useFormSending } from '@/hooks/invoices/useChecklist';
import { usePdfDownload } from '@/hooks/invoices/useInvoiceFiles';
import { CAN_SHARE } from '@/utils/device/saveFile';
import { FinishFormButton } from './FinishFormButton';
import { ReadyMessage } from './ReadyMessage';

/** Saving and sharing an invoice's PDF and, while it is an open form, finishing it. */
export function PdfButtons({ invoice, onFinish }: { invoice: Invoice; onFinish: () => void }): ReactElement {
  const { t } = useTranslation(['invoices', 'collect', 'common']);
  const saving = usePdfDownload('save');
  const sharing = usePdfDownload('share');
  const sending = useFormSending(invoice);
  const isForm = canMove(invoice, 'receive');
  const isHersToSend = !useIsOperator() && isForm;
  return (
    <>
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
            label={t(isHersToSend ? 'collect:send' : 'common:share')}
            busy={sharing.busy}
            onPress={isHersToSend ? sending.send : () => sharing.start(invoice)}
          />
        )}
        {isForm && <FinishFormButton invoice={invoice} onPress={onFinish} />}
      </View>
      {isForm && <ReadyMessage sending={sending} />}
    </>
  );
}
