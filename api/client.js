import { create as createAxios } from 'axios';

import { ApiError, ConnectionError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

// A captive portal or a proxy answers with any status, but not with this API's bodies.
function isApiResponse(response) {
  if (response.status >= 300) {
    return typeof response.data?.code === 'string' && typeof response.data.message === 'string';
  }
  // A 204 confirms a write but has no body, so only the server's own header identifies it.
  if (response.status === 204) {
    return Boolean(response.headers['x-request-id']);
  }
  return typeof response.data === 'object' && response.data !== null;
}

/**
 * Returns an axios instance whose requests resolve to the response body and reject with
 * ApiError or ConnectionError. A request's `token` option overrides the current session's.
 */
export function createHttpClient({ apiUrl, getToken, getOrganizationId, onReachabilityChange, onTokenRejected }) {
  const http = createAxios({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, validateStatus: null });

  http.interceptors.request.use((config) => {
    config.token ??= getToken();
    if (config.token) {
      config.headers.Authorization = `Bearer ${config.token}`;
      // The server refuses the request if the session has meanwhile switched to another organization.
      config.headers['X-Organization-Id'] = getOrganizationId?.();
    }
    return config;
  });

  // The axios error is not kept as a cause, because it holds the token and the request body.
  function throwConnectionError(message) {
    onReachabilityChange(false);
    throw new ConnectionError(message);
  }

  http.interceptors.response.use(
    (response) => {
      if (!isApiResponse(response)) {
        throwConnectionError(`Response with status ${response.status} is not from the API`);
      }
      onReachabilityChange(true);
      if (response.status < 300) {
        return response.data;
      }
      if (response.data.code === 'invalid_session') {
        onTokenRejected(response.config.token);
      }
      throw new ApiError(response.status, response.data);
    },
    (error) => throwConnectionError(error.message),
  );

  return http;
}
