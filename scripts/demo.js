import { prepare } from './steps.js';

await prepare();
(await import('tsx/esm/api')).register();
await import('../demo/main.ts');
