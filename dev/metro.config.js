const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const rootDirectory = path.dirname(__dirname);

const config = withNativeWind(
  { ...getDefaultConfig(__dirname), watchFolders: [rootDirectory] },
  {
    input: path.join(rootDirectory, 'global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  },
);

// NativeWind makes this path relative to the working directory, but compares it with paths that are
// relative to this project. Left as it is, the iOS and Android bundles have no styles.
config.transformer.cssInterop_outputDirectory = path.relative(
  __dirname,
  config.transformer.cssInterop_outputDirectory,
);

module.exports = config;
