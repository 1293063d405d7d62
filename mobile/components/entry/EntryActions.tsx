import type { EntryTask } from '@flower/domain/queue';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { IconButton } from '@/components/ui/IconButton';
import type { EntryEditor } from '@/hooks/entry/useEntryForm';
import { useKeys } from '@/hooks/ui/useKeys';
import type { EntryRun } from '@/store/entryRun';
import { SHORTCUTS } from '@/utils/entry/shortcuts';
import { HistorySheet } from './HistorySheet';
import { RejectSheet } from './RejectSheet';

interface Props {
  task: EntryTask;
  editor: EntryEditor;
  run: EntryRun;
}

/** The ways to be done with a receipt. */
export function EntryActions({ task: { receipt }, editor, run }: Props): ReactElement {
  const { t } = useTranslation(['entry', 'common']);
  const { submission, unsaved, version, suspect, form, sheet, openSheet } = editor;
  const split = useWatch({ control: form.control, name: 'split' });
  const close = (): void => openSheet(undefined);
  const openReject = (): void => openSheet('reject');
  const openHistory = (): void => openSheet('history');
  const discardAnd = (leave: () => void) => (): void => {
    editor.discard();
    leave();
  };
  const skip = discardAnd(run.skip);
  const askToSkip = (): void => (unsaved ? openSheet('skip') : skip());

  useKeys({
    [SHORTCUTS.save]: submission.submit,
    [SHORTCUTS.reject]: openReject,
    [SHORTCUTS.history]: openHistory,
    [SHORTCUTS.skip]: run.single || submission.busy ? undefined : askToSkip,
  });

  const saveLabel = split ? t('split.save') : run.single ? t('common:save') : t('saveAndNext');
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <IconButton icon="time-outline" label={t('history.title')} onPress={openHistory} />
        {!run.single && (
          <Button
            variant="secondary"
            label={t('skip')}
            className="grow"
            disabled={submission.busy}
            onPress={askToSkip}
          />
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
      {sheet === 'reject' && (
        <RejectSheet
          receipt={receipt}
          version={version}
          suspect={suspect}
          onRejected={discardAnd(run.advance)}
          onClose={close}
        />
      )}
      {sheet === 'history' && <HistorySheet receiptId={receipt.id} onClose={close} />}
      <DiscardSheet visible={sheet === 'skip'} onClose={close} onDiscard={skip} />
      <DiscardSheet visible={sheet === 'restart'} onClose={close} onDiscard={() => editor.restart(receipt)} />
    </>
  );
}
