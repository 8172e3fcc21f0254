import { ApiError } from './ApiError.js';
import { getRequestLanguage } from './language.js';
import { isDatabaseUnavailable } from '../database/failures.js';

const CODES_BY_STATUS = { 404: 'notFound', 405: 'methodNotAllowed', 413: 'requestTooLarge' };

// SQLSTATE codes for a NUL character, which PostgreSQL's text and jsonb types cannot hold.
const INVALID_TEXT_CODES = ['22021', '22P05'];

/** Maps any thrown `error` to the ApiError that describes it to the client. */
export function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  if ((error.status >= 400 && error.status < 500) || INVALID_TEXT_CODES.includes(error.code)) {
    return new ApiError(CODES_BY_STATUS[error.status] ?? 'invalidRequest');
  }
  return new ApiError(isDatabaseUnavailable(error) ? 'serviceUnavailable' : 'internalError');
}

export function handleError(error, request, response, next) {
  if (response.headersSent) return next(error);
  const apiError = convertToApiError(error);
  if (apiError.status >= 500) response.err = error.cause ?? error;
  response
    .status(apiError.status)
    .set({ ...apiError.headers, 'Cache-Control': 'no-store' })
    .json({
      code: apiError.code,
      reason: apiError.getReason(getRequestLanguage(request)),
      details:
        apiError.status === 400 ? error.errors?.map(({ path, message }) => ({ path, message })) : undefined,
    });
}
