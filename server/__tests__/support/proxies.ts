// Starts PgBouncer and nginx on loopback, for the length of a test.
import { chmodSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { packagePath } from '../../paths';
import { newCertificate } from './certificate';
import { findProgram, UNPRIVILEGED } from './cluster';
import { freePort, launch, scratchFolder } from './command';

function readableFolder() {
  const folder = scratchFolder();
  chmodSync(folder, 0o755);
  return folder;
}

async function run(name, args, ready, options?) {
  const running = launch([findProgram(name, `${name.toUpperCase()}_BIN`, ['/usr/sbin']), ...args], {}, options);
  onTestFinished(() => running.stop());
  await running.printed(ready);
}

/** Resolves to the address of that database through a pooler in session mode. */
export async function startPgBouncer(databaseUrl) {
  const [folder, port, url] = [readableFolder(), await freePort(), new URL(databaseUrl)];
  writeFileSync(join(folder, 'users.txt'), `"${url.username}" ""\n`);
  const settings = [
    '[databases]',
    `* = host=${url.hostname} port=${url.port}`,
    '[pgbouncer]',
    'pool_mode = session',
    // Each server may hold twelve connections.
    'default_pool_size = 50',
    'listen_addr = 127.0.0.1',
    `listen_port = ${port}`,
    'unix_socket_dir =',
    'auth_type = trust',
    'auth_file = users.txt',
  ];
  writeFileSync(join(folder, 'pgbouncer.ini'), settings.join('\n'));
  await run('pgbouncer', ['pgbouncer.ini'], /process up/, { ...UNPRIVILEGED, cwd: folder });
  return Object.assign(url, { port }).href;
}

/** Runs the manual's own example in front of a server, changing only its addresses and its certificate's folder. */
export async function startNginx(serverUrl) {
  const [folder, port, { key, cert }] = [readableFolder(), await freePort(), newCertificate()];
  let [, example] = /```nginx\n([^]*?)```/.exec(readFileSync(packagePath('docs/running.md'), 'utf8'));
  const local = {
    'listen 443': `listen 127.0.0.1:${port}`,
    'http://127.0.0.1:4000': serverUrl,
    '/etc/ssl/receipts': folder,
  };
  for (const [written, here] of Object.entries(local)) {
    if (!example.includes(written)) throw new Error(`The manual's nginx example no longer has "${written}"`);
    example = example.replaceAll(written, here);
  }
  const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((use) => `${use}_temp_path ${use};`);
  const config = `daemon off; pid nginx.pid; error_log stderr notice; events {}
    http { access_log off; ${scratch.join(' ')}\n${example} }`;
  for (const [name, text] of Object.entries({ 'key.pem': key, 'fullchain.pem': cert, 'nginx.conf': config })) {
    writeFileSync(join(folder, name), text);
  }
  await run('nginx', ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr'], /start worker process/);
  return { url: `https://127.0.0.1:${port}`, ca: cert };
}
