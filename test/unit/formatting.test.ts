import {formatByteSize} from '../../src/assets/strings/formatByteSize';
import {formatPastTime} from '../../src/assets/strings/formatPastTime';
import {formatSourceName} from '../../src/assets/strings/formatSourceName';

describe('formatPastTime', () => {
  const now = new Date(2027, 0, 1, 0, 10);

  test.each([
    [new Date(2027, 0, 1, 0, 5), /^today, /],
    [new Date(2026, 11, 31, 23, 55), /^yesterday, /],
    [new Date(2026, 11, 30, 23, 55), /30.*2026/],
  ])('describes %s by calendar day', (date, expectedPattern) => {
    expect(formatPastTime(date, now)).toMatch(expectedPattern);
  });
});

test.each([
  [1, '1 KB'],
  [999_000, '999 KB'],
  [999_600, '1.0 MB'],
  [12_340_000, '12.3 MB'],
])('formatByteSize gives %d bytes as %s', (byteCount, expectedText) => {
  expect(formatByteSize(byteCount)).toBe(expectedText);
});

test('a provider from a later server is named by its host', () => {
  expect(formatSourceName({provider: 'museum', url: 'https://example.org/a'})).toBe('example.org');
});
