const expo = (options) => ['babel-preset-expo', { jsxImportSource: 'nativewind', ...options }];

module.exports = (api) => ({
  presets: [expo(), 'nativewind/babel'],
  // Under Jest too, a module of the app runs only when it is first used, as it does in Metro's bundles.
  overrides: api.env('test')
    ? [{ exclude: /node_modules|__tests__/, presets: [expo({ lazyImports: (path) => /^(@\/|\.)/.test(path) })] }]
    : [],
});
