const { createWebMetroConfig } = require('./node/metro');

module.exports = createWebMetroConfig(__dirname);
