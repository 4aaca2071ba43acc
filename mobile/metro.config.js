const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
    // The domain workspace and the hoisted node_modules are outside the project root.
    watchFolders: [path.resolve(__dirname, '..')],
    // Babel inlines KETTLEBOOK_API_URL, so a cached transform is valid for one value only.
    cacheVersion: `api-url:${process.env.KETTLEBOOK_API_URL ?? ''}`,
});
