const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { SETTING_NAMES } = require('./scripts/build-settings');

/** Kysely's ES module build contains an `import(expression)`, which Metro rejects. */
function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    moduleName === 'kysely' ? { ...context, isESMImport: false } : context,
    moduleName,
    platform,
  );
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '../..')],
  resolver: { resolveRequest },
  // The transform cache ignores the environment and would return stale inlined settings.
  cacheVersion: JSON.stringify(SETTING_NAMES.map(name => process.env[name])),
});
