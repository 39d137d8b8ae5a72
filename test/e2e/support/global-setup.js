const path = require('node:path');
const { buildWebApp, serveWebApp } = require('../../../dev/node/web-app');

const PROJECT_DIRECTORY = path.join(__dirname, '../app');

module.exports = async function setUpTestApp() {
  buildWebApp(PROJECT_DIRECTORY);
  const server = await serveWebApp(PROJECT_DIRECTORY);
  process.env.TEST_APP_URL = server.url;
  return server.close;
};
