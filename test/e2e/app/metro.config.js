const { createWebMetroConfig } = require('../../../dev/node/metro');

module.exports = createWebMetroConfig(__dirname);
