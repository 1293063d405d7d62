import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Revealed } from '@/components/ui/RevealingScroll';
import type { EntryEditor } from '@/hooks/entry/useEntryForm';
import { QuestionBar } from './QuestionBar';

/** The one thing that stands between her and a save: a question, a failure, or else typing that was never saved. */
export function EntryQuestion({ editor }: { editor: EntryEditor }): ReactElement | null {
  const { t } = useTranslation('entry');
  const { question, submission, earlier, openSheet, form } = editor;
  // A stopped save is out of date once she has answered the question that stopped it.
  const { submitCount, errors } = form.formState;
  const [answeredAfter, setAnsweredAfter] = useState(0);
  const stopped = submitCount > answeredAfter && Object.keys(errors).length === 0;
  const failure = stopped && !question?.blocking ? submission.error : undefined;

  function bar(): ReactElement | undefined {
    if (failure) return <QuestionBar bad message={failure} answers={[]} />;
    if (question) {
      const answers = question.answers.map((answer) => ({
        ...answer,
        give() {
          setAnsweredAfter(submitCount);
          return answer.give();
        },
      }));
      return <QuestionBar bad={stopped && question.blocking} message={question.message} answers={answers} />;
    }
    const discard = { label: t('unsaved.discard'), give: () => openSheet('restart') };
    return earlier ? <QuestionBar message={t('unsaved.recovered')} answers={[discard]} /> : undefined;
  }

  const shown = bar();
  return shown ? <Revealed>{shown}</Revealed> : null;
}
