const {
  buildPreviewBundle,
  startBuiltPreview,
} = require('../../../dev/preview/previewServer');
const { startServer } = require('../server/startServer');

/** Starts the servers for the whole run. Workers read their URLs from the environment. */
module.exports = async () => {
  const serverPromise = startServer({ hasWorker: true });
  const [server, bundle] = await Promise.all([
    serverPromise,
    buildPreviewBundle(),
  ]);
  const preview = await startBuiltPreview({ apiUrl: server.url, bundle });
  process.env.TEST_API_URL = server.url;
  process.env.TEST_PREVIEW_URL = preview.url;

  return async () => {
    preview.stop();
    await server.stop();
  };
};
