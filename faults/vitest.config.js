import base from '../vitest.config.js';

export default {
  test: { ...base.test, include: ['faults/*.fault.ts'], testTimeout: 20 * 60_000, maxWorkers: 2, reporters: 'verbose' },
};
