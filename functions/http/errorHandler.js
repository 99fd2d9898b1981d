import { HttpError } from './HttpError.js';

function convertToHttpError(error) {
  if (error instanceof HttpError) {
    return error;
  }
  // Express and its body parsers report a malformed request with a 4xx `status`.
  if (error.status >= 400 && error.status < 500) {
    const code = error.status === 413 ? 'requestTooLarge' : 'invalidRequest';
    return new HttpError(error.status, code, error.message);
  }
  return new HttpError(500, 'internal', 'Internal server error');
}

export function createErrorHandler({ logError }) {
  return function handleError(error, _request, response, _next) {
    const { status, code, message, details } = convertToHttpError(error);
    if (status >= 500) {
      logError(error);
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (details?.retryAfterSeconds) {
      response.set('Retry-After', String(details.retryAfterSeconds));
    }
    response.status(status).type('json').json({ error: { code, message, details } });
  };
}
