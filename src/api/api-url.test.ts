import { requireSecureUrl, resolveApiUrl, setApiBaseUrl } from './api-url';

it.each([
  'https://api.terang.example',
  'http://localhost:8080',
  'http://127.0.0.1',
  'http://[::1]',
])('accepts %s', (url) => expect(requireSecureUrl(url)).toBe(url));

it.each(['http://api.terang.example', 'http://localhost.terang.example', 'ftp://localhost'])(
  'refuses %s',
  (url) => expect(() => requireSecureUrl(url)).toThrow('must use https'),
);

it('names the setting when it is missing', () => {
  expect(() => requireSecureUrl(undefined)).toThrow('EXPO_PUBLIC_API_URL is not set');
});

it('ignores a trailing slash in the base URL', () => {
  setApiBaseUrl('https://terang.example/api/');

  expect(resolveApiUrl('/reports')).toBe('https://terang.example/api/reports');
});
