import { formatBytes, formatShortTime } from './formatting';

const CURRENT_DATE = '2027-01-09';

test.each([
  ['2027-01-09T09:41:00', '9:41\u00A0AM'],
  ['2027-01-08T23:59:00', 'yesterday'],
  ['2027-01-05T09:41:00', 'Jan 5'],
  ['2026-12-30T09:41:00', 'Dec 30, 2026'],
])('formats %s as %s', (time, expected) => {
  expect(formatShortTime(time, CURRENT_DATE)).toBe(expected);
});

test.each([
  [820_400, '820 KB'],
  [4_240_000, '4.2 MB'],
  [1_300_000_000, '1.3 GB'],
])('formats %i bytes as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});
