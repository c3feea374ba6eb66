const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
config.resolver.sourceExts.push('sql');
config.resolver.resolveRequest = (context, name, platform) =>
  name === 'react-native-reanimated' &&
  context.originModulePath.includes('react-native-css-interop')
    ? { type: 'sourceFile', filePath: require.resolve('./no-reanimated.js') }
    : context.resolveRequest(context, name, platform);

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
});
