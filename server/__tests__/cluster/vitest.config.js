import base from '../../../vitest.config.js';

export default {
  test: {
    ...base.test,
    include: ['server/**/*.test.ts', 'server/**/*.cluster.ts'],
    // These use neither PostgreSQL nor its store, so they would only repeat `npm test`.
    exclude: ['**/{backup,backupFiles,commands,embedded,invoicePdf,readingModels,s3,statements}.test.ts'],
    globalSetup: [base.test.globalSetup, 'server/__tests__/support/cluster.ts'].flat(),
  },
};
