import { sum } from '@flower/domain/money';
import { openBacking } from '../backing';
import { backUp } from '../backup/backup';
import type { Manifest } from '../backup/format';
import { restore } from '../backup/restore';
import { requireData } from '../backup/source';
import { StartError, type Settings } from '../settings';
import { callServer } from '../storage/channel';
import { runFetchModels } from './fetchModels';
import { issueNewPassword } from './newPassword';
import { serve } from './serve';

export interface Command {
  /** The name of its one argument, if it takes one. */
  argument?: string;
  summary: string;
  run: (settings: Settings, argument: string) => Promise<void>;
}

function contents({ tables, files }: Manifest): string {
  return `${sum(Object.values(tables))} records and ${files} files`;
}

function losses({ lostFiles }: Manifest): string {
  return `The store lacked ${lostFiles.length} of the files that records use, such as ${lostFiles[0]}: see lostFiles in manifest.json.`;
}

async function runBackup(settings: Settings, folder: string): Promise<void> {
  const manifest = await backUp(settings, folder);
  console.log(`Backed up ${contents(manifest)} to ${folder}`);
  if (manifest.lostFiles.length > 0) throw new StartError(`The backup is incomplete. ${losses(manifest)}`);
}

async function runRestore(settings: Settings, folder: string): Promise<void> {
  const manifest = await restore(settings, folder);
  console.log(`Restored ${contents(manifest)}, as of ${manifest.takenAt}`);
  console.log('Any mail that was waiting then is held until an operator releases it.');
  if (manifest.lostFiles.length > 0) console.warn(`The backup was incomplete. ${losses(manifest)}`);
}

async function runResetPassword(settings: Settings, email: string): Promise<void> {
  requireData(settings);
  const call = await callServer(settings, { newPasswordFor: email });
  call?.hangUp();
  const password =
    call?.answer ?? (await openBacking(settings).then(({ db, close }) => issueNewPassword(db, email).finally(close)));
  console.log(`The new password of ${email} is ${password}`);
}

export const COMMANDS = new Map<string, Command>([
  ['serve', { summary: 'Serve the API, chat and web app', run: serve }],
  [
    'backup',
    {
      argument: 'folder',
      summary: 'Back up records and files to a new folder, while the server runs or not',
      run: runBackup,
    },
  ],
  [
    'restore',
    {
      argument: 'folder',
      summary: 'Restore a backup into an empty data folder, or database and bucket',
      run: runRestore,
    },
  ],
  [
    'reset-password',
    {
      argument: 'email',
      summary: 'Print a new password for an account and sign it out everywhere',
      run: runResetPassword,
    },
  ],
  [
    'fetch-models',
    { summary: 'Download the Korean handwriting models, which the next start uses', run: runFetchModels },
  ],
]);
