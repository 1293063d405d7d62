import { install, run } from './steps.js';

await install();
run('npx vitest run --config server/__tests__/stored/vitest.config.js');
