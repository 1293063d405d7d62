import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { PickerField } from '@/components/ui/PickerField';
import { Sheet } from '@/components/ui/Sheet';
import { useEditReceipt } from '@/hooks/receipts/useReceiptActions';
import { errorMessage } from '@/utils/api/errors';
import { visitOf, type ReceiptItem } from '@/utils/receipts/receiptRows';
import { PurchaseDateField } from './PurchaseDateField';
import { WholesalerPicker } from './WholesalerPicker';

export function EditReceiptSheet({ receipt, onClose }: { receipt: ReceiptItem; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['receipts', 'common']);
  const edit = useEditReceipt(receipt);
  const [visit, setVisit] = useState(visitOf(receipt));
  const [dateValid, setDateValid] = useState(true);
  const [choosing, setChoosing] = useState(false);
  return (
    <Sheet visible title={t('detail.edit')} busy={edit.isPending} onClose={onClose} closeOnBackdrop={false}>
      <PurchaseDateField
        value={visit.purchaseDate}
        onChange={(purchaseDate) => setVisit({ ...visit, purchaseDate })}
        onValidity={setDateValid}
      />
      <PickerField
        label={t('wholesaler')}
        text={visit.wholesalerName ?? t('noWholesaler')}
        onPress={() => setChoosing(true)}
      />
      {receipt.status !== 'uploading' && receipt.otherHalf && <Notice tone="info" message={t('split.editsBoth')} />}
      <Notice tone="bad" message={edit.error && errorMessage(edit.error)} />
      <Button
        label={t('common:save')}
        busy={edit.isPending}
        disabled={!dateValid}
        onPress={() => edit.mutate(visit, { onSuccess: onClose })}
      />
      <WholesalerPicker
        visible={choosing}
        onClose={() => setChoosing(false)}
        noneLabel={t('picker.leaveBlank')}
        value={visit.wholesalerId}
        onUnlisted={(wholesalerName) => setVisit({ ...visit, wholesalerId: null, wholesalerName })}
        onChange={(chosen) =>
          setVisit({ ...visit, wholesalerId: chosen?.id ?? null, wholesalerName: chosen?.name ?? null })
        }
      />
    </Sheet>
  );
}
