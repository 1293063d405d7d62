import { RECEIPT_TOPICS } from '@flower/domain/live';
import { api } from '@/utils/api/client';
import { refreshTopics } from '@/store/live/queryClient';
import { ApiError, isUnreachable } from '@/utils/api/errors';
import { isUploaded, type QueuedCapture } from '@/utils/capture/record';
import { changeCapture, loadQueue, useCaptureQueueStore as queue } from './queue';
import { sendCapture } from './send';

/** One photo that hangs leaves the other lane free. More would only split a weak signal. */
const LANES = 2;
/** Progress counts bytes handed to the system, so a weak signal looks like a hang. Each further try waits longer. */
const PATIENCE_MS = [30_000, 60_000, 120_000, 240_000];
const PROBE_TIMEOUT_MS = 8000;
const LONGEST_OFFLINE_WAIT_MS = 30_000;
const LONGEST_PHOTO_WAIT_MS = 300_000;

/** One second after the first failure, and twice as long after each further one. */
const backOff = (failures: number, longest: number): number => Math.min(longest, 500 * 2 ** failures);

function without<Value>(table: Record<string, Value>, id: string): Record<string, Value> {
  const { [id]: _, ...rest } = table;
  return rest;
}

let running: { hurry: () => void; stop: () => void } | undefined;

export const isUploading = (): boolean => running !== undefined;

/** Ends every wait, on a sign that the server may be back. */
export function hurryUploads(): void {
  running?.hurry();
}

/** Sends everything again now, refused captures too. */
export async function retryUploads(): Promise<void> {
  const refused = queue.getState().captures.filter(({ refusal }) => refusal);
  await Promise.all(refused.map((capture) => changeCapture(capture, () => ({ refusal: null }))));
  hurryUploads();
}

/**
 * Sends one account's captures with that account's token until the returned function is called. Only the server's own
 * answers decide whether it is online. It takes over from one that is running, as when she opens the app during a
 * background run.
 */
export function startUploads(userId: string, token: string): () => void {
  running?.stop();
  const sending = new Set<string>();
  const waits = new Map<string, { failures: number; until: number }>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failedProbes = 0;
  let probing = false;
  let stopped = false;

  const failuresOf = ({ id }: QueuedCapture): number => waits.get(id)?.failures ?? 0;
  const endWaits = (): void => waits.forEach((wait) => (wait.until = 0));
  const show: typeof queue.setState = (change) => void (stopped || queue.setState(change));

  /** After a call that got no answer, finds out cheaply whether the fault lies with the connection. */
  async function probe(): Promise<void> {
    if (probing || stopped) return;
    probing = true;
    clearTimeout(timer);
    const answered = await api.get('/health', { token: null, timeout: PROBE_TIMEOUT_MS }).then(
      () => true,
      (error: unknown) => !isUnreachable(error),
    );
    probing = false;
    if (stopped) return;
    if (answered && failedProbes > 0) endWaits();
    failedProbes = answered ? 0 : failedProbes + 1;
    show({ offline: !answered });
    if (answered) pump();
    else timer = setTimeout(probe, backOff(failedProbes, LONGEST_OFFLINE_WAIT_MS));
  }

  async function send(capture: QueuedCapture): Promise<void> {
    const { id } = capture;
    sending.add(id);
    const onProgress = (share: number): void => show(({ progress }) => ({ progress: { ...progress, [id]: share } }));
    try {
      const patienceMs = PATIENCE_MS[Math.min(failuresOf(capture), PATIENCE_MS.length - 1)]!;
      await sendCapture(capture, { token, patienceMs, onProgress });
      show(({ setbacks }) => ({ setbacks: without(setbacks, id) }));
      if (isUploaded(capture) && !stopped) void refreshTopics(RECEIPT_TOPICS);
    } catch (error) {
      const failures = failuresOf(capture) + 1;
      waits.set(id, { failures, until: performance.now() + backOff(failures, LONGEST_PHOTO_WAIT_MS) });
      const code = error instanceof ApiError ? error.code : 'unexpected';
      show(({ setbacks }) => ({ setbacks: { ...setbacks, [id]: code } }));
      if (isUnreachable(error)) void probe();
    }
    sending.delete(id);
    show(({ progress }) => ({ progress: without(progress, id) }));
    pump();
  }

  /** Starts what is due, oldest first, and sets the timer for what is not. */
  function pump(): void {
    if (stopped || probing || failedProbes > 0) return;
    clearTimeout(timer);
    const waitOf = ({ id }: QueuedCapture): number => (waits.get(id)?.until ?? 0) - performance.now();
    const idle = queue
      .getState()
      .captures.filter((capture) => capture.userId === userId && !capture.refusal && !sending.has(capture.id))
      .reverse()
      .sort((a, b) => failuresOf(a) - failuresOf(b));
    let soonest = Infinity;
    for (const capture of idle) {
      const wait = waitOf(capture);
      if (wait > 0) soonest = Math.min(soonest, wait);
      else if (sending.size < LANES) void send(capture);
    }
    if (soonest < Infinity) timer = setTimeout(pump, soonest);
  }

  function hurry(): void {
    endWaits();
    if (failedProbes > 0) void probe();
    else void loadQueue();
  }

  const unsubscribe = queue.subscribe((now, before) => now.captures !== before.captures && pump());
  void loadQueue();

  function stop(): void {
    if (stopped) return;
    show({ progress: {}, offline: false });
    stopped = true;
    running = undefined;
    clearTimeout(timer);
    unsubscribe();
  }
  running = { hurry, stop };
  return stop;
}
