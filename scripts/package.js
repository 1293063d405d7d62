// npm's `prepare` step. It builds only for a package: `npm pack`, or an install from a git URL, where npm packs a
// clone. An install in a checkout returns at once.
import { realpathSync } from 'node:fs';
import { spawnSync } from 'node:child_process';
import { ROOT } from './steps.js';

const { npm_command: command, npm_config_local_prefix: project = ROOT, _PACOTE_NO_PREPARE_: inClone } = process.env;
const isOwnInstall = realpathSync(project) === realpathSync(ROOT) && !['pack', 'publish'].includes(command);

if (!isOwnInstall && !inClone) {
  // The options of the outer command, such as --global, are not meant for the build's own install.
  const outer =
    /^npm_config_(global|global_prefix|prefix|local_prefix|location|omit|dry_run|json|workspaces?|install_links)$/i;
  const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !outer.test(name)));
  // `npm pack` prints the tarball's name on standard output, for scripts to read.
  const { status } = spawnSync(process.execPath, ['scripts/build.js'], { cwd: ROOT, env, stdio: ['ignore', 2, 2] });
  process.exit(status ?? 1);
}
