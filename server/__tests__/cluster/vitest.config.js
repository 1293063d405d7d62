import base from '../../../vitest.config.js';

export default {
  test: {
    ...base.test,
    include: ['server/**/*.test.ts', 'server/**/*.cluster.ts'],
    globalSetup: [base.test.globalSetup, 'server/__tests__/support/cluster.ts'].flat(),
  },
};
