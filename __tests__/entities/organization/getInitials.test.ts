import {getInitials} from '@/entities/organization/model/getInitials';

test.each([
  ['Maya Keller', 'MK'],
  ['maya', 'M'],
  ['  Ana María de la Cruz ', 'AC'],
  ['🚚 Team', '🚚T'],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
