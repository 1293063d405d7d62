import { LEASE_MS, MAX_PASSED_OVER, type EntryTask } from '@flower/domain/queue';
import { isUnderReview, isWaiting, type ReceiptDetail } from '@flower/domain/receipts';
import { createStore, type StoreApi } from 'zustand';
import { api } from '@/utils/api/client';
import { TAB } from '@/utils/device/tab';
import { queryClient } from './live/queryClient';
import { readingQuery } from './readings';
import { loadUnsavedEntries, useUnsavedEntries } from './unsavedEntries';

/** In place of a receipt's id: whichever is next in the queue. */
export const NEXT_IN_QUEUE = 'next';
const RENEW_AFTER_MS = LEASE_MS / 5;

/** One sitting at the entry screen: the receipt on show, and the next one, claimed and loaded ahead. */
export interface EntryRun {
  current?: EntryTask;
  ahead?: EntryTask;
  /** She came to correct or recover one receipt, and goes back after it. */
  single: boolean;
  loading: boolean;
  error: Error | null;
  skipped: string[];
  /** Goes up whenever the form must start afresh on the receipt that is on show. */
  restarts: number;
  /** Claims whatever is missing. */
  fill: () => void;
  advance: () => void;
  skip: () => void;
  revisitSkipped: () => void;
  /** Puts a newer version of the receipt, or its other half, on show. With `insteadOf`, only if that one still is. */
  show: (receipt: ReceiptDetail, insteadOf?: string) => void;
  /** Tells of her activity. Only that renews her claims, so those of an abandoned window run out. */
  touch: () => void;
  /** Claims both receipts again, and lets go of the next one if it is no longer hers. */
  renew: () => void;
  close: () => void;
}

const HERE = { params: { tab: TAB } };

const isQueued = ({ receipt }: EntryTask): boolean => isWaiting(receipt) || isUnderReview(receipt);
const claim = (id: string): Promise<EntryTask> => api.post(`/receipts/${id}/claim`, {}, HERE);

/** The receipts whose save is on its way or has failed. */
const sentIds = (): string[] =>
  Object.values(useUnsavedEntries.getState()).flatMap(({ receiptId, halfTyped }) => (halfTyped ? [] : receiptId));

function release(task: EntryTask | undefined): void {
  // If this fails, the lease runs out instead.
  if (task && isQueued(task)) api.delete(`/receipts/${task.receipt.id}/claim`, HERE).catch(() => undefined);
}

export function createEntryRun(firstId: string): StoreApi<EntryRun> {
  let wanted = firstId === NEXT_IN_QUEUE ? undefined : firstId;
  let closed = false;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let renewedAt = Date.now();
  let work = loadUnsavedEntries().catch(() => undefined);

  return createStore<EntryRun>((set, get) => {
    /** Requests go one at a time, so that none asks for what another is about to be handed. */
    function inTurn(step: () => Promise<void>): void {
      work = work.then(step).then(
        () => set({ loading: false, error: null }),
        (error: Error) => set({ loading: false, error }),
      );
    }

    async function claimNext(): Promise<EntryTask | null> {
      const { current, skipped } = get();
      const busy = [...sentIds(), ...(current ? [current.receipt.id] : [])];
      const except = [...skipped, ...busy].slice(-MAX_PASSED_OVER);
      const { task, retryAfterMs } = await api.post('/queue/next', { except }, HERE);
      clearTimeout(retry);
      if (retryAfterMs !== undefined && !closed) retry = setTimeout(get().fill, retryAfterMs);
      return task;
    }

    async function claimMissing(): Promise<void> {
      while (!closed && !get().ahead && !get().single) {
        const task = await (wanted ? claim(wanted) : claimNext());
        if (!task) return;
        if (!get().current) await queryClient.prefetchQuery(readingQuery(task.receipt));
        if (closed) return release(task);
        // The rest of a split is in the queue before it is on show, so a claim made meanwhile can be handed it.
        if (task.receipt.id === get().current?.receipt.id) continue;
        const single = wanted ? !isQueued(task) || sentIds().includes(wanted) : false;
        wanted = undefined;
        set(get().current ? { ahead: task } : { current: task, single });
      }
    }

    async function renew(): Promise<void> {
      for (const task of [get().current, get().ahead]) {
        if (closed || !task || !isQueued(task)) continue;
        const { id } = task.receipt;
        const renewed = await claim(id).catch(() => undefined);
        const { current, ahead } = get();
        if (renewed && current?.receipt.id === id) set({ current: { ...current, heldBy: renewed.heldBy } });
        const stillHers = renewed && isQueued(renewed) && !renewed.heldBy;
        if (ahead?.receipt.id === id) set({ ahead: stillHers ? renewed : undefined });
      }
      await claimMissing();
    }

    return {
      single: false,
      loading: true,
      error: null,
      skipped: [],
      restarts: 0,
      fill: () => inTurn(claimMissing),
      renew: () => inTurn(renew),
      advance() {
        get().touch();
        set({ current: get().ahead, ahead: undefined, loading: true });
        get().fill();
      },
      skip() {
        const { current, skipped } = get();
        if (!current) return;
        release(current);
        set({ skipped: [...skipped, current.receipt.id] });
        get().advance();
      },
      revisitSkipped() {
        set({ skipped: [], loading: true });
        get().fill();
      },
      show(receipt, insteadOf) {
        const { current, ahead, restarts } = get();
        if (insteadOf && insteadOf !== current?.receipt.id) return;
        const claimedTwice = ahead?.receipt.id === receipt.id;
        set({
          current: current && { ...current, receipt },
          ahead: claimedTwice ? undefined : ahead,
          restarts: restarts + 1,
        });
        if (claimedTwice) get().fill();
      },
      touch() {
        if (Date.now() - renewedAt < RENEW_AFTER_MS) return;
        renewedAt = Date.now();
        inTurn(renew);
      },
      close() {
        closed = true;
        clearTimeout(retry);
        [get().current, get().ahead].forEach(release);
      },
    };
  });
}
