import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FileTile } from '@/components/capture/FileTile';
import { IconButton } from '@/components/ui/IconButton';
import { ZoomablePhoto } from '@/components/ui/ZoomablePhoto';
import { useSavePhoto } from '@/hooks/receipts/useReceiptActions';
import type { SheetViewer } from '@/hooks/receipts/useSheetViewer';
import { showToast } from '@/store/toast';
import { errorMessage } from '@/utils/api/errors';
import type { ReceiptItem } from '@/utils/receipts/receiptRows';
import { SheetStrip } from './SheetStrip';

interface Props {
  receipt: ReceiptItem;
  viewer: SheetViewer;
  /** Whether it has the screen to itself. */
  alone: boolean;
  onToggle: () => void;
}

export function ReceiptPhoto({ receipt, viewer, alone, onToggle }: Props): ReactElement {
  const { t } = useTranslation(['receipts', 'common']);
  const save = useSavePhoto(receipt);
  const { url, fileName, turns } = viewer.sheets[viewer.index]!;
  const several = viewer.sheets.length > 1;
  const sheet = several ? viewer.index + 1 : undefined;
  return (
    <View className={alone ? 'mx-2 mb-2 flex-1 gap-2' : 'gap-2'}>
      {several && <SheetStrip viewer={viewer} />}
      {url ? (
        <ZoomablePhoto
          url={url}
          label={t('photo.label')}
          turns={turns}
          onTurn={(quarters) => viewer.turn(url, quarters)}
          inPage={!alone}
          className={alone ? 'flex-1' : 'h-96'}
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
                onPress={() =>
                  save.mutate({ url, sheet }, { onError: (error) => showToast(errorMessage(error), 'bad') })
                }
              />
            </>
          }
        />
      ) : (
        <FileTile
          name={fileName}
          hint={fileName ? t('photo.afterUpload') : t('common:photoUnavailable')}
          className="min-h-48 rounded-2xl"
        />
      )}
    </View>
  );
}
