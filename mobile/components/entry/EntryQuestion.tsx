import { isCounted } from '@flower/domain/receipts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { EntryEditor } from '@/hooks/entry/useEntryForm';
import { useKeys } from '@/hooks/ui/useKeys';
import { formatDay, formatWon } from '@/utils/format/format';
import { SHORTCUTS } from '@/utils/entry/shortcuts';

interface Props {
  editor: EntryEditor;
  onAnswered: () => void;
  onRejectDuplicate: () => void;
}

const ANSWERS = 'flex-row flex-wrap gap-2';

/** What she must decide before saving: someone else's change, or a probable duplicate. */
export function EntryQuestion({ editor, onAnswered, onRejectDuplicate }: Props): ReactElement | null {
  const { t } = useTranslation('entry');
  const { conflict, deleted } = editor;
  const { suspect } = editor.duplicates;
  const answer = (decide: () => void) => (): void => {
    decide();
    onAnswered();
  };
  const keepMine = answer(editor.keepMine);
  const takeTheirs = answer(editor.takeTheirs);
  const tellApart = answer(editor.duplicates.tellApart);
  useKeys({ [SHORTCUTS.keep]: conflict ? keepMine : tellApart });

  const other = conflict ?? suspect;
  if (deleted) return <Notice tone="bad" message={t('deleted')} />;
  if (!other) return null;
  const state = isCounted(other) ? formatWon(other.totalAmount) : t(`status.${other.status}`);
  const summary = [other.wholesalerName, formatDay(other.purchaseDate), state].filter(Boolean).join(' · ');

  return conflict ? (
    <Notice tone="warning" message={t('conflict.message', { summary })}>
      <View className={ANSWERS}>
        <Button variant="secondary" className="grow" label={t('conflict.keepMine')} onPress={keepMine} />
        <Button variant="secondary" className="grow" label={t('conflict.takeTheirs')} onPress={takeTheirs} />
      </View>
    </Notice>
  ) : (
    <Notice
      tone="warning"
      message={t(suspect?.samePhoto ? 'duplicate.samePhoto' : 'duplicate.sameTotal', {
        summary,
        shop: suspect?.shopName ?? '',
      })}
    >
      <View className={ANSWERS}>
        <Button variant="secondary" className="grow" label={t('duplicate.distinct')} onPress={tellApart} />
        <Button variant="danger" className="grow" label={t('duplicate.reject')} onPress={onRejectDuplicate} />
      </View>
    </Notice>
  );
}
