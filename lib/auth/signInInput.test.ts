import { normalizeSignInCode, parseEmail, parseInvitationEmail } from './signInInput';

test('parseEmail trims and lowercases the address', () => {
  expect(parseEmail(' Ada@Example.com ')).toBe('ada@example.com');
});

test.each(["o'neil+site@example.co.uk", 'jörg@müller.de'])('parseEmail accepts %s', (email) => {
  expect(parseEmail(email)).toBe(email);
});

test.each(['', 'ada', 'ada@example', 'ada@example,com', 'ada @example.com'])(
  'parseEmail rejects "%s"',
  (text) => {
    expect(parseEmail(text)).toBeNull();
  },
);

test('parseInvitationEmail decodes the email parameter', () => {
  const url = 'bluetag://sign-in?email=ada%2Bsite%40example.com';

  expect(parseInvitationEmail(url)).toBe('ada+site@example.com');
});

test.each([
  'bluetag://sign-in',
  'bluetag://sign-in?email=%',
  'bluetag://other?email=ada%40example.com',
  'not a URL',
])('parseInvitationEmail returns null for %s', (url) => {
  expect(parseInvitationEmail(url)).toBeNull();
});

test('normalizeSignInCode keeps the first eight digits', () => {
  expect(normalizeSignInCode(' 1234 5678-9')).toBe('12345678');
});
