import type { SerializedError } from '@reduxjs/toolkit';
import type { ApiError } from './baseApi';
import type { FieldErrorCode } from './generatedApi';

/** The `error` of a query or a mutation. */
export type RequestError = ApiError | SerializedError;

const MESSAGE_BY_ERROR_CODE: Record<ApiError['code'], string> = {
  network_unreachable: 'We can’t reach Tadasa. Check your connection.',
  request_timeout: 'Tadasa is taking too long to answer. Try again.',
  validation_failed: 'Some details aren’t right. Check them and try again.',
  malformed_request: 'Something went wrong. Try again.',
  unauthenticated: 'Your session has ended. Sign in again.',
  forbidden: 'You don’t have access to this.',
  not_found: 'This is no longer available.',
  payload_too_large: 'That’s too much to send at once.',
  rate_limited: 'Too many tries. Wait a while and try again.',
  internal_error: 'Something went wrong on our side.',

  code_invalid: 'Code invalid or expired',
  mail_unavailable: 'We couldn’t send the email. Try again in a moment.',
  account_suspended: 'This account is suspended. The email we sent you explains how to appeal.',

  blocked: 'You can’t message this person or book their classes.',

  photo_invalid: 'We can’t read this picture. Try a JPEG or PNG.',
  photo_too_large: 'Choose a photo under 10 MB and 50 megapixels.',

  teacher_required: 'Turn on “I teach” in your profile first.',
  class_not_draft: 'This class is already published.',
  class_cancelled: 'This class was cancelled.',
  class_ended: 'This class has ended.',

  own_class: 'You can’t book your own class.',
  class_started: 'This class has already started.',
  class_full: 'Someone took the last spot a moment ago.',
  class_not_full: 'A spot has just opened, so you can book it now.',
  already_booked: 'You already have a spot in this class.',
  price_changed: 'The price has changed. Check the new price and book again.',
  payment_method_unavailable: 'The teacher can’t take this payment method right now.',
  cancellation_deadline_passed: 'Bookings can’t be cancelled in the last 12 hours before class.',
  attendance_not_open: 'Attendance opens 30 minutes before class.',
  booking_state_conflict: 'This booking has just changed. Check its status.',

  review_not_allowed: 'You can review a class after you’ve taken it.',
  already_reviewed: 'You’ve already reviewed this class.',

  booking_expired: 'The time to pay ran out, so the spot was released.',
  payment_failed: 'Your payment didn’t go through.',
  provider_unavailable: 'The payment service isn’t answering. Try again in a moment.',
  webhook_signature_invalid: 'We couldn’t confirm this payment.',
};

const MESSAGE_BY_FIELD_ERROR_CODE: Record<FieldErrorCode, string> = {
  required: 'Fill this in',
  invalid: 'This doesn’t look right',
  too_short: 'This is too short',
  too_long: 'This is too long',
  too_small: 'This is too low',
  too_large: 'This is too high',

  invalid_email: 'Enter an email like name@example.com',
  invalid_link: 'Enter a link like example.com/you',
  wrong_platform: 'Enter your @handle, or a link to this platform',
  has_upcoming_classes: 'Cancel or finish your upcoming classes first',

  in_past: 'Choose a start in the future',
  location_required: 'Choose a town from the list, or tap the map to set the pin',
  https_required: 'Use a secure link that starts with https://',
  price_locked: 'This can’t change once someone has booked',
  below_enrolled_count: 'More students than this are already enrolled',
  within_cancellation_cutoff:
    'This leaves booked students no time to cancel. Choose a later start, or cancel the class.',

  series_empty: 'This leaves no dates. Choose a later end date.',
  series_too_long: 'Choose an end date within 26 weeks',
  time_skipped: 'The clocks skip this time on that day',
  payment_method_required: 'Choose at least one payment method',
  card_not_set_up: 'Set up card payments in your payout methods first',
  paypal_not_set_up: 'Add your PayPal email in your payout methods first',
  cash_not_set_up: 'Turn on cash in your payout methods first',
  card_currency_unsupported: 'Card payments do not support this currency',
  paypal_currency_unsupported: 'PayPal does not support this currency',
  card_amount_unsupported: 'Cards can’t be charged this amount. Change the price or the method.',
  paypal_amount_unsupported:
    'PayPal can’t charge this amount. Use a whole price or another method.',
  country_unsupported: 'Card payouts aren’t available in this country',
};

function isKnownErrorCode(code: string): code is ApiError['code'] {
  return code in MESSAGE_BY_ERROR_CODE;
}

export function getFieldErrorMessage(code: FieldErrorCode): string {
  // A newer server can send a code that this build does not have.
  return MESSAGE_BY_FIELD_ERROR_CODE[code in MESSAGE_BY_FIELD_ERROR_CODE ? code : 'invalid'];
}

/** The user's text for `error`: that of its first field error, else that of its code. */
export function getErrorMessage(error: RequestError): string {
  const [fieldErrorCode] = 'fieldErrors' in error ? Object.values(error.fieldErrors ?? {}) : [];
  if (fieldErrorCode) return getFieldErrorMessage(fieldErrorCode);
  const { code = '' } = error;
  return MESSAGE_BY_ERROR_CODE[isKnownErrorCode(code) ? code : 'internal_error'];
}
