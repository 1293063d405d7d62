import { MailDev } from 'maildev';
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { openBacking } from '../server/backing';
import { startServer } from '../server/server';
import { DEMO_OPERATOR, DEMO_OWNER, NEWER_SHOPS, seedDemo } from './seed';
import { DEMO_FOLDER, demoSettings } from './settings';

/** A year, and three months more so that the chart has the year before to compare with. */
const DAYS = 460;
/** Written last, so that a half-filled folder is started over. */
const PASSWORD_FILE = join(DEMO_FOLDER, 'password.txt');
/** The path of a wholesaler's page. */
const LINK_FILE = join(DEMO_FOLDER, 'link.txt');

const filled = existsSync(PASSWORD_FILE);
if (!filled) await rm(DEMO_FOLDER, { recursive: true, force: true });
const password = filled ? await readFile(PASSWORD_FILE, 'utf8') : randomBytes(5).toString('hex');

const mailbox = new MailDev({
  ip: '127.0.0.1',
  smtp: 0,
  webIp: '127.0.0.1',
  web: 0,
  mailDirectory: join(DEMO_FOLDER, 'mail'),
  silent: true,
});
const { smtp, api: webmail } = await mailbox.start();

const settings = demoSettings(smtp.getPort(), password);
const server = await startServer(settings, await openBacking(settings));
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close().then(() => mailbox.stop()));

if (!filled) {
  console.log('Drawing and entering a year of made-up receipts…');
  await writeFile(LINK_FILE, await seedDemo(server.url, password, DAYS));
  await writeFile(PASSWORD_FILE, password);
}
const link = existsSync(LINK_FILE) ? server.url + (await readFile(LINK_FILE, 'utf8')) : 'start over to get a link';
console.log(`
  App         ${server.url}/app/
  Mailbox     http://127.0.0.1:${webmail?.getPort()}/
  Owner       ${DEMO_OWNER} (newer shops: ${Object.keys(NEWER_SHOPS).join(', ')})
  Operator    ${DEMO_OPERATOR}
  Password    ${password}
  Wholesaler  ${link}

Delete demo-data/ to start over.`);
