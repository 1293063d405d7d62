import type { Entry } from '@flower/domain/entry';
import { holdsDraft } from '@flower/domain/entryDraft';
import { RECEIPT_TOPICS } from '@flower/domain/live';
import { isUnderReview, type ReceiptDetail } from '@flower/domain/receipts';
import { api } from '@/utils/api/client';
import { ApiError, errorMessage } from '@/utils/api/errors';
import { refreshTopics } from './live/queryClient';
import { currentUser, forgetEntry, keepEntry, useUnsavedEntries, type TypedEntry } from './unsavedEntries';

/** The splits on their way, by the id of the rest that each will make. */
const splitting = new Map<string, Promise<unknown>>();

export const wasRefused = (error: unknown): boolean =>
  error instanceof ApiError && error.status >= 400 && error.status < 500;

/** Whether a save whose reply never came has reached this receipt. */
export function hasArrived({ version, draft }: Pick<TypedEntry, 'version' | 'draft'>, now: ReceiptDetail): boolean {
  return now.version > version && !isUnderReview(now) && holdsDraft(now, draft);
}

async function write({ receiptId, version, draft }: TypedEntry, entry: Entry, settles: boolean): Promise<unknown> {
  const { split, restId, paperId } = draft;
  const answer = draft.answer || undefined;
  if (settles) return api.post(`/receipts/${receiptId}/settle`, { version, answer, distinctFrom: entry.distinctFrom });
  const body = { ...entry, version, paperId, answer };
  if (split && restId) {
    const saving = api.post(`/receipts/${receiptId}/split`, { ...body, restId });
    splitting.set(restId, saving);
    return saving.finally(() => splitting.delete(restId));
  }
  await splitting.get(receiptId)?.catch(() => undefined);
  return api.put(`/receipts/${receiptId}/entry`, body);
}

function isOnServer(typed: TypedEntry): Promise<boolean> {
  return api.get(`/receipts/${typed.receiptId}`).then(
    (now) => hasArrived(typed, now),
    () => false,
  );
}

/**
 * Saves an entry, and keeps it for as long as that has not succeeded. It outlives the form that began it. One that
 * only `settles` a review rewrites nothing, which a closed invoice allows.
 */
export async function sendEntry(typed: TypedEntry, entry: Entry, settles: boolean): Promise<void> {
  const userId = currentUser();
  keepEntry({ ...typed, sending: true });
  try {
    await write(typed, entry, settles);
  } catch (error) {
    const refused = wasRefused(error);
    if (refused || !(await isOnServer(typed))) {
      // She may have typed on while it was on its way.
      const latest = useUnsavedEntries.getState()[typed.receiptId];
      if (latest && currentUser() === userId)
        keepEntry({ ...latest, sending: false, failure: { message: errorMessage(error), refused } });
      throw error;
    }
  } finally {
    void refreshTopics(RECEIPT_TOPICS);
  }
  forgetEntry(typed.receiptId, userId);
}
