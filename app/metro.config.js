const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const workspace = path.resolve(__dirname, '..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // npm hoists packages to the workspace, where @paband/core is a link to core/.
  // Naming only these two keeps server/ and dev/ out of the bundler's reach.
  watchFolders: [path.join(workspace, 'node_modules'), path.join(workspace, 'core')],
});
