import type { Lookalike } from '@flower/domain/duplicates';
import type { Entry } from '@flower/domain/entry';
import { draftOf, entryDraftSchema, holdsDraft, restOf } from '@flower/domain/entryDraft';
import { withUnits } from '@flower/domain/lineUnits';
import type { EntryTask } from '@flower/domain/queue';
import { isUnderReview, type ReceiptDetail } from '@flower/domain/receipts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { useSubmit, type Submission } from '@/hooks/ui/useSubmit';
import type { EntryRun } from '@/store/entryRun';
import { sendEntry, wasRefused } from '@/store/sendEntry';
import { showToast } from '@/store/toast';
import { keepDraft, useUnsavedEntries } from '@/store/unsavedEntries';
import { isSameData } from '@/utils/api/isSameData';
import { FieldFocus } from '@/utils/entry/fieldFocus';
import type { Question } from '@/utils/entry/question';
import type { DraftForm } from './draftForm';
import { useChecking } from './useChecking';
import { useConflict } from './useConflict';
import { useDuplicateCheck } from './useDuplicateCheck';
import { useKeptDraft } from './useKeptDraft';
import { useOddLine } from './useOddLine';
import { useFillIn, type FillIn } from './useReading';
import { refreshSoldItems } from './useReceiptEntry';
import { awaitUsuals, knownUsuals } from './useUsualItem';

export type EntrySheet = 'reject' | 'history' | 'ask' | 'join' | 'part' | 'addWholesaler' | 'skip' | 'restart';

export interface EntryEditor {
  form: DraftForm;
  focus: FieldFocus;
  fillIn: FillIn | undefined;
  submission: Submission;
  /** The version of the receipt that she is working from. */
  version: number;
  /** The form opened with what she typed earlier. */
  recovered: boolean;
  /** She has typed something that the server does not have. */
  unsaved: boolean;
  /** The most pressing thing that she has to decide. */
  question: Question | undefined;
  /** The probable duplicate to show. */
  suspect: Lookalike | undefined;
  sheet: EntrySheet | undefined;
  openSheet: (sheet: EntrySheet | undefined) => void;
  /** Throws her typing away, as the form closes. */
  discard: () => void;
  /** Opens this receipt afresh, or the one that it became, with or without her typing. */
  reopen: (receipt: ReceiptDetail, keepTyping?: boolean) => void;
}

export function useEntryForm({ receipt, shopName }: EntryTask, run: EntryRun): EntryEditor {
  const { t } = useTranslation(['entry', 'common']);
  const [focus] = useState(() => new FieldFocus());
  const [sheet, openSheet] = useState<EntrySheet>();
  const [earlier] = useState(() => useUnsavedEntries.getState()[receipt.id]);
  const [version, setVersion] = useState(earlier?.version ?? receipt.version);
  const [sent, setSent] = useState(earlier?.halfTyped ? undefined : earlier?.draft);
  const fillIn = useFillIn(receipt);
  const [defaultValues] = useState(() => earlier?.draft ?? fillIn?.(draftOf(receipt)) ?? draftOf(receipt));
  const form = useForm({ resolver: zodResolver(entryDraftSchema), defaultValues, shouldFocusError: false });
  const { isDirty, isSubmitted } = form.formState;
  const recovered = earlier !== undefined;
  const unsaved = isDirty || recovered;
  const typedFor = { receiptId: receipt.id, shopName, version };
  const { stop, discard } = useKeptDraft(form, typedFor, recovered);

  function reopen(now: ReceiptDetail, keepTyping = false): void {
    discard();
    if (keepTyping && unsaved)
      keepDraft({ receiptId: now.id, shopName, version: now.version, draft: form.getValues() });
    run.show(now);
    run.renew();
  }

  function finish(): void {
    discard();
    showToast(t('common:saved'));
    run.advance();
  }

  const conflict = useConflict(form, {
    ...{ receipt, version, sent },
    unsaved: unsaved || sheet !== undefined,
    onKeepMine: setVersion,
    onTakeTheirs: reopen,
    onArrived: finish,
  });
  const oddLine = useOddLine(form, focus, receipt.shopId, () => submission.submit());
  const duplicates = useDuplicateCheck(receipt, form, () => openSheet('reject'));
  const checking = useChecking(form, focus, receipt);
  const question = conflict ?? checking ?? oddLine.question ?? duplicates.question;

  // A reading that comes late opens only in a form that she has not touched.
  const isRead = fillIn !== undefined;
  const onRead = useEffectEvent(() => defaultValues.reading || unsaved || sheet || run.show(receipt));
  useEffect(() => {
    if (isRead) onRead();
  }, [isRead]);

  const { touch } = run;
  useEffect(
    () =>
      form.watch(() => {
        touch();
        // One field can mend another's fault, as a unit price does a missing amount.
        if (isSubmitted) void form.trigger();
      }).unsubscribe,
    [form, touch, isSubmitted],
  );

  /** Where there is a next form, it opens before the server replies, so that no key of hers is lost. */
  async function save(typed: Entry): Promise<void> {
    const draft = structuredClone(form.getValues());
    if (!draft.split) await awaitUsuals(receipt.shopId, draft.lines);
    if (!isSameData(draft, form.getValues())) return;
    if (conflict || checking?.blocking || oddLine.raise() || duplicates.question?.blocking) return;
    const entry = withUnits(typed, draft, knownUsuals(receipt.shopId));
    if (draft.split) draft.restId ??= uuid.v4();
    const settles = isUnderReview(receipt) && holdsDraft(receipt, draft) && version === receipt.version;
    const saving = sendEntry({ ...typedFor, draft }, { ...entry, distinctFrom: duplicates.distinctFrom }, settles).then(
      () => refreshSoldItems(entry.wholesalerId),
    );
    if (!draft.split && !run.ahead) {
      setSent(draft);
      return saving.then(finish);
    }
    stop();
    const rest = draft.split && restOf(receipt, entry, draft.restId!);
    saving.catch((error: unknown) => {
      showToast(t(wasRefused(error) ? 'unsaved.refused' : 'unsaved.unconfirmed', { shop: shopName }), 'bad');
      if (rest) run.show(receipt, rest.id);
    });
    return rest ? run.show(rest) : run.advance();
  }

  const validated = useSubmit(form, save);
  const submission: Submission = {
    ...validated,
    submit() {
      focus.settle();
      validated.submit();
    },
  };

  const { suspect } = duplicates;
  return {
    form,
    focus,
    fillIn,
    submission,
    version,
    recovered,
    unsaved,
    question,
    suspect,
    sheet,
    openSheet,
    discard,
    reopen,
  };
}
