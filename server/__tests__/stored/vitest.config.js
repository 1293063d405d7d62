import base from '../../../vitest.config.js';

export default { test: { ...base.test, include: ['server/**/*.fixture.ts'], testTimeout: 10 * 60_000 } };
