// Serves the API to the local network and starts Expo, whose QR code opens the app on a phone.
import { spawn } from 'node:child_process';
import { prepare, ROOT, run } from './steps.js';

await prepare();
const server = spawn(process.execPath, ['dist/cli.js', 'serve'], {
  cwd: ROOT,
  stdio: ['ignore', 'inherit', 'inherit'],
  // The app looks for the API on this port of the machine that serves its code.
  env: { HOST: '0.0.0.0', ...process.env, PORT: '4000' },
});
process.on('exit', () => server.kill());
run('npx expo start --lan --go', { cwd: 'mobile' });
process.exit();
