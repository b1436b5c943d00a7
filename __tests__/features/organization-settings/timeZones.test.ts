import {
  findTimeZones,
  formatUtcOffset,
} from '@/features/organization-settings/model/timeZones';

const timeZones = [
  {name: 'America/Sao_Paulo', countryName: 'Brazil', utcOffsetMinutes: -180},
  {name: 'Atlantic/Azores', countryName: 'Portugal', utcOffsetMinutes: -60},
  {name: 'Europe/Lisbon', countryName: 'Portugal', utcOffsetMinutes: 0},
];

test.each([
  ['', ['Europe/Lisbon', 'Atlantic/Azores']],
  ['São Paulo', ['America/Sao_Paulo']],
  ['brazil', ['America/Sao_Paulo']],
  ['Atlantis', []],
])('with Lisbon selected, "%s" finds %j', (searchText, expectedNames) => {
  const matches = findTimeZones(timeZones, searchText, 'Europe/Lisbon');

  expect(matches.map(zone => zone.name)).toEqual(expectedNames);
});

test.each([
  [0, '+0'],
  [345, '+5:45'],
  [-210, '−3:30'],
])('an offset of %i minutes reads %s', (offsetMinutes, expected) => {
  expect(formatUtcOffset(offsetMinutes)).toBe(expected);
});
