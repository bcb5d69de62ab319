// node dev/preview/start.js <port> <apiUrl>
const { startWatchingPreview } = require('./previewServer');

const [port, apiUrl] = process.argv.slice(2);

startWatchingPreview({ port: Number(port), apiUrl });
