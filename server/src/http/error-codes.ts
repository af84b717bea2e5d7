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
  account_suspended: 403,

  // Blocks
  blocked: 403,

  // Photos
  photo_invalid: 400,
  photo_too_large: 413,

  // Classes
  teacher_required: 403,
  class_not_draft: 409,
  class_cancelled: 409,
  class_ended: 409,

  // Bookings
  own_class: 403,
  class_started: 409,
  class_full: 409,
  class_not_full: 409,
  already_booked: 409,
  price_changed: 409,
  payment_method_unavailable: 409,
  cancellation_deadline_passed: 409,
  attendance_not_open: 409,
  booking_state_conflict: 409,

  // Reviews
  review_not_allowed: 409,
  already_reviewed: 409,

  // Payments
  booking_expired: 409,
  payment_failed: 402,
  provider_unavailable: 503,
  webhook_signature_invalid: 400,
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

  // Classes
  'in_past',
  'location_required',
  'https_required',
  'price_locked',
  'below_enrolled_count',
  'within_cancellation_cutoff',

  // Series
  'series_empty',
  'series_too_long',
  'time_skipped',

  // Payment methods
  'payment_method_required',
  'card_not_set_up',
  'paypal_not_set_up',
  'cash_not_set_up',
  'card_currency_unsupported',
  'paypal_currency_unsupported',
  'card_amount_unsupported',
  'paypal_amount_unsupported',
  'country_unsupported',
] as const;

export type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];

/** Keyed by the field's dotted path, such as `socialLinks.0.url`. */
export type FieldErrors = Record<string, FieldErrorCode>;
