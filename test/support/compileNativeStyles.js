const {execFileSync} = require('child_process');
const fs = require('fs');
const {
  cssToReactNativeRuntimeOptions,
} = require('nativewind/dist/metro/common');
const {
  cssToReactNativeRuntime,
} = require('react-native-css-interop/dist/css-to-rn');

/** Compiles global.css for each platform with the options used in metro.config.js. */
module.exports = function compileNativeStyles() {
  fs.mkdirSync('build', {recursive: true});
  for (const platform of ['ios', 'android']) {
    const css = execFileSync(
      process.execPath,
      [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'],
      {env: {...process.env, NATIVEWIND_OS: platform}, stdio: 'pipe'},
    );
    const styleData = cssToReactNativeRuntime(css, {
      ...cssToReactNativeRuntimeOptions,
      inlineRem: 16,
    });
    fs.writeFileSync(
      `build/styles-${platform}.json`,
      JSON.stringify(styleData),
    );
  }
};
