import { prepare, run } from './steps.js';

await prepare();
run(['npx vitest run --config server/__tests__/cluster/vitest.config.js', ...process.argv.slice(2)].join(' '));
