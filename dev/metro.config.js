const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');
const { servePreviewPage } = require('./previewPage');

const WEB_ASSET_REGISTRY = 'react-native-web/dist/modules/AssetRegistry';
const WEB_MODULES = {
  'react-native': 'react-native-web',
  '@react-native/assets-registry/registry': WEB_ASSET_REGISTRY,
};

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: [],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        WEB_MODULES[moduleName] ?? moduleName,
        platform,
      ),
  },
  serializer: { getModulesRunBeforeMainModule: () => [] },
  transformer: { assetRegistryPath: WEB_ASSET_REGISTRY },
  server: { enhanceMiddleware: servePreviewPage },
});
