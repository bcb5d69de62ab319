const { startServer } = require('../server/startServer');

module.exports = async () => {
  global.contractServer = await startServer();
  process.env.TEST_API_URL = global.contractServer.url;
};
