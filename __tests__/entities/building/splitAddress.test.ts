import {splitAddress} from '@/entities/building/model/splitAddress';

test.each([
  ['Mill Lane 12, 3500 Eastwick', 'Mill Lane 12', '3500 Eastwick'],
  ['Mill Lane 12', 'Mill Lane 12', ''],
  ['52.3702, 4.8952', '52.3702, 4.8952', ''],
])('"%s" has the title "%s"', (address, title, locality) => {
  expect(splitAddress(address)).toEqual({title, locality});
});
