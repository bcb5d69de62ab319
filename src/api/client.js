import axios from 'axios';

import { ApiError } from './errors';

const REQUEST_TIMEOUT_MS = 15000;

const toApiError = ({ response }) =>
  response
    ? new ApiError({
        status: response.status,
        code: response.data?.code ?? 'unknown',
        fields: response.data?.fields ?? undefined,
      })
    : new ApiError({ status: null, code: 'unreachable' });

/**
 * Returns an axios instance whose failures are ApiError.
 *
 * @param options.server The platform's server adapter.
 * @param {Function} [options.onUnauthorized] Called on a 401.
 * @param {Function} [options.onReachabilityChange] Called after each request with whether a response arrived.
 */
export const createHttpClient = ({
  server,
  accessToken,
  onUnauthorized,
  onReachabilityChange,
}) => {
  const http = axios.create({
    baseURL: server.baseUrl,
    adapter: server.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
  });
  http.interceptors.response.use(
    response => {
      onReachabilityChange?.(true);
      return response;
    },
    error => {
      if (axios.isCancel(error)) {
        throw error;
      }
      const apiError = toApiError(error);
      onReachabilityChange?.(!apiError.isNetworkError);
      if (apiError.status === 401) {
        onUnauthorized?.();
      }
      throw apiError;
    },
  );
  return http;
};
