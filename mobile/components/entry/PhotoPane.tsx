import type { PlaceOnSheet } from '@flower/domain/checking';
import type { Lookalike } from '@flower/domain/duplicates';
import type { EntryTask } from '@flower/domain/queue';
import type { ReceiptDetail } from '@flower/domain/receipts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useHasKeyboard } from '@/hooks/ui/useHasKeyboard';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { EntryNotices } from './EntryNotices';
import { OtherPhoto } from './OtherPhoto';
import { SheetPhotos } from './SheetPhotos';
import { ShortcutLegend } from './ShortcutLegend';

interface Props {
  task: EntryTask;
  ahead: ReceiptDetail | undefined;
  /** A probable duplicate, shown alongside. */
  other: Lookalike | undefined;
  place: PlaceOnSheet | undefined;
}

export function PhotoPane({ task, ahead, other, place }: Props): ReactElement {
  const wide = useIsWide();
  const hasKeyboard = useHasKeyboard();
  return (
    <View className={`flex-1 gap-2 ${wide ? 'pb-3 pl-4' : 'px-4 pb-1'}`}>
      <EntryNotices task={task} />
      <View className="flex-1 flex-row gap-2">
        <SheetPhotos receipt={task.receipt} ahead={ahead} lit={place} />
        {other && <OtherPhoto key={other.id} receipt={other} />}
      </View>
      {hasKeyboard && <ShortcutLegend />}
    </View>
  );
}
