import { tallyDraft } from '@flower/domain/entryDraft';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { useLeftEntries } from '@/hooks/entry/useLeftEntries';
import { forgetEntry } from '@/store/unsavedEntries';
import { formatWon } from '@/utils/format/format';
import { QuestionBar } from './QuestionBar';

/** Entries that she left unsaved, one at a time, until each is saved or discarded. */
export function UnsavedEntries({ openId }: { openId?: string }): ReactElement | null {
  const { t } = useTranslation('entry');
  const [discarding, setDiscarding] = useState<string>();
  const [first, ...others] = useLeftEntries(openId);
  if (!first) return null;

  const { receiptId, shopName, draft, halfTyped, failure } = first;
  const state = halfTyped ? 'halfTyped' : failure?.refused ? 'refused' : 'unconfirmed';
  const sentences = [
    t(`unsaved.${state}`, { shop: shopName }),
    !halfTyped && `(${formatWon(tallyDraft(draft).totalAmount)})`,
    failure?.message,
    others.length > 0 && t('unsaved.more', { number: others.length }),
  ];
  return (
    <>
      <QuestionBar
        bad={!halfTyped}
        message={sentences.filter(Boolean).join(' ')}
        answers={[
          { label: t('unsaved.open'), give: () => router.push(`/entry/${receiptId}`) },
          { label: t('unsaved.discard'), danger: true, give: () => setDiscarding(receiptId) },
        ]}
      />
      <DiscardSheet
        visible={discarding !== undefined}
        onClose={() => setDiscarding(undefined)}
        onDiscard={() => discarding && forgetEntry(discarding)}
      />
    </>
  );
}
