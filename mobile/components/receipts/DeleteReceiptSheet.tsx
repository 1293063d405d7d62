import type { DeletionScope } from '@flower/domain/receipts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { OptionRow } from '@/components/ui/OptionRow';
import { goBack } from '@/components/ui/ScreenHeader';
import { useDeleteReceipt } from '@/hooks/receipts/useReceiptActions';
import { showToast } from '@/store/toast';
import type { ReceiptItem } from '@/utils/receipts/receiptRows';

const SCOPES = ['copy', 'purchase'] as const;

interface Props {
  receipt: ReceiptItem;
  /** How many other photos of this purchase were set aside as its duplicates. */
  copyCount: number;
  onClose: () => void;
}

function questionFor({ receipt, copyCount }: Props): 'queued' | 'duplicate' | 'original' | 'only' {
  if (receipt.status === 'uploading') return 'queued';
  if (receipt.duplicateOf) return 'duplicate';
  return copyCount > 0 ? 'original' : 'only';
}

/** Each case has its own title, so the sheet closes if the photo uploads or a copy turns up while she is asked. */
export function DeleteReceiptSheet(props: Props): ReactElement {
  const { receipt, onClose } = props;
  const { t } = useTranslation(['receipts', 'common']);
  const remove = useDeleteReceipt(receipt);
  const [scope, setScope] = useState<DeletionScope>();
  const question = questionFor(props);
  const queued = receipt.status === 'uploading';

  async function confirm(): Promise<void> {
    await remove.mutateAsync(scope ?? 'copy');
    showToast(t(queued ? 'detail.discarded' : 'detail.deleted'));
    if (!queued || !receipt.capture.retake) goBack();
  }

  return (
    <ConfirmSheet
      visible
      title={t(`deletion.${question}.title`)}
      message={t(`deletion.${question}.message`)}
      confirmLabel={t('common:delete')}
      danger
      disabled={question === 'original' && !scope}
      onConfirm={confirm}
      onClose={onClose}
    >
      {!queued && receipt.otherHalf && <Notice tone="warning" message={t('deletion.bothHalves')} />}
      {question === 'original' && (
        <View role="radiogroup" aria-label={t('deletion.original.title')} className="gap-2">
          {SCOPES.map((each) => (
            <OptionRow
              key={each}
              role="radio"
              aria-checked={each === scope}
              icon={each === scope ? 'radio-button-on' : 'radio-button-off'}
              label={t(`deletion.${each}.label`)}
              hint={t(`deletion.${each}.hint`)}
              onPress={() => setScope(each)}
            />
          ))}
        </View>
      )}
    </ConfirmSheet>
  );
}
