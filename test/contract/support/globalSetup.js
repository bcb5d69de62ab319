const { startServer } = require('../../support/server/startServer');

module.exports = async () => {
  global.contractServer = await startServer();
  process.env.TEST_API_URL = global.contractServer.url;
};
