const path = require('node:path');
const config = require('@mendshift/mobile/app.config');

const mobile = path.dirname(require.resolve('@mendshift/mobile/app.config'));

// Expo reads asset paths from this folder, and they are written from the app's.
module.exports = JSON.parse(JSON.stringify(config), (_key, value) =>
  typeof value === 'string' && value.startsWith('./')
    ? path.join(mobile, value)
    : value,
);
