import { join } from 'node:path';
import { expect, test } from 'vitest';
import { newClusterEnv } from '../support/backing';
import { signIn } from '../support/client';
import { mailServer, runCommand, scratchFolder, serverProcess } from '../support/command';
import { contentsOf, withBacking } from '../support/contents';
import { readStory, tellStory } from '../support/story';

const succeeds = async (...command) => expect(await runCommand(...command)).toMatchObject({ code: 0 });

test('a team moves up to PostgreSQL and S3, and back, with every record and file', { timeout: 300_000 }, async () => {
  const [folder, smtp] = [scratchFolder(), await mailServer()];
  const [small, large, smallAgain] = [
    { DATA_DIR: join(folder, 'a') },
    await newClusterEnv(),
    { DATA_DIR: join(folder, 'b') },
  ];
  const first = await serverProcess({ ...small, ...smtp.env });
  const { credentials } = await tellStory(await signIn(first.url));
  const story = await readStory(first.url, credentials);
  await succeeds(['backup', join(folder, 'up')], small);
  await first.stop();

  await succeeds(['restore', join(folder, 'up')], large);
  expect(await withBacking(large, contentsOf)).toEqual(await withBacking(small, contentsOf));
  const second = await serverProcess({ ...large, ...smtp.env });
  expect(await readStory(second.url, credentials)).toEqual(story);
  await tellStory(await signIn(second.url));

  expect((await runCommand(['restore', join(folder, 'up')], large)).output).toMatch('The database has records');
  const sameBucket = { ...(await newClusterEnv()), S3_BUCKET: large.S3_BUCKET };
  expect((await runCommand(['restore', join(folder, 'up')], sameBucket)).output).toMatch('The file store holds files');

  await succeeds(['backup', join(folder, 'down')], large);
  await second.stop();
  await succeeds(['restore', join(folder, 'down')], smallAgain);
  expect(await withBacking(smallAgain, contentsOf)).toEqual(await withBacking(large, contentsOf));
});

test('a bucket is listed past its first page', async () => {
  await withBacking(await newClusterEnv(), async ({ store }) => {
    const keys = Array.from({ length: 1100 }, (_, index) => `invoices/${index}.pdf`);
    for (let from = 0; from < keys.length; from += 50) {
      await Promise.all(keys.slice(from, from + 50).map((key) => store.put(key, Buffer.from(key))));
    }
    const listed = [];
    for await (const key of store.keys()) listed.push(key);
    expect(listed.sort()).toEqual(keys.sort());
  });
});

test('a wrong key or database is named at start', async () => {
  const env = await newClusterEnv();
  expect((await runCommand(['serve'], { ...env, S3_SECRET_KEY: 'wrong' })).output).toMatch(
    /^Cannot use the bucket .* 403/,
  );
  const DATABASE_URL = `${env.DATABASE_URL}x`;
  expect((await runCommand(['serve'], { ...env, DATABASE_URL })).output).toMatch(/^Cannot connect .* does not exist/);
});
