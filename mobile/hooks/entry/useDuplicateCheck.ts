import { probableDuplicates, unconfirmedDuplicates, type Lookalike } from '@flower/domain/duplicates';
import { tallyDraft, type EntryDraft } from '@flower/domain/entryDraft';
import { readDate } from '@flower/domain/typed';
import { useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import type { Entry } from '@flower/domain/entry';
import { useLookalikes } from './useReceiptEntry';

export interface DuplicateCheck {
  /** The probable duplicate to show. */
  suspect: Lookalike | undefined;
  /** Whether Save must wait for her decision. */
  blocking: boolean;
  distinctFrom: string[];
  tellApart: () => void;
}

export function useDuplicateCheck(receiptId: string, control: Control<EntryDraft, unknown, Entry>): DuplicateCheck {
  const [distinctFrom, setDistinctFrom] = useState<string[]>([]);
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
  const duplicates = probableDuplicates(useLookalikes(receiptId, visit), total);
  const [blocker] = unconfirmedDuplicates(duplicates, distinctFrom);
  const suspect = blocker ?? duplicates.find(({ id }) => !distinctFrom.includes(id));
  return {
    suspect,
    blocking: blocker !== undefined,
    distinctFrom,
    tellApart: () => suspect && setDistinctFrom([...distinctFrom, suspect.id]),
  };
}
