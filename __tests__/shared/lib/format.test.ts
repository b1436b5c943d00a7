import {formatAge, formatDistance} from '@/shared/lib/format';

test.each([
  [42.4, 'metric', '42 m'],
  [996, 'metric', '1 km'],
  [2340, 'metric', '2.3 km'],
  [1_234_000, 'metric', '1,234 km'],
  [100, 'imperial', '330 ft'],
  [2340, 'imperial', '1.5 mi'],
])('%d meters in %s units are "%s"', (meters, units, expected) => {
  expect(formatDistance(meters, units)).toBe(expected);
});

test('a timestamp in the future is not shown as future', () => {
  expect(formatAge(120_000, 0)).toBe('a few seconds ago');
});
