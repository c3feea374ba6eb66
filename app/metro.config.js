const { readFileSync } = require('node:fs');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// Babel inlines the migrations' SQL, which the cache would not see change.
config.cacheVersion = readFileSync(
  `${__dirname}/drizzle/meta/_journal.json`,
  'utf8',
);
config.resolver.assetExts.push('wasm');
config.resolver.sourceExts.push('sql');
config.resolver.resolveRequest = (context, name, platform) => {
  if (
    name === 'react-native-reanimated' &&
    context.originModulePath.includes('react-native-css-interop')
  ) {
    return {
      type: 'sourceFile',
      filePath: require.resolve('./no-reanimated.js'),
    };
  }
  // tsyringe's tslib has a default entry that only Node can import.
  if (name === 'tslib') {
    const paths = [context.originModulePath];
    return { type: 'sourceFile', filePath: require.resolve(name, { paths }) };
  }
  return context.resolveRequest(context, name, platform);
};

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
});
