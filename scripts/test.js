import { prepare, run } from './steps.js';

await prepare();
(await import('tsx/esm/api')).register();
const { findChromium } = await import('../e2e/support/chromium.ts');
if (!findChromium()) run('npx playwright install chromium');

run('npx vitest run');
run('npm test --workspace mobile');
run('npx playwright test');
