import type { Receipt } from '@flower/domain/receipts';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import type { EntryEditor } from '@/hooks/entry/useEntryForm';
import { useKeys } from '@/hooks/ui/useKeys';
import type { EntryRun } from '@/store/entryRun';
import { SHORTCUTS } from '@/utils/entry/shortcuts';

const TOOLS = [
  ['history', 'time-outline'],
  ['ask', 'chatbubble-ellipses-outline'],
  ['join', 'link-outline'],
  ['part', 'cut-outline'],
] as const;

interface Props {
  receipt: Receipt;
  editor: EntryEditor;
  run: EntryRun;
}

/** The ways to be done with a receipt. */
export function EntryActions({ receipt, editor, run }: Props): ReactElement {
  const { t } = useTranslation(['entry', 'common']);
  const { submission, unsaved, form, openSheet } = editor;
  const split = useWatch({ control: form.control, name: 'split' });
  const openReject = (): void => openSheet('reject');
  const tools = TOOLS.filter(([tool]) => tool !== 'part' || !receipt.paperId);
  const askToSkip = (): void => (unsaved ? openSheet('skip') : run.skip());

  useKeys({
    [SHORTCUTS.save]: submission.submit,
    [SHORTCUTS.reject]: openReject,
    ...Object.fromEntries(tools.map(([tool]) => [SHORTCUTS[tool], () => openSheet(tool)])),
    [SHORTCUTS.skip]: run.single || submission.busy ? undefined : askToSkip,
  });

  const plainLabel = run.single ? t('common:save') : t('saveAndNext');
  const saveLabel = split ? t('split.save') : receipt.complaint ? t('owner.settle') : plainLabel;
  return (
    <View className="flex-row flex-wrap gap-2">
      <View className="flex-row">
        {tools.map(([tool, icon]) => (
          <IconButton key={tool} icon={icon} label={t(`keys.${tool}`)} onPress={() => openSheet(tool)} />
        ))}
      </View>
      {!run.single && (
        <Button variant="secondary" label={t('skip')} className="grow" disabled={submission.busy} onPress={askToSkip} />
      )}
      <Button variant="danger" label={t('reject.open')} className="grow" onPress={openReject} />
      <Button
        icon="checkmark"
        label={saveLabel}
        className="grow-[3]"
        busy={submission.busy}
        onPress={submission.submit}
      />
    </View>
  );
}
