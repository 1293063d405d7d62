import type { PlaceOnSheet } from '@flower/domain/checking';
import type { Lookalike } from '@flower/domain/duplicates';
import type { EntryTask } from '@flower/domain/queue';
import { useLayoutEffect, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { RevealingScroll } from '@/components/ui/RevealingScroll';
import { useCursor } from '@/hooks/entry/useCursor';
import { useEntryForm } from '@/hooks/entry/useEntryForm';
import { useIsWide } from '@/hooks/ui/useIsWide';
import type { EntryRun } from '@/store/entryRun';
import { EntryActions } from './EntryActions';
import { EntryFields } from './EntryFields';
import { EntryQuestion } from './EntryQuestion';
import { EntrySheets } from './EntrySheets';
import { FieldFocusContext } from '@/utils/entry/fieldFocus';
import { ReadingTools } from './ReadingTools';
import { TotalsSection } from './TotalsSection';
import { UnsavedEntries } from './UnsavedEntries';

interface Props {
  task: EntryTask;
  run: EntryRun;
  /** Asks for another receipt's photo beside this one's. */
  onCompare: (other: Lookalike | undefined) => void;
  /** Asks for a place on the photo to be lit. */
  onPlace: (place: PlaceOnSheet | undefined) => void;
}

export function EntryForm({ task, run, onCompare, onPlace }: Props): ReactElement {
  const { receipt } = task;
  const wide = useIsWide();
  const editor = useEntryForm(task, run);
  const { form, focus, submission, suspect } = editor;
  useCursor(form, focus, onPlace);

  useLayoutEffect(() => {
    onCompare(suspect);
    return () => onCompare(undefined);
  }, [suspect, onCompare]);

  const ending = (
    <View className={`gap-2 ${wide ? 'px-4 pb-3 pt-1' : ''}`}>
      <FormProvider {...form}>
        <TotalsSection onSave={submission.submit} tools={<ReadingTools editor={editor} />} />
      </FormProvider>
      <EntryQuestion editor={editor} />
      <EntryActions receipt={receipt} editor={editor} run={run} />
    </View>
  );
  return (
    <FieldFocusContext value={focus}>
      <RevealingScroll keyboardShouldPersistTaps="handled" contentContainerClassName="grow gap-2 px-4 pb-2">
        <UnsavedEntries openId={receipt.id} />
        <EntryFields
          form={form}
          receipt={receipt}
          adding={editor.sheet === 'addWholesaler'}
          openSheet={editor.openSheet}
        />
        {!wide && ending}
      </RevealingScroll>
      {wide && ending}
      <EntrySheets receipt={receipt} editor={editor} run={run} />
      <LeaveGuard stored active={editor.unsaved} onDiscard={editor.discard} />
    </FieldFocusContext>
  );
}
