import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { ZoomablePhoto } from '@/components/ui/ZoomablePhoto';
import { useSavePhoto } from '@/hooks/receipts/useReceiptActions';
import { showToast } from '@/store/toast';
import { errorMessage } from '@/utils/api/errors';
import { photoOf, type ReceiptItem } from '@/utils/receipts/receiptRows';

interface Props {
  receipt: ReceiptItem;
  /** Whether it has the screen to itself. */
  alone: boolean;
  onToggle: () => void;
}

export function ReceiptPhoto({ receipt, alone, onToggle }: Props): ReactElement | null {
  const { t } = useTranslation('receipts');
  const save = useSavePhoto(receipt);
  const url = photoOf(receipt);
  if (!url) return null;
  return (
    <ZoomablePhoto
      url={url}
      label={t('photo.label')}
      inPage={!alone}
      className={alone ? 'mx-2 mb-2 flex-1' : 'h-96'}
      actions={
        <>
          <IconButton
            icon={alone ? 'contract-outline' : 'expand-outline'}
            label={t(alone ? 'photo.shrink' : 'photo.enlarge')}
            onPress={onToggle}
          />
          <IconButton
            icon="download-outline"
            label={t('photo.save')}
            disabled={save.isPending}
            onPress={() => save.mutate(undefined, { onError: (error) => showToast(errorMessage(error), 'bad') })}
          />
        </>
      }
    />
  );
}
