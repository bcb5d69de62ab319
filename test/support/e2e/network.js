const ERROR_CODES = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'not_found',
  429: 'rate_limited',
};

/** Routes requests that match `endpoint`, such as 'GET /visits/*'; * is one path segment. */
const interceptEndpoint = async (page, endpoint, handleRoute) => {
  const [method, path] = endpoint.split(' ');
  const pathPattern = new RegExp(`^${path.replaceAll('*', '[^/]+')}$`);
  const matchUrl = url =>
    url.origin === process.env.TEST_API_URL && pathPattern.test(url.pathname);
  await page.route(matchUrl, route =>
    route.request().method() === method ? handleRoute(route) : route.fallback(),
  );
  return () => page.unroute(matchUrl);
};

/** Leaves requests unanswered. The returned function lets them through. */
const holdRoute = async (page, endpoint) => {
  let releaseRequests;
  const released = new Promise(resolve => {
    releaseRequests = resolve;
  });
  await interceptEndpoint(page, endpoint, async route => {
    await released;
    await route.fallback();
  });
  return releaseRequests;
};

/** Answers requests with `json` instead of the server, until the returned function is called. */
const stubRoute = (page, endpoint, json, status = 200) =>
  interceptEndpoint(page, endpoint, route => route.fulfill({ status, json }));

/** Answers requests with an API error, until the returned function is called. */
const failRoute = (page, endpoint, { status = 500, ...body } = {}) => {
  const code = ERROR_CODES[status] ?? 'service_unavailable';
  return stubRoute(page, endpoint, { code, message: code, ...body }, status);
};

/** Lets the server handle requests but drops its responses, until the returned function is called. */
const dropResponse = (page, endpoint) =>
  interceptEndpoint(page, endpoint, async route => {
    await route.fetch();
    await route.abort();
  });

/** Switches the phone's network off, also across a relaunch, or back on. */
const setOffline = async (page, isOffline) => {
  const context = page.context();
  // A phone has the app installed, so the preview's own files must stay loadable.
  const previewPattern = `${process.env.TEST_PREVIEW_URL}/**`;
  await context.unroute(previewPattern);
  if (isOffline) {
    // Chromium treats a page that a route served as public, so it asks before reaching loopback.
    await context.grantPermissions(['local-network-access']);
    await context.route(previewPattern, async route =>
      route.fulfill({ response: await route.fetch() }),
    );
  }
  await context.setOffline(isOffline);
  await page.waitForFunction(
    isConnected =>
      globalThis.trialsidePlatform.network.isConnected() === isConnected,
    !isOffline,
  );
};

/**
 * Makes HTTP requests to the API fail while the phone has a network, also across
 * a relaunch, until the returned function is called.
 */
const blockApi = async page => {
  const apiPattern = `${process.env.TEST_API_URL}/**`;
  const abortRoute = route => route.abort('connectionrefused');
  await page.route(apiPattern, abortRoute);
  return () => page.unroute(apiPattern, abortRoute);
};

module.exports = {
  blockApi,
  dropResponse,
  failRoute,
  holdRoute,
  setOffline,
  stubRoute,
};
