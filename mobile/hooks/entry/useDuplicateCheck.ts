import { probableDuplicates, unconfirmedDuplicates, type Lookalike } from '@flower/domain/duplicates';
import { tallyDraft, type EntryDraft } from '@flower/domain/entryDraft';
import type { Receipt } from '@flower/domain/receipts';
import { readDate } from '@flower/domain/typed';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Question } from '@/utils/entry/question';
import { SHORTCUTS } from '@/utils/entry/shortcuts';
import { summarize } from '@/utils/entry/summarize';
import type { DraftForm } from './draftForm';
import { useLookalikes, useTellingApart } from './useReceiptEntry';

export interface DuplicateCheck {
  /** The probable duplicate to show. */
  suspect?: Lookalike;
  question?: Question;
  /** Goes with the save as well, in case the server has not heard of her answers. */
  distinctFrom: string[];
}

export function useDuplicateCheck(receipt: Receipt, { control }: DraftForm, onReject: () => void): DuplicateCheck {
  const { t } = useTranslation('entry');
  const [distinctFrom, setDistinctFrom] = useState<string[]>([]);
  const tellingApart = useTellingApart(receipt.id);
  const { total, ...visit } = useWatch({
    control,
    compute: (draft: EntryDraft) => {
      const { stated, totalAmount } = tallyDraft(draft);
      return {
        wholesalerId: draft.wholesalerId || undefined,
        purchaseDate: readDate(draft.purchaseDate, draft.dateNear),
        total: stated === undefined ? undefined : totalAmount,
      };
    },
  });
  const duplicates = probableDuplicates(useLookalikes(receipt.id, visit), total);
  const [blocker] = unconfirmedDuplicates(duplicates, distinctFrom);
  const suspect = blocker ?? duplicates.find(({ id }) => !distinctFrom.includes(id));
  if (!suspect) return { distinctFrom };

  function tellApart(id: string): void {
    setDistinctFrom([...distinctFrom, id]);
    tellingApart.mutate([id]);
  }

  const words = { summary: summarize(suspect), shop: suspect.shopName };
  const distinct = { label: t('duplicate.distinct'), keys: SHORTCUTS.keep, give: () => tellApart(suspect.id) };
  const reject = { label: t('duplicate.reject'), keys: SHORTCUTS.reject, danger: true, give: onReject };
  const question = {
    message: t(suspect.samePhoto ? 'duplicate.samePhoto' : 'duplicate.sameTotal', words),
    answers: suspect.shopId === receipt.shopId ? [distinct, reject] : [distinct],
    blocking: blocker !== undefined,
  };
  return { suspect, question, distinctFrom };
}
