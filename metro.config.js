const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const buildDirectory = path.join(__dirname, 'build', path.sep);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro must not watch build/: the emulators and tests rewrite it constantly.
  resolver: {
    blockList: new RegExp(`^${buildDirectory.replace(/\W/g, '\\$&')}`),
  },
});
