const { randomInt } = require('node:crypto');

/** Returns a loopback address for X-Forwarded-For, so that each client has its own rate limits. */
const createClientAddress = () =>
  ['127', randomInt(1, 255), randomInt(255), randomInt(1, 255)].join('.');

const parseBody = response =>
  response.headers.get('Content-Type')?.includes('json') &&
  response.status !== 204
    ? response.json()
    : response.text();

/** Returns HTTP methods that resolve with the response body and reject on a refusal. */
const createApiClient = (apiUrl, accessToken) => {
  const clientAddress = createClientAddress();

  const bindMethod = method => async (path, body) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        'X-Forwarded-For': clientAddress,
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    if (!response.ok) {
      const message = `${response.status} ${await response.text()}`;
      throw new Error(`${method} ${path}: ${message}`);
    }
    return parseBody(response);
  };

  return {
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    patch: bindMethod('PATCH'),
    put: bindMethod('PUT'),
    delete: bindMethod('DELETE'),
  };
};

module.exports = { createApiClient, createClientAddress };
