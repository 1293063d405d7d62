import { install, run } from './steps.js';

await install();
run(['npx vitest run --config faults/vitest.config.js', ...process.argv.slice(2)].join(' '));
