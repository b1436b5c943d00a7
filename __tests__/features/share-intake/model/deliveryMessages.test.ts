import {extractAddressCandidates} from '@/features/share-intake/model/extractAddressCandidates';

function expectAddress(text, expected) {
  expect(extractAddressCandidates(text)).toEqual([expected]);
}

test.each([
  ['📍14 Alder Road, Upton', '14 Alder Road, Upton'],
  ['➡️Erlenstraße 5✅', 'Erlenstraße 5'],
])('ignores the emoji in %j', expectAddress);

test.each([
  ['Delivery 14 Alder Road', '14 Alder Road'],
  ['Livraison 8 av. Foch 69999 Lyon 06 12 34 56 78', '8 av. Foch 69999 Lyon'],
  ['Unit 4/22 Alder St\nUpton NSW 2999', '4/22 Alder St, Upton NSW 2999'],
  ['Delivery 14 Alder Road, Apt 3', '14 Alder Road, Apt 3'],
  ['Delivery 3 Alder Road 14', 'Alder Road 14'],
  ['Parcel 2 Calle del Olmo, 5', 'Calle del Olmo, 5'],
])('finds the house number after the label in %j', expectAddress);

test.each([
  [
    '1420 NW Alder St\nFairmont, OR 97001\nApt/Suite: 512\nLeave at my door',
    '1420 NW Alder St, Fairmont, OR 97001, Apt 512',
  ],
  [
    'Erlenallee 23\nHinterhaus, 3. OG links\n10999 Neustadt',
    'Erlenallee 23, Hinterhaus, 3. OG links, 10999 Neustadt',
  ],
  [
    '14 Alder Road\n2nd Floor\nUpton N9 4ZZ',
    '14 Alder Road, 2nd Floor, Upton N9 4ZZ',
  ],
  ['1) Erlenstraße 5 (Apt 2) bitte', 'Erlenstraße 5, Apt 2'],
])('keeps the unit or floor in %j', expectAddress);

test('gives a flat below a postcode to the street that follows it', () => {
  expect(
    extractAddressCandidates('14 Alder St\nN9 4ZZ\nFlat 2\n16 Alder St'),
  ).toEqual(['14 Alder St, N9 4ZZ', 'Flat 2, 16 Alder St']);
});

test.each([
  ['Frau Brandt Erlenstraße 5', 'Erlenstraße 5'],
  ['Nächster Stopp Erlenstraße 5', 'Erlenstraße 5'],
  ['12 Alder Street Mrs Rao', '12 Alder Street'],
  ['Erlenweg 4 klingeln bei Brandt', 'Erlenweg 4'],
  ['14 Alder Road 2-4pm', '14 Alder Road'],
])('drops the recipient or instruction in %j', expectAddress);

test.each([
  ['Erlenstraße5, 10999 Neustadt', 'Erlenstraße 5, 10999 Neustadt'],
  ['Anna-Berg-\nStraße 12', 'Anna-Berg-Straße 12'],
  ['14 Alder\nRoad, Upton', '14 Alder Road, Upton'],
])('repairs the spacing or line break in %j', expectAddress);

test.each([
  [
    'Rose Cottage, Alder Lane, Upton N9 4ZZ',
    'Rose Cottage, Alder Lane, Upton N9 4ZZ',
  ],
  [
    'The Old Barn\nAlder Lane\nUpton\nN9 4ZZ',
    'The Old Barn, Alder Lane, Upton, N9 4ZZ',
  ],
])('finds the named house in %j', expectAddress);

test('finds a street that follows its floor', () => {
  expect(
    extractAddressCandidates('14 Alder Road\n2nd Floor 16 Birch Street'),
  ).toEqual(['14 Alder Road', '16 Birch Street']);
});

test('keeps the ordinal of a Dutch street', () => {
  expect(extractAddressCandidates('2e Jan Elzenstraat 14')).toEqual([
    '2e Jan Elzenstraat 14',
  ]);
});

test('does not read the item numbers of a one-line list as units', () => {
  expect(extractAddressCandidates('1) 14 Alder Road 2) 16 Birch St')).toEqual([
    '14 Alder Road',
    '16 Birch St',
  ]);
});

test('does not read a distance as a house number', () => {
  expect(extractAddressCandidates('300 ft past Alder St')).toEqual([]);
});

test.each([
  ['maps.google.com/?q=53.8,-1.5', '53.8, -1.5'],
  ['google.com/maps?q=53.8,-1.5', '53.8, -1.5'],
  ['geo:0,0?q=Zilverkust+18', 'Zilverkust 18'],
  ['https://maps.apple.com/?q=Studio+54&ll=1.5,2.5', '1.5, 2.5'],
])('reads the link %s', expectAddress);
