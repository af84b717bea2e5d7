const { getDefaultConfig } = require('expo/metro-config');

const isReleaseBuild = process.env.NODE_ENV === 'production';
if (isReleaseBuild && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  throw new Error('A release build needs an https EXPO_PUBLIC_API_URL; see .env.example');
}

const config = getDefaultConfig(__dirname);

config.transformer.babelTransformerPath = require.resolve('react-native-svg-transformer/expo');
config.resolver.assetExts = config.resolver.assetExts.filter((extension) => extension !== 'svg');
config.resolver.sourceExts.push('svg');

// EXPO_PUBLIC_* values are inlined, so a cached transform would keep the previous build's values.
config.cacheVersion = [
  process.env.EXPO_PUBLIC_API_URL,
  process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY,
  process.env.EXPO_PUBLIC_SENTRY_DSN,
].join();

module.exports = config;
