const { once } = require('node:events');
const { get } = require('node:http');
const path = require('node:path');
const connect = require('connect');
const Metro = require('metro');
const serveStatic = require('serve-static');

const metroConfig = require('../metro.config');

const ENTRY_FILE = 'dev/preview/index.jsx';
const BUNDLE_PATH = '/dev/preview/index.bundle';
const STATIC_DIRECTORIES = [
  ['/', 'dev/preview/public'],
  ['/fonts', 'assets/fonts'],
  ['/fonts', 'node_modules/@react-native-vector-icons/ionicons/fonts'],
  [
    '/fonts',
    'node_modules/@react-native-vector-icons/material-design-icons/fonts',
  ],
  ['/sql.js', 'node_modules/sql.js/dist'],
  // Metro cannot bundle pdf.js, so the PDF stand-in loads it at run time.
  ['/pdfjs', 'node_modules/pdfjs-dist'],
  // The URL prefix that Metro gives to images that libraries import.
  ['/assets/node_modules', 'node_modules'],
];

const serveScript = source => (request, response) => {
  response.setHeader('Content-Type', 'text/javascript; charset=utf-8');
  response.end(source);
};

const startServer = async ({ port, apiUrl, serveBundle }) => {
  const app = connect();
  const settings = JSON.stringify({ apiUrl });
  app.use(
    '/settings.js',
    serveScript(`globalThis.previewSettings = ${settings};`),
  );
  STATIC_DIRECTORIES.forEach(([urlPath, directory]) =>
    app.use(
      urlPath,
      serveStatic(path.join(metroConfig.projectRoot, directory)),
    ),
  );
  app.use(serveBundle);
  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => {
      server.close();
      server.closeAllConnections();
    },
  };
};

const errorReporter = {
  update: ({ type, error }) =>
    type === 'bundling_error' && console.error(error.message),
};

/** Serves a development bundle that Metro rebuilds on each reload. */
const startWatchingPreview = async ({ port, apiUrl }) => {
  const { middleware } = await Metro.createConnectMiddleware(
    { ...metroConfig, reporter: errorReporter },
    { watch: true },
  );
  const { url } = await startServer({ port, apiUrl, serveBundle: middleware });
  // Starts the first build before a browser asks for it. The query matches index.html.
  get(`${url}${BUNDLE_PATH}?platform=web&dev=true`, response =>
    response.resume(),
  );
};

/** Returns the source of a release bundle, unminified so that stack traces name functions. */
const buildPreviewBundle = async () => {
  const { code } = await Metro.runBuild(
    { ...metroConfig, reporter: errorReporter },
    { entry: ENTRY_FILE, platform: 'web', dev: false, minify: false },
  );
  return code;
};

/** Serves `bundle`, the result of buildPreviewBundle, on a port that the system assigns. */
const startBuiltPreview = ({ apiUrl, bundle }) =>
  startServer({
    port: 0,
    apiUrl,
    serveBundle: connect().use(BUNDLE_PATH, serveScript(Buffer.from(bundle))),
  });

module.exports = {
  buildPreviewBundle,
  startBuiltPreview,
  startWatchingPreview,
};
