const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');

const phoneConfig = require('../metro.config');

const resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    { ...context, preferNativePlatform: false },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );

/** Metro configuration of the browser preview. */
module.exports = mergeConfig(phoneConfig, {
  projectRoot: path.dirname(__dirname),
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest,
  },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
  transformer: {
    assetRegistryPath: 'react-native-web/asset-registry',
    // The default is an absolute path, which would give each checkout its own transform cache.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
  },
});
