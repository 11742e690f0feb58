const { dependencies } = require('./package.json');

module.exports = {
  // Without the runtime's version, Babel copies its newer helpers into every module.
  presets: [
    [
      'module:@react-native/babel-preset',
      { enableBabelRuntime: dependencies['@babel/runtime'] },
    ],
  ],
  // Zod 4 uses `export * as`, which the React Native preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
