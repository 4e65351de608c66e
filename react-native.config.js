const path = require('node:path');

module.exports = {
  dependencies: {
    'rhumb-native': {root: path.join(__dirname, 'modules/rhumb-native')},
  },
};
