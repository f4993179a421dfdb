module.exports = require('@mendshift/mobile/babel.config');
