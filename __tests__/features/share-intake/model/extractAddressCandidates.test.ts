import fc from 'fast-check';

import {
  extractAddressCandidates,
  findAddressCandidates,
} from '@/features/share-intake/model/extractAddressCandidates';
import {parseCoordinates} from '@/shared/lib/coordinates';

const PROPERTY_OPTIONS = {seed: 7, numRuns: 200};

function createAddresses(count) {
  return Array.from({length: count}, (_, index) => `${index + 1} Alder Street`);
}

describe('an address on one line', () => {
  it.each([
    '12 Alder Street',
    '12 alder st',
    '12 ALDER ST, FAIRMONT, OR 97001',
    '40 W 31st St Apt 4B, Fairmont, ID 83001',
    '618 1/2 Alder Street',
    '100 8 Mile Rd',
    '7 Heron Close, Upton, N9 4ZZ',
    '3 bis rue Anne et Paul Merle',
    'Erlenstraße 5a',
    'ERLENSTRASSE 5',
    'Erlenstr. 5, 10999 Neustadt',
    'Neustädter Straße 12-14',
    'An der Mühle 5, 12345 Neustadt',
    'Straße des 3. Mai 135',
    'Leppäkatu 5 B 12',
    'Elzenstraat 12-H',
    'Calle del Olmo, 5',
    'Via dei Pini n. 5, 00199 Roma',
    'ul. Olchowa 5/7',
    'улица Ольховая, 24',
    'Lepa 15, 10999 Tallinn',
    'Zilverkust 18, Duindorp',
    'Alder Street 29, 64000 Tel Aviv',
  ])('keeps "%s" whole', line => {
    expect(extractAddressCandidates(line)).toEqual([line]);
  });

  it.each([
    ['Deliver to 12 Alder St, Fairmont by 5pm', '12 Alder St, Fairmont'],
    ['It arrives at 12 Alder Street. Someone is home.', '12 Alder Street'],
    ['Mia Brandt, Neustädter Straße 12', 'Neustädter Straße 12'],
    ['Adresse: Erlenstraße 5 Tel: 030 123456', 'Erlenstraße 5'],
    ['Erlenstraße 5 0171 2345678', 'Erlenstraße 5'],
    ['Erlenstraße 5 850 m', 'Erlenstraße 5'],
    ['12 Alder St 14:30', '12 Alder St'],
    ['12 Alder St $12.50', '12 Alder St'],
    ['Erlenstraße 5 (4711)', 'Erlenstraße 5'],
    ['1. Erlenstraße 5', 'Erlenstraße 5'],
    ['1 Erlenstraße 5', 'Erlenstraße 5'],
    ['Erlenstr.5', 'Erlenstr. 5'],
    ['Flat 8, Rose House, 44 Alder Lane', 'Flat 8, 44 Alder Lane'],
    ['Erlenweg 3 • 10999 Neustadt', 'Erlenweg 3, 10999 Neustadt'],
  ])('reads "%s" as "%s"', (line, expected) => {
    expect(extractAddressCandidates(line)).toEqual([expected]);
  });

  it('separates addresses that share a line', () => {
    expect(
      extractAddressCandidates('12 Alder St, 14 Alder St and 3 Birch Rd'),
    ).toEqual(['12 Alder St', '14 Alder St', '3 Birch Rd']);
  });
});

describe('an address on several lines', () => {
  it.each([
    [
      'Mia Brandt\nErlenstraße 5\n\n10999 Neustadt\n+49 171 2345678',
      ['Erlenstraße 5, 10999 Neustadt'],
    ],
    [
      '12 Alder St\r\nApt 4B\r\nFairmont, NY 11999',
      ['12 Alder St, Apt 4B, Fairmont, NY 11999'],
    ],
    [
      'Flat 4\n12 Alder Street\nUpton\nN9 4ZZ\nLeave with neighbour',
      ['Flat 4, 12 Alder Street, Upton, N9 4ZZ'],
    ],
    [
      'Lepa 15\n10999 Tallinn\nLepa 17\n10999 Tallinn',
      ['Lepa 15, 10999 Tallinn', 'Lepa 17, 10999 Tallinn'],
    ],
    ['14 Alder St\nApt 2\n16 Alder St', ['14 Alder St, Apt 2', '16 Alder St']],
    [
      '14 Alder St\nFlat 2\n16 Alder St',
      ['14 Alder St', 'Flat 2, 16 Alder St'],
    ],
    [
      '12 Alder St\nMia Brandt\n4560 Birch Ave',
      ['12 Alder St', '4560 Birch Ave'],
    ],
    ['Erlenstraße 5\nGate code 4711', ['Erlenstraße 5']],
  ])('reads %j', (text, expected) => {
    expect(extractAddressCandidates(text)).toEqual(expected);
  });
});

describe('other text', () => {
  it.each([
    '',
    'Order #555-0001112-2223334',
    'Bestellung 40417',
    'Tracking ID 12345, Rapid Logistics',
    '9400 0000 1111 2222 3333 44',
    '+44 20 7946 0000',
    'Total: £18.40',
    'Tuesday, March 9, 4 p.m - 6 p.m.',
    '3.1 km away',
    'I am a 5 min drive away',
    'Place 3 boxes by the gate',
    'Ring 2 times',
    'Stop 4 of 31',
    'Garantie 24',
    'Phonetic 15 Pro',
    'Alder Street',
    'https://shop.example/12-alder-street?id=5',
  ])('finds nothing in "%s"', line => {
    expect(extractAddressCandidates(line)).toEqual([]);
  });
});

describe('map links', () => {
  it.each([
    ['geo:52.37,4.89?z=3', '52.37, 4.89'],
    ['geo:0,0?q=12+Alder+St', '12 Alder St'],
    ['geo:0,0?q=-33.9,151.2(Depot)', '-33.9, 151.2'],
    ['google.navigation:q=52.1,4.2', '52.1, 4.2'],
    [
      'https://www.google.com/maps/dir/?api=1&destination=52.1%2C4.2',
      '52.1, 4.2',
    ],
    [
      'https://www.google.de/maps/place/Erlenstra%C3%9Fe+7/@52.5,13.4,17z',
      'Erlenstraße 7',
    ],
    [
      'https://www.google.com/maps/place/Depot/@52.5,13.4,17z/data=!3d52.51!4d13.41',
      '52.51, 13.41',
    ],
    [
      'https://www.google.com/maps/dir/1+Birch+St/2+Alder+Rd/@1.1,2.2',
      '2 Alder Rd',
    ],
    [
      'https://maps.apple.com/?ll=1.5,2.5&address=12%20Alder%20St',
      '12 Alder St',
    ],
    ['https://maps.apple.com/?ll=1.5,2.5&q=Alder%2', '1.5, 2.5'],
    ['https://waze.com/ul?ll=1.5,2.5&navigate=yes', '1.5, 2.5'],
    ['See https://www.openstreetmap.org/?mlat=1.5&mlon=2.5.', '1.5, 2.5'],
  ])('reads %s', (link, expected) => {
    expect(extractAddressCandidates(link)).toEqual([expected]);
  });

  it.each(['geo:0,0', 'geo:91,10', 'https://maps.app.goo.gl/Ab12Cd34'])(
    'finds no destination in %s',
    link => {
      expect(extractAddressCandidates(link)).toEqual([]);
    },
  );

  it('returns coordinates that parseCoordinates reads', () => {
    const [candidate] = extractAddressCandidates('geo:-33.9,151.2');

    expect(parseCoordinates(candidate)).toEqual({lat: -33.9, lng: 151.2});
  });
});

describe('duplicates', () => {
  it('keeps the most complete spelling', () => {
    expect(
      extractAddressCandidates(
        '12 Alder St.\n12 ALDER STREET, Fairmont\n12 alder st',
      ),
    ).toEqual(['12 ALDER STREET, Fairmont']);
  });

  it.each([
    ['12 Alder St', '12 Alder St, Apt 2'],
    ['Erlenweg 8', 'Erlenweg 8 B'],
    ['Erlenweg 8, Neustadt', 'Erlenweg 8, Altdorf'],
    ['geo:1.25,3.5', 'geo:12.5,3.5'],
  ])('keeps "%s" apart from "%s"', (first, second) => {
    expect(extractAddressCandidates(`${first}\n${second}`)).toHaveLength(2);
  });
});

describe('the limit of 10', () => {
  it('reports no more at exactly 10', () => {
    const addresses = createAddresses(10);

    expect(
      findAddressCandidates([...addresses, ...addresses].join('\n')),
    ).toEqual({
      candidates: addresses,
      hasMore: false,
    });
  });

  it('returns the first 10 and reports more', () => {
    expect(findAddressCandidates(createAddresses(11).join('\n'))).toEqual({
      candidates: createAddresses(10),
      hasMore: true,
    });
  });
});

describe('properties', () => {
  const address = fc
    .tuple(
      fc.integer({min: 1, max: 999}),
      fc.constantFrom(
        '# Alder Street',
        'Erlenweg #',
        '# rue des Aulnes',
        'Calle del Olmo #',
      ),
    )
    .map(([houseNumber, template]) =>
      template.replace('#', String(houseNumber)),
    );
  const otherLine = fc.constantFrom(
    '',
    'Order 88123',
    '2.5 km',
    '+1 202 555 0100',
    '09:15',
    '3 parcels',
  );

  it('returns at most 10 distinct single-line candidates for any text', () => {
    const text = fc
      .array(
        fc.oneof(
          address,
          otherLine,
          fc.string({unit: 'binary'}),
          fc.constantFrom('\n', ', ', 'geo:'),
        ),
        {maxLength: 60},
      )
      .map(parts => parts.join(' '));

    fc.assert(
      fc.property(text, value => {
        const candidates = extractAddressCandidates(value);

        expect(candidates.length).toBeLessThanOrEqual(10);
        expect(new Set(candidates).size).toBe(candidates.length);
        candidates.forEach(candidate => expect(candidate).toMatch(/^.*\d.*$/));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('finds each address of a list in order, whatever lies between', () => {
    const stops = fc.uniqueArray(fc.tuple(address, otherLine), {
      selector: ([text]) => text,
      maxLength: 10,
    });

    fc.assert(
      fc.property(stops, value => {
        expect(extractAddressCandidates(value.flat().join('\n'))).toEqual(
          value.map(([text]) => text),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('finds an address in upper and lower case', () => {
    fc.assert(
      fc.property(address, fc.boolean(), (value, isUpperCase) => {
        const text = isUpperCase ? value.toUpperCase() : value.toLowerCase();

        expect(extractAddressCandidates(text)).toEqual([text]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
