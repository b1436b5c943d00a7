import {searchCachedBuildings} from '@/entities/building/model/searchCachedBuildings';

function search(addresses, text) {
  const entries = addresses.map((formattedAddress, index) => ({
    id: String(index),
    formattedAddress,
    lat: 52,
    lng: 5,
  }));
  return searchCachedBuildings(entries, text, null).map(
    result => result.formattedAddress,
  );
}

test.each([
  ['Hämeentie 3, Helsinki', 'HAMEENTIE 3'],
  ['Łąkowa 7, Gliwice', 'lakowa 7'],
  ['Bergstraße 2, Krems', 'bergstrasse 2'],
  ['Тверская улица 4, Москва', 'тверская 4'],
  ['12 Mill Lane, Eastwick', 'mill la'],
])('"%s" is found by "%s"', (address, text) => {
  expect(search([address, 'Park Road 1, Eastwick'], text)).toEqual([address]);
});

test('the exact house number ranks before longer ones', () => {
  expect(
    search(
      ['Lindenhof 83a', 'Lindenhof 830', 'Lindenhof 83'],
      'Lindenhof 83',
    )[0],
  ).toBe('Lindenhof 83');
});

test('punctuation alone finds nothing', () => {
  expect(search(['Park Road 1'], '...')).toEqual([]);
});

test.each([
  ['a longer house number', 'Mill Lane 1'],
  ['a postcode', 'Mill Lane 35'],
])('a house number does not match the start of %s', (_, text) => {
  expect(search(['Mill Lane 12, 3500 Eastwick'], text)).toEqual([]);
});
