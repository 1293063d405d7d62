// What gets photos out, or tells her that they are not, while the app is closed.
import { usePreferences } from '@/store/preferences';
import { restoreSession, useSession } from '@/store/session';
import { wantBackgroundTask } from '@/utils/device/backgroundTask';
import { dropReminder, remindAt } from '@/utils/device/reminder';
import { i18n } from '@/utils/format/i18n';
import { loadQueue, useCaptureQueueStore as queue, type CaptureQueue } from './queue';
import { hurryUploads, isUploading, startUploads } from './uploader';

const REMIND_AFTER_MS = 12 * 3_600_000;
const LOOK_EVERY_MS = 1000;
/** Android ends a task after ten minutes. */
const LONGEST_RUN_MS = 8 * 60_000;
/** With nothing under way for this long, the rest is left to the next run. */
const LONGEST_IDLE_MS = 20_000;

const hasWork = ({ captures }: CaptureQueue): boolean => captures.some(({ refusal }) => !refusal);

async function remind(userId: string, { captures }: CaptureQueue): Promise<void> {
  const name = `waiting-${userId}`;
  const oldest = captures.findLast(({ withdrawn }) => !withdrawn);
  if (!oldest) return dropReminder(name);
  const due = Date.parse(oldest.capturedAt) + REMIND_AFTER_MS;
  const t = i18n.getFixedT(null, 'capture');
  if (due > Date.now()) await remindAt(name, due, { title: t('reminder.title'), body: t('reminder.body') });
}

let lastArrangement = Promise.resolve();

/** Brings the background task and the reminder into line with the queue. The system may refuse either. */
export function arrangeUnattended(): Promise<void> {
  lastArrangement = lastArrangement.then(async () => {
    const userId = useSession.getState().me?.user.id;
    const state = queue.getState();
    if (userId && state.loaded) await Promise.allSettled([wantBackgroundTask(hasWork(state)), remind(userId, state)]);
  });
  return lastArrangement;
}

async function untilSentOrStuck(): Promise<void> {
  let idleMs = 0;
  for (let ms = 0; ms < LONGEST_RUN_MS && idleMs < LONGEST_IDLE_MS && hasWork(queue.getState()); ms += LOOK_EVERY_MS) {
    await new Promise((resolve) => setTimeout(resolve, LOOK_EVERY_MS));
    idleMs = Object.keys(queue.getState().progress).length > 0 ? 0 : idleMs + LOOK_EVERY_MS;
  }
}

/** Sends what waits, whether the system has woken the app or started it afresh. */
export async function drainQueue(): Promise<void> {
  if (!useSession.getState().token) await Promise.all([restoreSession(), usePreferences.persist.rehydrate()]);
  const { token, me } = useSession.getState();
  if (!token || !me) return wantBackgroundTask(false);
  await loadQueue();
  const stop = isUploading() ? undefined : startUploads(me.user.id, token);
  hurryUploads();
  await untilSentOrStuck();
  stop?.();
  await arrangeUnattended();
}
