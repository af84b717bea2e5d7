/** The app maps each code to user text, and fails to compile when one has none. */
export const STATUS_BY_ERROR_CODE = {
  // Any route
  validation_failed: 400,
  malformed_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,

  // Sign-in
  code_invalid: 400,
  mail_unavailable: 503,

  // Photos
  photo_invalid: 400,
  photo_too_large: 413,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const FIELD_ERROR_CODES = [
  // Any field
  'required',
  'invalid',
  'too_short',
  'too_long',
  'too_small',
  'too_large',

  // Profile
  'invalid_email',
  'invalid_link',
  'wrong_platform',
  'has_upcoming_classes',
] as const;

export type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];

/** Keyed by the field's dotted path, such as `socialLinks.0.url`. */
export type FieldErrors = Record<string, FieldErrorCode>;
