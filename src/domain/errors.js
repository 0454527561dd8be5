/**
 * An expected failure. `message` is for developers; screens show the
 * translation of `errors.<code>`, interpolated with `details`.
 */
export class AppError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

export const ERROR_CODES = {
  AMOUNT_TOO_LARGE: 'AMOUNT_TOO_LARGE',
  DATABASE_TOO_NEW: 'DATABASE_TOO_NEW',
  FREE_LIMIT_REACHED: 'FREE_LIMIT_REACHED',
  INVALID_STATUS_TRANSITION: 'INVALID_STATUS_TRANSITION',
  NAME_IN_USE: 'NAME_IN_USE',
  PROFILE_IN_USE: 'PROFILE_IN_USE',
  PROPOSAL_INCOMPLETE: 'PROPOSAL_INCOMPLETE',
  RECORD_NOT_FOUND: 'RECORD_NOT_FOUND',
  STORE_UNAVAILABLE: 'STORE_UNAVAILABLE',
};
