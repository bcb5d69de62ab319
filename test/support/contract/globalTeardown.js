module.exports = () => global.contractServer.stop();
