/**
 * The failure of an HTTP request or of a socket acknowledgement.
 *
 * `code` is the server's error code, or one of the client's own: "network_error", "timeout",
 * "canceled", "unexpected_response" and "socket_disconnected".
 */
export class ApiError extends Error {
  constructor({ code, message = code, status, field, details, retryAfterSeconds }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.field = field;
    this.details = details;
    this.retryAfterSeconds = retryAfterSeconds;
  }

  /** True if no answer arrived. The server may still have processed the request. */
  get isNetworkError() {
    return this.code === 'network_error' || this.code === 'timeout';
  }
}
