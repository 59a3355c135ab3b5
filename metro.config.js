const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // babel.config.js inlines these variables, so cached transforms depend on them.
  cacheVersion: `${process.env.QANDIL_API_URL} ${process.env.API_PORT}`,
  // Metro must not watch the Python environment or test output, which is deleted while it runs.
  resolver: {
    blockList: [/[\\/](server[\\/]\.\w+|build[\\/](e2e|screenshots))([\\/]|$)/],
  },
});

module.exports = withNativeWind(config, {
  input: './global.css',
  configPath: './tailwind.config.ts',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
