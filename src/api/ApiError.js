const TRANSIENT_CODES = ['networkFailure', 'unexpectedReply', 'unauthenticated'];
const TRANSIENT_STATUSES = [408, 429];

/**
 * A failed request. `code` is the server's error code, `networkFailure` (no reply) or
 * `unexpectedReply` (a reply that did not come from the API, such as a captive portal's page).
 * `isTransient` is true if the same request can succeed later.
 */
export class ApiError extends Error {
  constructor(code, { status, message, details, cause } = {}) {
    super(message ?? `Request failed with code ${code}`, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details;
    this.isTransient =
      TRANSIENT_CODES.includes(code) || TRANSIENT_STATUSES.includes(status) || status >= 500;
  }
}
