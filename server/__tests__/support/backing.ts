// Where a test's server keeps its data: in memory, or under `npm run test:cluster` on PostgreSQL and S3.
import { createHash, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import pg from 'pg';
import { openBacking, openMemoryBacking } from '../../backing';
import { startEngine } from '../../db/embedded/engine';
import { packagePath } from '../../paths';

/** The settings of the running PostgreSQL and S3 store, if there are any. */
export const CLUSTER = process.env.TEST_CLUSTER ? JSON.parse(process.env.TEST_CLUSTER) : undefined;

/** Settings for a new, empty database and bucket. */
export async function newClusterEnv(cluster = CLUSTER) {
  const name = `test${randomUUID().slice(0, 8)}`;
  const admin = new pg.Client(cluster.DATABASE_URL);
  await admin.connect();
  await admin.query(`create database ${name}`).finally(() => admin.end());
  return { ...cluster, DATABASE_URL: new URL(name, cluster.DATABASE_URL).href, S3_BUCKET: name };
}

/** An empty database, made once: making one takes several times as long as loading it. */
async function emptyImage() {
  const pglite = readFileSync(packagePath('node_modules/@electric-sql/pglite/package.json'));
  const file = packagePath(`node_modules/.cache/empty-${createHash('sha1').update(pglite).digest('hex')}.tar`);
  if (!existsSync(file)) {
    const { client } = await startEngine({});
    const draft = `${file}.${randomUUID()}`;
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(draft, Buffer.from(await (await client.dumpDataDir('none')).arrayBuffer()));
    renameSync(draft, file);
    await client.close();
  }
  return new Blob([readFileSync(file)]);
}

export async function openTestBacking(settings) {
  return settings.DATABASE_URL ? openBacking(settings) : openMemoryBacking(await emptyImage());
}
