import type { ApiError, ApiErrorCode } from '@/api/api-error';

import { formatCount } from './plural';

function formatDelay(seconds: number | undefined): string {
  if (!seconds) return 'a moment';
  if (seconds < 60) return formatCount(seconds, 'second');
  return formatCount(Math.ceil(seconds / 60), 'minute');
}

const byCode = {
  unreachable: 'We can’t reach Terang. Check your connection and try again.',
  timeout: 'This is taking too long. Please try again.',
  cancelled: 'Cancelled.',
  invalid_request: 'Some of those details aren’t valid. Check them and try again.',
  request_too_large: 'That’s too much to send at once. Shorten it and try again.',
  unauthorized: 'You’ve been signed out. Please sign in again.',
  not_found: 'We couldn’t find that. It may have been deleted.',
  conflict: 'This has changed since you opened it. Refresh and try again.',
  rate_limited: ({ retryAfterSeconds }): string =>
    `That’s a lot in a short time. Try again in ${formatDelay(retryAfterSeconds)}.`,
  service_unavailable: 'Terang is unavailable just now. Please try again shortly.',
  internal_error: 'Something went wrong on our side. Please try again.',
  invalid_email: 'Enter an email address like name@example.com.',
  resend_too_soon: ({ retryAfterSeconds }): string =>
    `We’ve just sent a code. You can ask for another in ${formatDelay(retryAfterSeconds)}.`,
  email_locked: ({ retryAfterSeconds }): string =>
    `Too many wrong codes. Try again in ${formatDelay(retryAfterSeconds)}.`,
  email_unavailable: 'We couldn’t send the email just now. Please try again shortly.',
  code_incorrect: 'That code isn’t right. Check it and try again.',
  code_expired: 'That code has expired. Ask for a new one.',
  identity_token_invalid: 'We couldn’t confirm that sign-in. Please try again.',
  identity_provider_unavailable:
    'That way of signing in is unavailable. Use an email code instead.',
  invalid_date: 'That date isn’t valid. Check that it isn’t in the future.',
  file_too_large: 'That file is larger than 20 MB. Choose a smaller one.',
  unsupported_file_type: 'We can’t open that file. Choose a PDF, JPEG or PNG.',
  image_too_large: 'That image has too many pixels to read. Choose a smaller one.',
  too_many_pages: ({ pageCount }): string =>
    pageCount
      ? `This report has ${pageCount} pages. Terang reads up to 10.`
      : 'Terang reads up to 10 pages of a report.',
  invalid_page_numbers: 'Choose between 1 and 10 pages of this PDF.',
  password_required: 'This PDF is locked. Enter its password to continue.',
  password_incorrect: 'That password didn’t open the PDF. Check it and try again.',
  unknown_biomarker: 'Choose a test from the list.',
  invalid_value: 'That value doesn’t look right. Check it against your report.',
  invalid_range: 'The lower end of the range must be below the upper end.',
} satisfies Record<ApiErrorCode, string | ((error: ApiError) => string)>;

export const errors = {
  byCode,
  unexpected: 'Something went wrong. Please try again.',
  offlineBanner: 'You’re offline. Reconnect to make changes.',
  unreachableBanner: 'Can’t reach Terang. We’ll reconnect automatically.',
  crash: {
    title: 'Something went wrong',
    message: 'Terang couldn’t show this screen. Your reports are safe.',
    action: 'Try again',
  },
  notFound: {
    title: 'This page doesn’t exist',
    message: 'The link may be incomplete or out of date.',
    action: 'Back to Terang',
  },
};
