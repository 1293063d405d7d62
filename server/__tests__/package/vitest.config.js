import base from '../../../vitest.config.js';

export default {
  test: { ...base.test, include: ['server/**/*.package.ts'], globalSetup: [], testTimeout: 20 * 60_000 },
};
