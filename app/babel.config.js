// In place of nativewind/babel, which needs reanimated.
module.exports = api => {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }]],
    plugins: [
      require('react-native-css-interop/dist/babel-plugin').default,
      ['inline-import', { extensions: ['.sql'] }],
    ],
  };
};
