import { z } from 'zod';

const MAX_FRAMES = 12;
const ERROR_NAME = /^[A-Za-z]{0,40}Error$/;
const FRAME = /[\w.+[\]-]{1,80}\.(?:js|bundle|jsbundle|hbc):\d{1,9}:\d{1,9}/;

/** No field can hold a sentence: an error's message may quote what she typed, so it is never sent. */
export const crashReportSchema = z.object({
  /** A screen that could not be drawn, an error that closed the app, or one that it outlived. */
  kind: z.enum(['screen', 'fatal', 'uncaught']),
  platform: z.enum(['android', 'ios', 'web']),
  appVersion: z.string().regex(/^\d[\w.+-]{0,29}$/),
  /** The route file of the last screen that was drawn, such as `(stack)/receipt/[id]`. */
  lastScreen: z.string().regex(/^[a-z()[\]/+-]{0,80}$/),
  errorName: z.string().regex(ERROR_NAME),
  /** Places in the app's code, innermost first. */
  frames: z.array(z.string().regex(new RegExp(`^${FRAME.source}$`))).max(MAX_FRAMES),
});
export type CrashReport = z.infer<typeof crashReportSchema>;

/** All that may be told of anything thrown. */
export function crashFacts(thrown: unknown): Pick<CrashReport, 'errorName' | 'frames'> {
  if (!(thrown instanceof Error)) return { errorName: 'Error', frames: [] };
  const lines = (thrown.stack ?? '').replace(thrown.message, '').split('\n');
  return {
    errorName: ERROR_NAME.test(thrown.name) ? thrown.name : 'Error',
    frames: lines.flatMap((line) => FRAME.exec(line)?.[0] ?? []).slice(0, MAX_FRAMES),
  };
}
