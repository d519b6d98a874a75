import { createResponseError } from './api-error';
import { getErrorMessage } from './error-message';

function getMessageForBody(body: object) {
  return getErrorMessage(createResponseError(400, JSON.stringify(body)));
}

it.each([
  [1, '1 second'],
  [59, '59 seconds'],
  [60, '1 minute'],
  [61, '2 minutes'],
  [900, '15 minutes'],
])('words a retry time of %i seconds as %s', (retryAfterSeconds, expectedDelay) => {
  expect(getMessageForBody({ code: 'email_locked', retryAfterSeconds })).toBe(
    `Too many wrong codes. Try again in ${expectedDelay}.`,
  );
});

it('explains a proxy error page by its status', () => {
  const error = createResponseError(502, '<html>Bad Gateway</html>');

  expect(getErrorMessage(error)).toMatch(/^Terang is unavailable/);
});

it('uses the general text for a code from a newer server', () => {
  expect(getMessageForBody({ code: 'new_code', message: 'detail' })).toBe(
    'Something went wrong. Please try again.',
  );
});

it('hides the text of an unexpected error', () => {
  expect(getErrorMessage(new Error('detail'))).toBe('Something went wrong. Please try again.');
});
