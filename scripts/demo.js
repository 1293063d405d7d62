import { prepare } from './steps.js';

await prepare();
(await import('tsx/esm/api')).register();
await import('../demo/main.ts');
// scripts/phone.js waits for this.
process.send?.('ready');
