const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const buildDirectory = path.join(__dirname, 'build', path.sep);

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Hermes reads UTF-8, which is much shorter than escaping every non-ASCII character.
  transformer: {
    minifierConfig: {
      ...defaultConfig.transformer.minifierConfig,
      output: {
        ...defaultConfig.transformer.minifierConfig.output,
        ascii_only: false,
      },
    },
  },
  // Metro must not watch build/: the emulators and tests rewrite it constantly.
  resolver: {
    blockList: new RegExp(`^${buildDirectory.replace(/\W/g, '\\$&')}`),
  },
});
