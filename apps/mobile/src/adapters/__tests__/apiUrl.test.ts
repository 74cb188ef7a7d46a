import { parseApiUrl } from '../apiUrl';

it('removes a trailing slash', () => {
  expect(parseApiUrl('https://api.example.org/v1/')).toBe('https://api.example.org/v1');
});

it.each([undefined, '', 'api.example.org', 'http://api.example.org'])('refuses %p', (value) => {
  expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
});
