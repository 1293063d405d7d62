import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { Notice } from '@/components/ui/Notice';
import type { EntryEditor } from '@/hooks/entry/useEntryForm';
import { useKeys } from '@/hooks/ui/useKeys';
import type { EntryRun } from '@/store/entryRun';
import { forgetEntry } from '@/store/unsavedEntries';
import { EntryQuestion } from './EntryQuestion';
import { HistorySheet } from './HistorySheet';
import { RejectSheet, type QuickReason } from './RejectSheet';
import { SHORTCUTS } from '@/utils/entry/shortcuts';

interface Props {
  receiptId: string;
  editor: EntryEditor;
  run: EntryRun;
}

/** The ways to be done with a receipt, and what stands in their way. */
export function EntryActions({ receiptId, editor, run }: Props): ReactElement {
  const { t } = useTranslation(['entry', 'common']);
  const { submission, unsaved, version, duplicates, form } = editor;
  const [sheet, setSheet] = useState<'reject' | 'history' | 'discard'>();
  // A refusal is out of date once she has answered the question that it raised.
  const [answeredAfter, setAnsweredAfter] = useState<number>();
  const { submitCount } = form.formState;
  const split = useWatch({ control: form.control, name: 'split' });
  const preset: QuickReason | undefined = duplicates.suspect && 'duplicate';
  const close = (): void => setSheet(undefined);
  const openReject = (): void => setSheet('reject');
  const openHistory = (): void => setSheet('history');

  function skip(): void {
    forgetEntry(receiptId);
    run.skip();
  }
  const askToSkip = (): void => (unsaved ? setSheet('discard') : skip());

  useKeys({
    [SHORTCUTS.save]: submission.submit,
    [SHORTCUTS.reject]: openReject,
    [SHORTCUTS.history]: openHistory,
    [SHORTCUTS.skip]: run.single || submission.busy ? undefined : askToSkip,
  });

  const saveLabel = split ? t('split.save') : run.single ? t('common:save') : t('saveAndNext');
  return (
    <>
      <EntryQuestion editor={editor} onAnswered={() => setAnsweredAfter(submitCount)} onRejectDuplicate={openReject} />
      <Notice tone="bad" message={answeredAfter === submitCount ? undefined : submission.error} />
      <View className="flex-row flex-wrap gap-2">
        <Button variant="quiet" label={t('history.title')} className="grow" onPress={openHistory} />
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
          className="min-w-56 grow-[3]"
          busy={submission.busy}
          onPress={submission.submit}
        />
      </View>
      {sheet === 'reject' && (
        <RejectSheet {...{ receiptId, version, preset }} onRejected={run.advance} onClose={close} />
      )}
      {sheet === 'history' && <HistorySheet receiptId={receiptId} onClose={close} />}
      <DiscardSheet visible={sheet === 'discard'} onClose={close} onDiscard={skip} />
    </>
  );
}
