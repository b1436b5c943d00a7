import {formatByteCount} from '@/features/settings/model/formatByteCount';

test.each([
  [1, '1 KB'],
  [999_000, '999 KB'],
  [999_001, '1 MB'],
  [12_340_000, '12.3 MB'],
])('%i bytes read "%s"', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});
