const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.transformer.babelTransformerPath = require.resolve('react-native-svg-transformer/expo');
config.resolver.assetExts = [
  ...config.resolver.assetExts.filter(extension => extension !== 'svg'),
  'wasm',
];
config.resolver.sourceExts.push('svg');
config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/]target[\\/]/].flat();

module.exports = config;
