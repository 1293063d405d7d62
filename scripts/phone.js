// node scripts/phone.js [android|ios]
// Serves the demo to the local network, then builds the app onto an attached phone, or with no platform shows a QR code
// for Expo Go. The connection is plain HTTP, so it never serves real records.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { ROOT, run } from './steps.js';

// Under Expo Go, the app looks for the API on this port of the machine that serves its code.
const PORT = '4000';

function stop(reason) {
  console.error(reason);
  process.exit(1);
}

function demoUrl() {
  const addresses = Object.values(networkInterfaces()).flat();
  const local = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return local ? `http://${local.address}:${PORT}` : stop('This computer is on no network that a phone could share.');
}

const [, , platform] = process.argv;
if (platform && !['android', 'ios'].includes(platform)) stop('Usage: npm run phone [-- android|ios]');
const env = platform ? { EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL || demoUrl() } : {};

const demo = fork('scripts/demo.js', {
  cwd: ROOT,
  stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  env: { HOST: '0.0.0.0', ...process.env, PORT },
});
process.on('exit', () => demo.kill());
demo.on('exit', () => stop('The demo did not start.'));
await once(demo, 'message');

if (platform) console.log(`The app will call ${env.EXPO_PUBLIC_API_URL}. Set EXPO_PUBLIC_API_URL to change that.`);
run(platform ? `npx expo run:${platform} --device` : 'npx expo start --lan --go', { cwd: 'mobile', env });
process.exit();
