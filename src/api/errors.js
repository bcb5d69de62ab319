/** A failed request. It holds no token, request body or server message. */
export class ApiError extends Error {
  /**
   * @param {?number} failure.status The HTTP status; null if no response arrived.
   * @param {string} failure.code The server's error code.
   * @param {Object<string, string>} [failure.fields] The error code of each field of a 422.
   */
  constructor({ status, code, fields = {} }) {
    super(`Request failed with status=${status} code=${code}`);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.isNetworkError = status === null;
  }
}
