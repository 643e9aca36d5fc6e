const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

/** Returns the Metro configuration that the production and development entry points share. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  // By default Metro watches only the workspaces, which do not include src/ and content/.
  config.watchFolders = [path.resolve(__dirname, '..')];
  // Inline requires delay the evaluation of a module until its first use, which shortens start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
