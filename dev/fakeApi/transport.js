import { HttpError } from './errors';
import { matchPath } from './router';

const matchesRoute = (route, { method, path }) => {
  const [routeMethod, pattern] = route.split(' ');
  return routeMethod === method && matchPath(pattern, path) !== null;
};

/**
 * Simulates the network in front of dispatch: records, delays and fails requests.
 * sendRequest resolves to null when no response arrives. A route argument has the
 * form "PATCH /visits/:id".
 */
export const createTransport = dispatch => {
  const requests = [];
  const failures = new Set();
  const holds = new Set();
  let isOffline = false;

  const findRule = (rules, request) =>
    [...rules].find(({ route }) => matchesRoute(route, request));

  const applyFailure = (failure, request) => {
    failures.delete(failure);
    if (failure.isResponseLost) {
      dispatch(request);
    }
    if (!failure.status) {
      return null;
    }
    const { status, code = 'service_unavailable', fields } = failure;
    const { body } = new HttpError(status, code, fields);
    return { status, headers: failure.headers ?? {}, data: body };
  };

  const sendRequest = async request => {
    requests.push(request);
    await findRule(holds, request)?.released;
    if (isOffline) {
      return null;
    }
    const failure = findRule(failures, request);
    return failure ? applyFailure(failure, request) : dispatch(request);
  };

  /** Delays every request to route until the returned function is called. */
  const hold = route => {
    let resolveReleased;
    const released = new Promise(resolve => (resolveReleased = resolve));
    const rule = { route, released };
    holds.add(rule);
    return () => {
      holds.delete(rule);
      resolveReleased();
    };
  };

  return {
    requests,
    sendRequest,
    hold,
    /** Fails the next request to route: with failure.status, or as a network error. */
    failNext: (route, failure = {}) => {
      failures.add({ ...failure, route });
    },
    isOffline: () => isOffline,
    setOffline: value => {
      isOffline = value;
    },
  };
};
