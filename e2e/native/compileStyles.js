// Prints the app's class names as NativeWind compiles them for a phone.
const { join } = require('node:path');
const postcss = require('postcss');
const {
  cssToReactNativeRuntimeOptions,
} = require('nativewind/dist/metro/common');
const {
  cssToReactNativeRuntime,
} = require('react-native-css-interop/css-to-rn');
const tailwind = require('tailwindcss');

process.chdir(join(__dirname, '../../app'));
postcss([tailwind()])
  .process('@tailwind utilities;', { from: undefined })
  .then(({ css }) => {
    const options = { ...cssToReactNativeRuntimeOptions, inlineRem: 16 };
    console.log(JSON.stringify(cssToReactNativeRuntime(css, options)));
  });
