export default {
  test: {
    include: ['{domain,server,demo}/**/*.test.ts'],
    globalSetup: 'server/__tests__/support/build.js',
    // The default leaves one core idle, which is half of a small machine.
    maxWorkers: '100%',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
};
