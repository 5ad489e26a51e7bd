const path = require('node:path');

module.exports = {
  dependencies: {
    // Xcode and CMake get the module's real path, not npm's symbolic link.
    'palascope-native': {
      root: path.join(__dirname, 'modules', 'palascope-native'),
    },
  },
};
