import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { PickerField } from '@/components/ui/PickerField';
import { Sheet } from '@/components/ui/Sheet';
import { useEditReceipt } from '@/hooks/receipts/useReceiptActions';
import { errorMessage } from '@/utils/api/errors';
import type { ReceiptItem } from '@/utils/receipts/receiptRows';
import { PurchaseDateField } from './PurchaseDateField';
import { WholesalerPicker } from './WholesalerPicker';

export function EditReceiptSheet({ receipt, onClose }: { receipt: ReceiptItem; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['receipts', 'common']);
  const edit = useEditReceipt(receipt);
  const [purchaseDate, setPurchaseDate] = useState(receipt.purchaseDate);
  const [dateValid, setDateValid] = useState(true);
  const [wholesaler, setWholesaler] = useState({
    wholesalerId: receipt.wholesalerId,
    wholesalerName: receipt.wholesalerName,
  });
  const [choosing, setChoosing] = useState(false);
  return (
    <Sheet visible title={t('detail.edit')} busy={edit.isPending} onClose={onClose} closeOnBackdrop={false}>
      <PurchaseDateField value={purchaseDate} onChange={setPurchaseDate} onValidity={setDateValid} />
      <PickerField
        label={t('wholesaler')}
        text={wholesaler.wholesalerName ?? t('noWholesaler')}
        onPress={() => setChoosing(true)}
      />
      <Notice tone="bad" message={edit.error && errorMessage(edit.error)} />
      <Button
        label={t('common:save')}
        busy={edit.isPending}
        disabled={!dateValid}
        onPress={() => edit.mutate({ purchaseDate, ...wholesaler }, { onSuccess: onClose })}
      />
      <WholesalerPicker
        visible={choosing}
        onClose={() => setChoosing(false)}
        noneLabel={t('picker.leaveBlank')}
        value={wholesaler.wholesalerId}
        onChange={(chosen) => setWholesaler({ wholesalerId: chosen?.id ?? null, wholesalerName: chosen?.name ?? null })}
      />
    </Sheet>
  );
}
