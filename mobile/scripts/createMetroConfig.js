const { getDefaultConfig } = require('expo/metro-config');

/** Paper optionally requires this 1.3 MB icon font. The app gives it Ionicons instead. */
const UNUSED_ICON_FONT = /@expo[\\/]vector-icons[\\/]MaterialCommunityIcons\.js$/;

function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // In a browser, expo-sqlite loads SQLite as WebAssembly.
  config.resolver.assetExts.push('wasm');
  config.resolver.blockList = [config.resolver.blockList, UNUSED_ICON_FONT].flat();
  // Escaped, each Arabic letter would take six bytes.
  config.transformer.minifierConfig.output.ascii_only = false;
  // The address is inlined into cached modules, so a build for another address must not reuse them.
  config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? '';
  return config;
}

module.exports = { createMetroConfig };
