import { openBacking, type Backing } from '../backing';
import { createLog } from '../log';
import { startServer } from '../server';
import type { Settings } from '../settings';
import { answerCall } from './answerCall';

/** Stopping is safe at any moment, so a part that will not finish is not waited for past this. */
const STOP_DEADLINE_MS = 25_000;

export async function serve(settings: Settings): Promise<void> {
  const log = createLog(settings.LOG_LEVEL);
  // A log on a full disk, or a closed pipe, is no reason to stop serving.
  process.stdout.on('error', () => undefined);
  // Node would print the whole error, query parameters included.
  process.on('uncaughtException', (err) => {
    log.fatal({ err }, 'crashed');
    process.exit(1);
  });
  process.on('unhandledRejection', (err) => log.error({ err }, 'background work failed'));
  if (settings.SMTP_URL && !settings.MAIL_FROM) {
    log.warn('MAIL_FROM is not set, so mail has a made-up sender, which real mail servers refuse');
  }

  const backing: Promise<Backing> = openBacking(settings, (peer) => void answerCall(peer, () => backing));
  const server = await startServer(settings, await backing, log);

  const stopped = new Promise((stop) => ['SIGINT', 'SIGTERM'].forEach((signal) => process.on(signal, stop)));
  if (server.setupUrl) console.log(`Create the first operator at ${server.setupUrl}`);
  console.log(`Listening on ${server.url}`);

  log.info({ signal: await stopped }, 'stopping');
  setTimeout(() => {
    log.warn('stopped without waiting any longer');
    process.exit(1);
  }, STOP_DEADLINE_MS);
  await server.close();
}
