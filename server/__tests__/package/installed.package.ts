// Set PACKAGE to try something other than a fresh tarball, such as git+file:///path/to/checkout.
import { execFile } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { packagePath } from '../../paths';
import { client, fileForm, signIn, uploadedReceipt } from '../support/client';
import { mailServer, runCommand, scratchFolder, serverProcess } from '../support/command';
import { pdfText } from '../support/pdf';
import { readSheets } from '../support/reports';
import { finishedReading, printedSlip } from '../support/slip';
import { readStory, tellStory } from '../support/story';

/** Keeps the machine's npm settings, and drops what `npm run` says about this checkout. */
const OWN_PROJECT = /^(npm_(config_local_prefix|command|package_.*|lifecycle_.*)|NODE_ENV|NODE_PATH)$/i;
const npmEnv = Object.fromEntries(Object.entries(process.env).filter(([name]) => !OWN_PROJECT.test(name)));
const npm = (cwd, ...args) => promisify(execFile)('npm', args, { cwd, env: npmEnv, maxBuffer: 2 ** 26 });

async function pack() {
  const folder = scratchFolder();
  await npm(packagePath(''), 'pack', '--pack-destination', folder);
  return join(folder, readdirSync(folder)[0]);
}

test('the package, installed outside the checkout, runs the main job and backs it up', async () => {
  const [folder, smtp] = [scratchFolder(), await mailServer()];
  writeFileSync(join(folder, 'package.json'), '{}');
  await npm(folder, 'install', '--no-audit', '--prefer-offline', process.env.PACKAGE || (await pack()));
  const cli = [join(folder, 'node_modules/.bin/flower-receipts')];
  expect(await runCommand(['--help'], {}, cli)).toMatchObject({ code: 0, output: expect.stringMatching('serve') });

  const env = { DATA_DIR: join(folder, 'data'), READER_MODELS: '', ...smtp.env };
  const server = await serverProcess(env, cli);
  const visitor = client(server.url);
  const [, bundle] = /<script src="([^"]+)"/.exec(await visitor.get('/'));
  expect((await visitor.get(bundle)).length).toBeGreaterThan(100_000);

  const operator = await signIn(server.url);
  const owner = await tellStory(operator);
  expect(smtp.to(owner.email)).toHaveLength(1);

  // These three run in worker threads, from files and fonts of their own.
  const drawn = (await owner.get('/invoices')).items.find(({ status }) => status !== 'emailed');
  expect(await pdfText(await owner.get(`/invoices/${drawn.id}/pdf`))).toContain(owner.shop.name);
  expect(JSON.stringify(await readSheets(await owner.get('/reports/export?year=2026')))).toContain('리본');
  const wholesalers = await writeXlsxFile([
    ['상호', '시장', '제휴'],
    ['튤립농원', '남대문', 'N'],
  ]).toBuffer();
  expect(await operator.post('/wholesalers/import', fileForm(wholesalers, 'wholesalers.xlsx'))).toMatchObject({
    created: 1,
  });

  const lines = [{ itemName: '장미', quantity: 2, unitPrice: 12_000, amount: 24_000 }];
  const slip = await uploadedReceipt(owner, { photoUrl: await owner.upload(await printedSlip({ lines })) });
  expect(await finishedReading(operator, slip.id)).toMatchObject({ lines: [{ amount: 24_000 }] });

  const story = await readStory(server.url, owner.credentials);
  const [backup, restored] = [join(folder, 'backup'), { DATA_DIR: join(folder, 'restored') }];
  expect(await runCommand(['backup', backup], env, cli)).toMatchObject({ code: 0 });
  expect(await server.stop()).toBe(0);
  expect(await runCommand(['restore', backup], restored, cli)).toMatchObject({ code: 0 });
  const { output } = await runCommand(['reset-password', owner.email], restored, cli);
  const credentials = { email: owner.email, password: output.trim().split(' ').at(-1) };
  expect(await readStory((await serverProcess(restored, cli)).url, credentials)).toEqual(story);
});
