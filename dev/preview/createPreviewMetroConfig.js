const {loadConfig, mergeConfig} = require('metro');

function resolveRequest(context, moduleName, platform) {
  const webContext = {
    ...context,
    preferNativePlatform: false,
    mainFields: ['browser', 'module', 'main'],
  };
  const webModuleName = moduleName.replace(
    /^react-native(?=$|\/asset-registry$)/,
    'react-native-web',
  );
  return context.resolveRequest(webContext, webModuleName, platform);
}

// Metro's terminal reporter needs Node 22, and only build errors are of use here.
function reportEvent({type, error}) {
  if (type === 'bundling_error') {
    console.error(error.message);
  }
}

/** The app's Metro configuration with a `web` platform that runs on react-native-web. */
async function createPreviewMetroConfig() {
  return mergeConfig(await loadConfig(), {
    reporter: {update: reportEvent},
    resolver: {platforms: ['web'], resolveRequest},
  });
}

module.exports = {createPreviewMetroConfig};
