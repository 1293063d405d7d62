// A failure here means that a release's data no longer opens. Add a migration: never rewrite a released fixture.
import { sql } from 'drizzle-orm';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { CLUSTER, newClusterEnv } from '../support/backing';
import { signIn } from '../support/client';
import { mailServer, runCommand, scratchFolder, serverProcess } from '../support/command';
import { withBacking } from '../support/contents';
import { issuedInvoice } from '../support/mail';
import { readStory, tellStory } from '../support/story';
import { ARCHIVES, unpackFolder } from './archive';

function unpack(name) {
  const folder = scratchFolder();
  unpackFolder(readFileSync(join(ARCHIVES, name)), folder);
  return { folder, ...JSON.parse(readFileSync(join(folder, 'story.json'), 'utf8')) };
}

describe.each(readdirSync(ARCHIVES))('what was stored in %s', (name) => {
  test('its data folder reads the same, and takes new work', async () => {
    const { folder, credentials, story } = unpack(name);
    const { url } = await serverProcess({ DATA_DIR: join(folder, 'data'), ...(await mailServer()).env });
    expect(await readStory(url, credentials)).toMatchObject(story);
    await tellStory(await signIn(url));
  });

  test('its backup restores, and is refused once a newer version has had it', async () => {
    const { folder, credentials, story } = unpack(name);
    const env = CLUSTER ? await newClusterEnv() : { DATA_DIR: join(folder, 'restored') };
    expect(await runCommand(['restore', join(folder, 'backup')], env)).toMatchObject({ code: 0 });
    const server = await serverProcess(env);
    expect(await readStory(server.url, credentials)).toMatchObject(story);
    await server.stop();

    await withBacking(env, ({ db }) => db.execute(sql`insert into housekeeping.migrations values (99999999999999)`));
    expect(await runCommand(['serve'], { ...env, PORT: '0' })).toEqual({
      code: 1,
      output: expect.stringMatching(/^The database was written by a newer version/),
    });
  });
});

describe('what was left unfinished in b38ff65', () => {
  async function expectMailSent({ url }, smtp, { credentials, waitingInvoiceId }) {
    const owner = await signIn(url, credentials);
    await expect.poll(async () => (await owner.get(`/invoices/${waitingInvoiceId}`)).status).toBe('emailed');
    expect(smtp.to(credentials.email)).toHaveLength(1);
  }

  test('its data folder sends the waiting mail and removes the discarded file', async () => {
    const [{ folder, unfinished }, smtp] = [unpack('b38ff65.br'), await mailServer()];
    const discarded = join(folder, 'data/files', unfinished.discardedKey);
    expect(existsSync(discarded)).toBe(true);
    await expectMailSent(await serverProcess({ DATA_DIR: join(folder, 'data'), ...smtp.env }), smtp, unfinished);
    await expect.poll(() => existsSync(discarded)).toBe(false);
  });

  test('its backup holds the waiting mail until an operator releases it, and lets new mail go', async () => {
    const [{ folder, unfinished }, smtp] = [unpack('b38ff65.br'), await mailServer()];
    const env = CLUSTER ? await newClusterEnv() : { DATA_DIR: join(folder, 'restored') };
    expect(await runCommand(['restore', join(folder, 'backup')], env)).toMatchObject({ code: 0 });
    const server = await serverProcess({ ...env, ...smtp.env });
    const operator = await signIn(server.url);
    expect(await (await issuedInvoice({ operator, smtp })).email()).toBeDefined();
    expect([(await operator.get('/mail/status')).held, smtp.to(unfinished.credentials.email)]).toEqual([1, []]);
    expect((await operator.post('/mail/release')).held).toBe(0);
    await expectMailSent(server, smtp, unfinished);
  });
});
