import {parsePastedLines} from '@/features/stop-lists/model/parsePastedLines';

const parseLines = (text: string) => parsePastedLines(text, 0).lines;

test.each([
  '1. Mill Lane 12\n2. Elm Grove 4',
  '1) Mill Lane 12\r\n\r\n2) Elm Grove 4\r\n',
  '51. Mill Lane 12\n53. Elm Grove 4',
  'Stop 1: Mill Lane 12\nStop 2: Elm Grove 4',
  '#1 Mill Lane 12\n#2 Elm Grove 4',
  '1 - Mill Lane 12\n2 - Elm Grove 4',
  '1\tMill Lane 12\n2\tElm Grove 4',
])('removes the numbering of %j', text => {
  expect(parseLines(text)).toEqual(['Mill Lane 12', 'Elm Grove 4']);
});

test('removes the numbering below a heading', () => {
  expect(parseLines('Today\n1. 12 Mill Lane\n2. 4 Elm Grove')).toEqual([
    'Today',
    '12 Mill Lane',
    '4 Elm Grove',
  ]);
});

test.each([
  [['1. Querstraße 4']],
  [['1. Querstraße 4', '1. Querstraße 6']],
  [['1. Querstraße 4', '2. Querstraße 6', 'Mill Lane 1', 'Mill Lane 2']],
  [['1 Mill Lane', '2 Mill Lane']],
  [['2 - 4 Mill Lane', '6 - 8 Mill Lane']],
])('keeps the numbers that belong to the addresses %j', lines => {
  expect(parseLines(lines.join('\n'))).toEqual(lines);
});

test.each([
  ['1\tMill Lane\n2\tMill Lane', ['1, Mill Lane', '2, Mill Lane']],
  [
    '12\tMill Lane\t28410\n13\tMill Lane\t28410',
    ['12, Mill Lane, 28410', '13, Mill Lane, 28410'],
  ],
])('keeps a first column of house numbers in %j', (text, expected) => {
  expect(parseLines(text)).toEqual(expected);
});

test('joins the cells of a spreadsheet row with commas', () => {
  expect(parseLines('Anna Berg\tMill Lane 12\t\t28410 \t\n\t\t')).toEqual([
    'Anna Berg, Mill Lane 12, 28410',
  ]);
});

test('refuses a row that its commas make too long', () => {
  const {error} = parsePastedLines('a\t'.repeat(149), 0);
  expect(error).toMatch(/^Line 1 is longer/);
});
