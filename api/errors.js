/** The request got no answer from this API: a timeout, no network, or another server's page. */
export class ConnectionError extends Error {
  name = 'ConnectionError';
  code = 'offline';
}

/** The API answered with a coded error. */
export class ApiError extends Error {
  name = 'ApiError';

  constructor(status, { code, message, details = {} }) {
    // The server's message can quote the request body, so it stays out of the one that crash reports carry.
    super(`The API answered ${status} ${code}`);
    this.serverMessage = message;
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

// 401 and 403 are about the session, not the request: a colleague's session can still send it.
const TEMPORARY_STATUSES = [401, 403, 408, 429];

/** Reports whether the server refused the request itself, so that sending it again is pointless. */
export function isPermanentRefusal(error) {
  return error instanceof ApiError && error.status < 500 && !TEMPORARY_STATUSES.includes(error.status);
}
