const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// These directories hold JavaScript that is not the app's, such as that of server/.venv.
const IGNORED_DIRECTORIES = ['server', 'output', 'vendor'];

const escapedRoot = __dirname.replace(/[^\w/]/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: new RegExp(
      `^${escapedRoot}/(${IGNORED_DIRECTORIES.join('|')})/`,
    ),
  },
});
