import { prepare } from './steps.js';

await prepare();
process.argv.splice(2, 0, 'serve');
await import('../dist/cli.js');
