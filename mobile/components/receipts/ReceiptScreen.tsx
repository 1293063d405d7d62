import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useReceiptView } from '@/hooks/receipts/useReceiptView';
import { useSheetViewer } from '@/hooks/receipts/useSheetViewer';
import type { ReceiptItem } from '@/utils/receipts/receiptRows';
import { shownSheets } from '@/utils/receipts/sheets';
import { ReceiptDetails } from './ReceiptDetails';
import { ReceiptPhoto } from './ReceiptPhoto';

export function ReceiptScreen(): ReactElement {
  const { t } = useTranslation('receipts');
  const { id } = useLocalSearchParams<{ id: string }>();
  const view = useReceiptView(id);
  const viewer = useSheetViewer(view.data ? shownSheets(view.data, view.detail?.turns) : []);
  const [alone, setAlone] = useState(false);

  function content(receipt: ReceiptItem): ReactElement {
    const photo = <ReceiptPhoto {...{ receipt, viewer, alone }} onToggle={() => setAlone(!alone)} />;
    return alone ? photo : <ReceiptDetails {...{ receipt, view, photo }} />;
  }

  return (
    <Screen
      title={t('detail.title')}
      scroll={!alone}
      width={alone ? 'full' : 'normal'}
      onBack={alone ? () => setAlone(false) : undefined}
    >
      <QueryState query={view}>{content}</QueryState>
    </Screen>
  );
}
