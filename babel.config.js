module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod 4 uses `export * as name from`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  env: {
    // Jest runs CommonJS, where `import()` must become `require`.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
