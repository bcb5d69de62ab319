import { HttpError } from './errors';
import { findById } from './rows';
import { findSession } from './sessions';

/** Returns the parameters of path under a pattern such as "/visits/:id", or null. */
export const matchPath = (pattern, path) => {
  const match = new RegExp(
    `^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`,
  ).exec(path);
  return match && { ...match.groups };
};

const authenticateRequest = (store, route, headers) => {
  if (route.role === 'anonymous') {
    return {};
  }
  const token = headers.authorization?.replace('Bearer ', '');
  const session = findSession(store, token);
  if (!session) {
    throw new HttpError(401, 'unauthorized');
  }
  const user = findById(store.users, session.userId);
  if (route.role && route.role !== user.role) {
    throw new HttpError(403, 'forbidden');
  }
  return { user, session };
};

const computeEtag = data =>
  `"${[...JSON.stringify(data)].reduce(
    (hash, character) => (hash * 31 + character.codePointAt(0)) % 2 ** 47,
    0,
  )}"`;

const createResponse = (route, data, requestHeaders) => {
  if (data === undefined) {
    return { status: 204, headers: {} };
  }
  const headers = { 'content-type': route.contentType ?? 'application/json' };
  if (route.hasEtag) {
    headers.etag = computeEtag(data);
    if (headers.etag === requestHeaders['if-none-match']) {
      return { status: 304, headers };
    }
  }
  return { status: route.status ?? 200, headers, data };
};

const runRoute = (store, routes, { method, url, body, headers }) => {
  const [path, queryString] = url.split('?');
  const route = routes.find(
    candidate => candidate.method === method && matchPath(candidate.path, path),
  );
  if (!route) {
    throw new Error(`The fake API has no route for ${method} ${path}`);
  }
  const data = route.handle(store, {
    ...authenticateRequest(store, route, headers),
    params: matchPath(route.path, path),
    query: Object.fromEntries(new URLSearchParams(queryString)),
    body: body ?? {},
  });
  return createResponse(route, data, headers);
};

/** Runs the matching route and returns {status, headers, data}. */
export const dispatchRequest = (store, routes, request) => {
  try {
    return runRoute(store, routes, request);
  } catch (error) {
    if (error instanceof HttpError) {
      return { status: error.status, headers: {}, data: error.body };
    }
    throw error;
  }
};
