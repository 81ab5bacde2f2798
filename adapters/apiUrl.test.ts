import { parseApiUrl } from './apiUrl';

test('a trailing slash is removed', () => {
  expect(parseApiUrl('https://example.com/api/')).toBe('https://example.com/api');
});

test.each([undefined, '', 'example.com', 'https://'])(
  'the error for %p names the setting',
  (value) => {
    expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL');
  },
);
