import fc from 'fast-check';

import {splitEmailList} from '@/features/organization-settings/model/splitEmailList';

const expected = ['ana@example.com', 'bo@example.com'];

test.each([
  ['lines', 'ana@example.com\r\n\r\nbo@example.com\n'],
  ['commas and spaces', ' ana@example.com,, bo@example.com '],
  ['a mail header', '"Ruiz, Ana" <ana@example.com>; bo.li <bo@example.com>'],
  ['spreadsheet rows', 'Ana Ruiz\tana@example.com\t12\nBo Li\tbo@example.com'],
  ['a sentence', 'Add ana@example.com and (mailto:bo@example.com).'],
  ['a list with a rule', '- ana@example.com\n---\n- bo@example.com'],
  [
    'a sheet with a header row',
    'Name\tE-mail\nAna\tana@example.com\nBo\tbo@example.com',
  ],
  ['a sheet with user names', 'a.ruiz\tana@example.com\nb.li\tbo@example.com'],
  [
    'quoted CSV',
    '"Name";"Email"\n"Ruiz, Ana";"ana@example.com"\n"Bo";"bo@example.com"',
  ],
  ['a table with bars', '|Ana|ana@example.com|\n|Bo|bo@example.com|'],
  ['single quotes', "'ana@example.com'; ‘bo@example.com’"],
  [
    'names that are addresses',
    `'ana@old.example' <ana@example.com>; "bo@old.example" <bo@example.com>`,
  ],
  ['labels', 'Ana:ana@example.com\nCc:bo@example.com'],
  ['bullets without a space', '-ana@example.com\n•bo@example.com'],
  ['invisible marks', '\u202Aana@example.com\u202C\n\u200Bbo@example.com'],
])('finds the addresses in %s', (_name, text) => {
  expect(splitEmailList(text)).toEqual(expected);
});

test('lists an address once, whatever its case', () => {
  expect(splitEmailList('Ana@example.com ana@example.com')).toEqual([
    'ana@example.com',
  ]);
});

test('keeps an apostrophe and a plus sign', () => {
  expect(splitEmailList("o'neil+depot@example.com")).toEqual([
    "o'neil+depot@example.com",
  ]);
});

test('does not take two apostrophes for a quoted name', () => {
  expect(splitEmailList("o'neil@example.com, James' <bo@example.com>")).toEqual(
    ["o'neil@example.com", 'bo@example.com'],
  );
});

test('keeps an address that lacks its @, so that it is reported', () => {
  expect(splitEmailList('ana@example.com, bo.example.com')).toEqual([
    'ana@example.com',
    'bo.example.com',
  ]);
});

test('keeps a line without an address whole, so that it is reported', () => {
  expect(splitEmailList('Bo Li\nana@example.com')).toEqual([
    'Bo Li',
    'ana@example.com',
  ]);
});

test('reports the mistyped address of a spreadsheet row', () => {
  expect(splitEmailList('Bo Li\tbo.example.com')).toEqual(['bo.example.com']);
});

test('loses no address under any separator', () => {
  // A bar separates columns, and leading punctuation is a quote or a bullet.
  const emailAddress = fc
    .emailAddress()
    .filter(email => /^\w[^|]*$/.test(email));
  fc.assert(
    fc.property(
      fc.uniqueArray(emailAddress),
      fc.constantFrom('\n', '\r\n', ', ', ';', '\t', ' '),
      (emails, separator) => {
        expect(splitEmailList(emails.join(separator))).toEqual(emails);
      },
    ),
    {seed: 5},
  );
});
