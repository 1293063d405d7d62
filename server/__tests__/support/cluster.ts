// Starts PostgreSQL and SeaweedFS on loopback, in temporary folders.
import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { openS3Store } from '../../storage/s3';
import { freePort, launch } from './command';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';
const START_TRIES = 240;

/** PostgreSQL and PgBouncer will not run as root. */
export const UNPRIVILEGED = process.getuid() === 0 ? { uid: 65534, gid: 65534 } : {};

export function findProgram(name, setting, usualFolders = []) {
  const folders = process.env[setting]
    ? [process.env[setting]]
    : [...process.env.PATH.split(delimiter), ...usualFolders];
  const path = folders.map((folder) => join(folder, name)).find(existsSync);
  if (!path) throw new Error(`${name} was not found. Put it on PATH, or set ${setting} to its folder.`);
  return path;
}

/** A program that can be killed and started again on the same folder and ports. */
async function restartable(folder, start, killSignal) {
  let running;
  const part = {
    start: () => start((launched) => (running = launched)),
    kill: () => running?.stop(killSignal),
    dispose: async () => {
      await part.kill();
      rmSync(folder, { recursive: true, force: true });
    },
  };
  await part.start().catch(async (error) => {
    await part.dispose();
    throw error;
  });
  return part;
}

export async function startPostgres() {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES).sort((a, b) => b - a) : [];
  const initdb = findProgram(
    'initdb',
    'POSTGRES_BIN',
    versions.map((version) => join(DEBIAN_POSTGRES, version, 'bin')),
  );
  const folder = mkdtempSync(join(tmpdir(), 'flower-postgres-'));
  const options = { ...UNPRIVILEGED, cwd: folder };
  if (options.uid) chownSync(folder, options.uid, options.gid);
  execFileSync(
    initdb,
    ['-D', folder, '-U', 'flower', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync'],
    options,
  );

  const port = await freePort();
  // Its zone is far from UTC and Seoul, so that a query that leans on the server's shows up.
  const settings = [
    'listen_addresses=127.0.0.1',
    `port=${port}`,
    'unix_socket_directories=',
    'timezone=America/Los_Angeles',
    'max_connections=300',
  ];
  const command = [join(dirname(initdb), 'postgres'), '-D', folder, ...settings.flatMap((setting) => ['-c', setting])];
  const part = await restartable(
    folder,
    (keep) => keep(launch(command, {}, options)).printed(/ready to accept connections/),
    'SIGQUIT',
  );
  return { ...part, folder, env: { DATABASE_URL: `postgres://flower@127.0.0.1:${port}/postgres` } };
}

export async function startSeaweed() {
  const weed = findProgram('weed', 'SEAWEED_BIN');
  const folder = mkdtempSync(join(tmpdir(), 'flower-seaweed-'));
  const keys = { accessKey: 'test-access-key', secretKey: 'test-secret-key' };
  const identities = [{ name: 'flower', credentials: [keys], actions: ['Admin', 'Read', 'Write', 'List'] }];
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities }));

  const flags = {
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.electionTimeout': '1s',
    'master.volumeSizeLimitMB': 256,
    'volume.max': 1000,
    filer: true,
    'filer.localSocket': join(folder, 'filer.sock'),
    s3: true,
    's3.config': join(folder, 's3.json'),
    's3.localSocket': join(folder, 's3.sock'),
    's3.port.iceberg': 0,
  };
  for (const part of ['master', 'volume', 'filer', 's3']) {
    for (const flag of [`${part}.port`, `${part}.port.grpc`]) flags[flag] = await freePort();
  }
  const endpoint = `http://127.0.0.1:${flags['s3.port']}`;
  const command = [weed, 'server', ...Object.entries(flags).map(([flag, value]) => `-${flag}=${value}`)];
  const bucket = {
    endpoint,
    name: 'ready',
    region: 'us-east-1',
    accessKeyId: keys.accessKey,
    secretAccessKey: keys.secretKey,
  };
  const canWrite = () =>
    openS3Store(bucket)
      .then((store) => store.put('probe', Buffer.from('probe')))
      .then(
        () => true,
        () => false,
      );

  const start = async (keep) => {
    const env = { HOME: folder, TMPDIR: folder, WEED_MASTER_VOLUME_GROWTH_COPY_1: '1' };
    const running = keep(launch(command, env, { cwd: folder }));
    for (let tries = 0; !(await canWrite()); tries += 1) {
      if (tries === START_TRIES || running.child.exitCode !== null)
        throw new Error(`SeaweedFS did not start:\n${running.output}`);
      await pause(250);
    }
  };
  const part = await restartable(folder, start, 'SIGKILL');
  return { ...part, env: { S3_ENDPOINT: endpoint, S3_ACCESS_KEY: keys.accessKey, S3_SECRET_KEY: keys.secretKey } };
}

/** Vitest's global set-up: starts both, and passes their settings to the tests. */
export async function setup() {
  const postgres = await startPostgres();
  const seaweed = await startSeaweed().catch(async (error) => {
    await postgres.dispose();
    throw error;
  });
  process.env.TEST_CLUSTER = JSON.stringify({ ...postgres.env, ...seaweed.env });
  return () => Promise.all([postgres.dispose(), seaweed.dispose()]);
}
