import type { Lookalike } from '@flower/domain/duplicates';
import { COLUMNS } from '@flower/domain/entryDraft';
import type { EntryTask } from '@flower/domain/queue';
import { useIsFocused } from 'expo-router';
import { useEffect, useLayoutEffect, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { RevealingScroll } from '@/components/ui/RevealingScroll';
import { useEntryForm } from '@/hooks/entry/useEntryForm';
import { useIsWide } from '@/hooks/ui/useIsWide';
import type { EntryRun } from '@/store/entryRun';
import { EntryActions } from './EntryActions';
import { EntryFields } from './EntryFields';
import { EntryQuestion } from './EntryQuestion';
import { EntrySheets } from './EntrySheets';
import { FieldFocusContext, type FieldName } from '@/utils/entry/fieldFocus';
import { TotalsSection } from './TotalsSection';
import { UnsavedEntries } from './UnsavedEntries';

interface Props {
  task: EntryTask;
  run: EntryRun;
  /** Asks for another receipt's photo beside this one's. */
  onCompare: (other: Lookalike | undefined) => void;
}

export function EntryForm({ task, run, onCompare }: Props): ReactElement {
  const { receipt } = task;
  const wide = useIsWide();
  const editor = useEntryForm(task, run);
  const { form, focus, submission, suspect } = editor;
  const { getValues } = form;

  useLayoutEffect(() => {
    onCompare(suspect);
    return () => onCompare(undefined);
  }, [suspect, onCompare]);

  // She starts at the first thing that the owner did not give. On a phone the keyboard would hide the photo.
  const inFront = useIsFocused();
  useEffect(() => {
    const missing = (['wholesalerId', 'purchaseDate'] as const).filter((name) => !getValues(name));
    if (wide && inFront) focus.moveTo(...missing, 'lines.0.itemName');
  }, [focus, getValues, wide, inFront]);

  const { submitCount } = form.formState;
  useEffect(() => {
    if (submitCount === 0) return;
    const cells = getValues('lines').flatMap((_, row) => COLUMNS.map((column) => `lines.${row}.${column}` as const));
    const inOrder: FieldName[] = ['wholesalerId', 'purchaseDate', ...cells, 'stated'];
    focus.moveTo(...inOrder.filter((name) => form.getFieldState(name).invalid));
  }, [submitCount, focus, form, getValues]);

  const ending = (
    <View className={`gap-2 ${wide ? 'px-4 pb-3 pt-1' : ''}`}>
      <FormProvider {...form}>
        <TotalsSection onSave={submission.submit} />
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
      <LeaveGuard active={editor.unsaved} onDiscard={editor.discard} />
    </FieldFocusContext>
  );
}
